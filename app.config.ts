import type { ExpoConfig } from 'expo/config';
import type { WithAndroidWidgetsParams } from 'react-native-android-widget';

import { version } from './package.json';
import nativeStrings from './plugins/nativeStrings.json';
import type { AppConfig } from './src/services/config';

const APPLICATION_ID = 'app.stepwell';
const BRAND_COLOR = '#0A7569';
const WIDGET_NAME = 'UpNext';

const english = nativeStrings.en;
const environment: NodeJS.Dict<string> = process.env;

// The defaults are on a reserved domain, so a build without these settings can reach no one's server.
const extra: AppConfig = {
  apiUrl: environment.API_URL ?? 'https://api.stepwell.example',
  termsUrl: environment.TERMS_URL ?? 'https://stepwell.example/terms',
  privacyUrl: environment.PRIVACY_URL ?? 'https://stepwell.example/privacy',
  googleClientId: environment.GOOGLE_CLIENT_ID ?? '',
  appleClientId: environment.APPLE_CLIENT_ID ?? '',
  version,
};

function getAndroidStrings({ widgetName, widgetDescription }: typeof english): Record<string, string> {
  return { widget_name: widgetName, widget_upnext_description: widgetDescription };
}

const locales: ExpoConfig['locales'] = {};
for (const [language, strings] of Object.entries(nativeStrings)) {
  locales[language] = {
    ios: {
      NSCalendarsUsageDescription: strings.calendarPermission,
      NSCalendarsFullAccessUsageDescription: strings.calendarPermission,
      NSMicrophoneUsageDescription: strings.microphonePermission,
      NSSpeechRecognitionUsageDescription: strings.speechPermission,
    },
    android: getAndroidStrings(strings),
  };
}
// Android before 15 looks up Indonesian under its former code.
locales.in = { android: getAndroidStrings(nativeStrings.id) };

const iosWidgets = {
  bundleIdentifier: `${APPLICATION_ID}.widgets`,
  groupIdentifier: `group.${APPLICATION_ID}`,
  widgets: [
    {
      name: WIDGET_NAME,
      displayName: english.widgetName,
      description: english.widgetDescription,
      ios: { supportedFamilies: ['systemSmall'], contentMarginsDisabled: true },
    },
  ],
};

const androidWidgets: WithAndroidWidgetsParams = {
  fonts: [
    './node_modules/@expo-google-fonts/bricolage-grotesque/800ExtraBold/BricolageGrotesque_800ExtraBold.ttf',
  ],
  widgets: [
    {
      name: WIDGET_NAME,
      label: '@string/widget_name',
      description: english.widgetDescription,
      previewImage: './assets/widget-preview.png',
      minWidth: '110dp',
      minHeight: '110dp',
      targetCellWidth: 2,
      targetCellHeight: 2,
      resizeMode: 'horizontal|vertical',
      // The shortest period that Android allows. Each update draws the stored timeline's current entry.
      updatePeriodMillis: 30 * 60 * 1000,
    },
  ],
};

const config: ExpoConfig = {
  name: 'Stepwell',
  slug: 'stepwell',
  scheme: 'stepwell',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  primaryColor: BRAND_COLOR,
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales,
  ios: {
    bundleIdentifier: APPLICATION_ID,
    appleTeamId: environment.APPLE_TEAM_ID,
    config: { usesNonExemptEncryption: false },
    infoPlist: { CFBundleAllowMixedLocalizations: true },
  },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: BRAND_COLOR,
    },
    // Reminders need exact alarms: the first permission covers Android 12, the second 13 and later.
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM', 'android.permission.USE_EXACT_ALARM'],
    blockedPermissions: [
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  plugins: [
    '@react-native-community/datetimepicker',
    'expo-background-task',
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    ['expo-calendar', { calendarPermission: english.calendarPermission, remindersPermission: false }],
    [
      'expo-localization',
      { supportedLocales: { ios: Object.keys(nativeStrings), android: Object.keys(locales) } },
    ],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: BRAND_COLOR }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-speech-recognition',
      {
        microphonePermission: english.microphonePermission,
        speechRecognitionPermission: english.speechPermission,
      },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 120,
        backgroundColor: BRAND_COLOR,
        dark: { backgroundColor: '#000000' },
      },
    ],
    // The change queue must hold several offline imports of 100,000 tasks.
    ['./plugins/withAsyncStorageSize.ts', { sizeMb: 512 }],
    './plugins/withWidgetStrings.ts',
    ['expo-widgets', iosWidgets],
    ['react-native-android-widget', androidWidgets],
  ],
  extra,
};

export default config;

import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';
import type { AppConfig } from './src/services/config';

const APPLICATION_ID = 'app.stepwell';
const BRAND_COLOR = '#0A7569';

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

const config: ExpoConfig = {
  name: 'Stepwell',
  slug: 'stepwell',
  scheme: 'stepwell',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: { bundleIdentifier: APPLICATION_ID },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: BRAND_COLOR,
    },
  },
  plugins: [
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 120,
        backgroundColor: '#EFF2F1',
        dark: { backgroundColor: '#101615' },
      },
    ],
  ],
  extra,
};

export default config;

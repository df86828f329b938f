import Constants from 'expo-constants';

/** The build's settings. app.config.ts reads them from the environment. */
export interface AppConfig {
  apiUrl: string;
  termsUrl: string;
  privacyUrl: string;
  googleClientId: string;
  appleClientId: string;
  version: string;
}

export function getAppConfig(): AppConfig {
  return Constants.expoConfig?.extra as AppConfig;
}

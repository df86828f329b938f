import Constants from 'expo-constants';

import { type AppConfig, getAppConfig } from '@/services/config';

const { serverPort: configuredPort } = Constants.expoConfig?.extra as { serverPort: string };

/** Returns the app's settings with the API address of the dev server on `hostname`. */
export function getDevConfig(hostname: string, serverPort = configuredPort): AppConfig {
  return { ...getAppConfig(), apiUrl: `http://${hostname}:${serverPort}` };
}

import { addEventListener, getInitialURL, openSettings, openURL } from 'expo-linking';

export interface Links {
  /** Calls `listener` with the URL that launched the app and with each later one. Returns the unsubscribe function. */
  subscribe(listener: (url: string) => void): () => void;
  openUrl(url: string): Promise<void>;
  /** Opens this app's page in the system settings. */
  openSystemSettings(): Promise<void>;
}

export function createLinks(): Links {
  let hasDeliveredInitialUrl = false;

  return {
    subscribe(listener) {
      if (!hasDeliveredInitialUrl) void getInitialURL().then((url) => url && listener(url));
      hasDeliveredInitialUrl = true;
      const subscription = addEventListener('url', ({ url }) => listener(url));
      return () => subscription.remove();
    },
    async openUrl(url) {
      await openURL(url);
    },
    openSystemSettings: openSettings,
  };
}

import { addEventListener, clearInitialURL, getLinkingURL, openSettings, openURL } from 'expo-linking';

export interface Links {
  /** Calls `listener` with the URL that opened the app and with each later one. Returns the unsubscribe function. */
  subscribe(listener: (url: string) => void): () => void;
  openUrl(url: string): Promise<void>;
  /** Opens this app's page in the system settings. */
  openSystemSettings(): Promise<void>;
}

export function createLinks(): Links {
  return {
    subscribe(listener) {
      // The native module keeps the latest URL across a reload, and Android can mount the UI twice in one process.
      function deliverUrl(url: string | null): void {
        if (url === null) return;
        clearInitialURL();
        listener(url);
      }

      const subscription = addEventListener('url', ({ url }) => deliverUrl(url));
      deliverUrl(getLinkingURL());
      return () => subscription.remove();
    },
    async openUrl(url) {
      await openURL(url);
    },
    openSystemSettings: openSettings,
  };
}

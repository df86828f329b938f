import { AppState } from 'react-native';

export interface AppStateService {
  /** Calls `listener` when the app enters the foreground or the background. Returns the unsubscribe function. */
  subscribe(listener: (isForeground: boolean) => void): () => void;
}

export function createAppState(): AppStateService {
  return {
    subscribe(listener) {
      const subscription = AppState.addEventListener('change', (status) => {
        // iOS reports "inactive" under a permission prompt, while the app is still on screen.
        if (status !== 'inactive') listener(status === 'active');
      });
      return () => subscription.remove();
    },
  };
}

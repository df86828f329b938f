import { createStore, type StoreApi } from 'zustand/vanilla';

import type { ApiClient } from '@/api/client';
import { createSession, type Session } from '@/api/session';
import type { Credentials } from '@/api/types';
import type { SecureStorage } from '@/services/secureStorage';

const CREDENTIALS_KEY = 'credentials';

interface SessionState {
  session: Session | null;
  /** Stores `credentials` for the next app start, without using them yet. */
  storeCredentials(credentials: Credentials): Promise<void>;
  startSession(credentials: Credentials): void;
  endSession(): void;
}

export type SessionStore = StoreApi<SessionState>;

interface SessionStoreDependencies {
  publicClient: ApiClient;
  secureStorage: SecureStorage;
  /** The account that owns the data on the device. */
  accountId: string | null;
}

/** Resumes the stored session if it belongs to `accountId`. */
export async function openSessionStore({
  publicClient,
  secureStorage,
  accountId,
}: SessionStoreDependencies): Promise<SessionStore> {
  const store = createStore<SessionState>((set, get) => ({
    session: null,

    storeCredentials: (credentials) => secureStorage.setItem(CREDENTIALS_KEY, JSON.stringify(credentials)),

    startSession(credentials) {
      const { storeCredentials, endSession: onRefreshRefused } = get();
      set({ session: createSession(credentials, { publicClient, storeCredentials, onRefreshRefused }) });
    },

    endSession() {
      get().session?.end();
      set({ session: null });
      // If the removal fails, the next start discards the credentials or the server refuses them.
      secureStorage.removeItem(CREDENTIALS_KEY).catch(() => undefined);
    },
  }));

  // An unreadable keychain must not lock the user out of the lists: signing in again replaces its item.
  const json = await secureStorage.getItem(CREDENTIALS_KEY).catch(() => null);
  if (json !== null) {
    const credentials = JSON.parse(json) as Credentials;
    // Credentials without their data are left by an interrupted sign-in or sign-out, or by a reinstall on iOS.
    if (credentials.user.id === accountId) store.getState().startSession(credentials);
    else store.getState().endSession();
  }
  return store;
}

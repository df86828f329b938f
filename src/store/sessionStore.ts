import { createStore, type StoreApi } from 'zustand/vanilla';

import type { ApiClient } from '@/api/client';
import { createSession, type Session } from '@/api/session';
import type { Credentials } from '@/api/types';
import type { SyncStorage } from '@/db/syncStorage';
import type { SecureStorage } from '@/services/secureStorage';

const CREDENTIALS_KEY = 'credentials';
/** Replaces the credentials from a sign-out until the next sign-in. */
const SIGN_OUT_MARKER = 'signedOut';

interface SessionState {
  session: Session | null;
  /** Stores `credentials` for the next app start, without using them yet. */
  storeCredentials(credentials: Credentials): Promise<void>;
  startSession(credentials: Credentials): void;
  /** Keeps the account's data on the device. */
  expireSession(): void;
  /** After a process kill or a failed write, the next app start removes the account's data. */
  endSessionAndClearData(): Promise<void>;
}

export type SessionStore = StoreApi<SessionState>;

interface SessionStoreDependencies {
  publicClient: ApiClient;
  secureStorage: SecureStorage;
  syncStorage: SyncStorage;
}

/** Resumes the stored session if its account owns the data on the device. */
export async function openSessionStore({
  publicClient,
  secureStorage,
  syncStorage,
}: SessionStoreDependencies): Promise<SessionStore> {
  const store = createStore<SessionState>((set, get) => {
    function endSession(): void {
      get().session?.end();
      set({ session: null });
    }

    return {
      session: null,

      storeCredentials: (credentials) => secureStorage.setItem(CREDENTIALS_KEY, JSON.stringify(credentials)),

      startSession(credentials) {
        const { storeCredentials, expireSession: onRefreshRejected } = get();
        set({ session: createSession(credentials, { publicClient, storeCredentials, onRefreshRejected }) });
      },

      expireSession() {
        endSession();
        // If the removal fails, the next start discards the credentials or the server refuses them.
        secureStorage.removeItem(CREDENTIALS_KEY).catch(() => undefined);
      },

      async endSessionAndClearData() {
        const writes = [
          secureStorage.setItem(CREDENTIALS_KEY, SIGN_OUT_MARKER),
          syncStorage.clearAccountData(),
        ];
        // The data and the session leave memory in one synchronous step, so no response arrives between them.
        endSession();
        await Promise.allSettled(writes);
      },
    };
  });

  const { endSessionAndClearData, expireSession, startSession } = store.getState();
  const accountId = syncStorage.getAccountId();
  // An unreadable keychain must not lock the user out of the lists: signing in again replaces its item.
  const storedItem = await secureStorage.getItem(CREDENTIALS_KEY).catch(() => null);
  if (storedItem === SIGN_OUT_MARKER) {
    if (accountId !== null) await endSessionAndClearData();
  } else if (storedItem !== null) {
    const credentials = JSON.parse(storedItem) as Credentials;
    // Credentials without their data are left by an interrupted sign-in, or by a reinstall on iOS.
    if (credentials.user.id === accountId) startSession(credentials);
    else expireSession();
  }
  return store;
}

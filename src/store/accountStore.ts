import { createStore, type StoreApi } from 'zustand/vanilla';

import { getErrorCode } from '@/api/ApiError';
import { exchangeIdToken, requestAccountDeletion, revokeTokens } from '@/api/auth';
import type { ApiClient } from '@/api/client';
import type { AuthProvider, Credentials, User } from '@/api/types';
import type { Services } from '@/services/types';

import type { DataStores } from './openDataStores';
import type { SessionStore } from './sessionStore';

export type SignInFailure = 'offline' | 'timeout' | 'refused' | 'unavailable';
type SignInOutcome = 'signedIn' | 'cancelled' | SignInFailure;

export interface SignInProgress {
  provider: AuthProvider;
  /** From 0 to 1 while the device's lists are being added to the account; null before that. */
  mergedFraction: number | null;
}

interface SignInOptions {
  /** The interface language, for the server's mail. */
  locale?: string;
  /** Asked if the device holds another account's lists. No answer cancels the sign-in. */
  chooseListAction?(user: User): Promise<'merge' | 'remove' | undefined>;
}

export interface AccountState {
  /** Null for a local profile and after the session expired. It is set once the data belongs to this user. */
  user: User | null;
  signInProgress: SignInProgress | null;
  /** Never rejects. Unless it resolves with `signedIn`, the data on the device is unchanged. */
  signIn(provider: AuthProvider, options?: SignInOptions): Promise<SignInOutcome>;
  /** Ends the session and removes the account's data from the device, including unsent changes. */
  signOut(): Promise<void>;
  /** Deletes the account on the server, then signs out. Rejects with an `ApiError`. */
  deleteAccount(): Promise<void>;
}

export type AccountStore = StoreApi<AccountState>;

interface AccountStoreDependencies extends Pick<DataStores, 'syncStorage' | 'taskStore'> {
  services: Pick<Services, 'identity'>;
  api: ApiClient;
  publicClient: ApiClient;
  sessionStore: SessionStore;
}

const FAILURES_BY_ERROR_CODE: Partial<Record<string, SignInFailure>> = {
  network: 'offline',
  timeout: 'timeout',
  invalid_token: 'refused',
};

/** The change is already made in memory, and the writer reports and retries its write. */
function ignoreWriteFailure(): void {}

export function createAccountStore(dependencies: AccountStoreDependencies): AccountStore {
  const { services, api, publicClient, sessionStore, syncStorage, taskStore } = dependencies;

  function hasListsOfOtherAccount(user: User): boolean {
    const { accountId, tree } = taskStore.getState();
    return accountId !== null && accountId !== user.id && tree.getAllRows().lists.length > 0;
  }

  return createStore<AccountState>((set, get) => {
    sessionStore.subscribe(({ session }) => set({ user: session?.user ?? null }));

    async function openAccount(
      provider: AuthProvider,
      credentials: Credentials,
      { chooseListAction }: SignInOptions,
    ): Promise<SignInOutcome> {
      const { user, refreshToken } = credentials;
      const listAction = hasListsOfOtherAccount(user) ? await chooseListAction?.(user) : 'merge';
      if (!listAction) {
        void revokeTokens(publicClient, refreshToken);
        return 'cancelled';
      }

      const reportProgress = (mergedFraction: number): void =>
        set(({ signInProgress }) => ({ signInProgress: signInProgress && { provider, mergedFraction } }));
      reportProgress(0);
      await sessionStore.getState().storeCredentials(credentials);
      if (listAction === 'remove') await syncStorage.clearAccountData().catch(ignoreWriteFailure);
      await syncStorage.mergeIntoAccount(user.id, reportProgress).catch(ignoreWriteFailure);
      sessionStore.getState().startSession(credentials);
      return 'signedIn';
    }

    return {
      user: sessionStore.getState().session?.user ?? null,
      signInProgress: null,

      async signIn(provider, options = {}) {
        if (get().user) return 'signedIn';
        if (get().signInProgress) return 'cancelled';
        set({ signInProgress: { provider, mergedFraction: null } });
        try {
          const result = await services.identity.authenticate(provider);
          if (result.type !== 'success') return result.type;
          const request = { ...result.proof, locale: options.locale };
          return await openAccount(provider, await exchangeIdToken(publicClient, provider, request), options);
        } catch (error) {
          return FAILURES_BY_ERROR_CODE[getErrorCode(error)] ?? 'unavailable';
        } finally {
          set({ signInProgress: null });
        }
      },

      async signOut() {
        const { session, endSession } = sessionStore.getState();
        endSession();
        void session?.revoke();
        await syncStorage.clearAccountData().catch(ignoreWriteFailure);
      },

      async deleteAccount() {
        await requestAccountDeletion(api);
        await get().signOut();
      },
    };
  });
}

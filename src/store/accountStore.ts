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

interface SignInProgress {
  provider: AuthProvider;
  /** From 0 to 1 during a large merge of the device's lists into the account; otherwise null. */
  mergedFraction: number | null;
}

interface SignInOptions {
  /** The interface language, for the server's mail. */
  locale?: string;
  /** Asked if the device holds another account's lists. No answer cancels the sign-in. */
  chooseListAction?(): Promise<'merge' | 'remove' | undefined>;
}

export interface AccountState {
  /** Null for a local profile and after the session expired. It is set once the data belongs to this user. */
  user: User | null;
  /** The device still holds an account's data and queues its edits, but the server ended the session. */
  isSessionExpired: boolean;
  signInProgress: SignInProgress | null;
  /** The account that `deleteAccount` deleted last. */
  deletedAccountId: string | null;
  /** Never rejects. Unless it resolves with `signedIn`, the data on the device is unchanged. */
  signIn(provider: AuthProvider, options?: SignInOptions): Promise<SignInOutcome>;
  /** Ends the session and removes the account's data from the device, including unsent changes. */
  signOut(): Promise<void>;
  /** Deletes the account on the server, then signs out. Rejects with an `ApiError`. */
  deleteAccount(): Promise<void>;
}

export type AccountStore = StoreApi<AccountState>;

interface AccountStoreDependencies extends Pick<DataStores, 'syncStorage' | 'taskStore' | 'writer'> {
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
  const { services, api, publicClient, sessionStore, syncStorage, taskStore, writer } = dependencies;

  function hasListsOfOtherAccount(user: User): boolean {
    const { accountId, tree } = taskStore.getState();
    return accountId !== null && accountId !== user.id && tree.getAllRows().lists.length > 0;
  }

  function getSessionFields(): Pick<AccountState, 'user' | 'isSessionExpired'> {
    const user = sessionStore.getState().session?.user ?? null;
    return { user, isSessionExpired: user === null && syncStorage.getAccountId() !== null };
  }

  return createStore<AccountState>((set, get) => {
    sessionStore.subscribe(() => set(getSessionFields()));

    function reportMergeProgress(mergedFraction: number): void {
      const { signInProgress } = get();
      const isSingleStep = mergedFraction === 1 && signInProgress?.mergedFraction === null;
      if (signInProgress && !isSingleStep) set({ signInProgress: { ...signInProgress, mergedFraction } });
    }

    async function completeSignIn(
      credentials: Credentials,
      { chooseListAction }: SignInOptions,
    ): Promise<SignInOutcome> {
      const { user, refreshToken } = credentials;
      const listAction = hasListsOfOtherAccount(user) ? await chooseListAction?.() : 'merge';
      if (!listAction) {
        void revokeTokens(publicClient, refreshToken);
        return 'cancelled';
      }

      // The previous account's data must be off the disk before the credentials replace its sign-out marker.
      await writer.flush();
      await sessionStore.getState().storeCredentials(credentials);
      if (listAction === 'remove') await syncStorage.clearAccountData().catch(ignoreWriteFailure);
      await syncStorage.mergeIntoAccount(user.id, reportMergeProgress).catch(ignoreWriteFailure);
      sessionStore.getState().startSession(credentials);
      return 'signedIn';
    }

    return {
      ...getSessionFields(),
      signInProgress: null,
      deletedAccountId: null,

      async signIn(provider, options = {}) {
        if (get().user) return 'signedIn';
        if (get().signInProgress) return 'cancelled';
        set({ signInProgress: { provider, mergedFraction: null } });
        try {
          const result = await services.identity.authenticateUser(provider);
          if (result.type !== 'success') return result.type;
          const request = { ...result.proof, locale: options.locale };
          return await completeSignIn(await exchangeIdToken(publicClient, provider, request), options);
        } catch (error) {
          return FAILURES_BY_ERROR_CODE[getErrorCode(error)] ?? 'unavailable';
        } finally {
          set({ signInProgress: null });
        }
      },

      async signOut() {
        const { session, endSessionAndClearData } = sessionStore.getState();
        void session?.revoke();
        await endSessionAndClearData();
      },

      async deleteAccount() {
        const deletedAccountId = syncStorage.getAccountId();
        await requestAccountDeletion(api);
        set({ deletedAccountId });
        await get().signOut();
      },
    };
  });
}

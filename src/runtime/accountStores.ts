import { type ApiClient, createAuthenticatedClient, createPublicClient } from '@/api/client';
import { type AccountStore, createAccountStore } from '@/store/accountStore';
import { openSessionStore } from '@/store/sessionStore';
import { openSyncStore, type SyncStore } from '@/store/syncStore';

import type { CoreStores } from './coreStores';

export interface AccountStores {
  /** Acts as the signed-in user. Without one, each request rejects with `signed_out`. */
  api: ApiClient;
  /** For the endpoints that need no account. */
  publicClient: ApiClient;
  accountStore: AccountStore;
  syncStore: SyncStore;
}

export async function openAccountStores(coreStores: CoreStores): Promise<AccountStores> {
  const { config, network, secureStorage } = coreStores.services;
  const publicClient = createPublicClient(config.apiUrl, network.httpAdapter);
  const accountId = coreStores.syncStorage.getAccountId();
  const sessionStore = await openSessionStore({ publicClient, secureStorage, accountId });
  const api = createAuthenticatedClient(publicClient, () => sessionStore.getState().session);
  const dependencies = { ...coreStores, api, publicClient, sessionStore };

  // The sync store subscribes to the session first, so it is ready when the account store announces a user.
  const syncStore = await openSyncStore(dependencies);
  return { api, publicClient, syncStore, accountStore: createAccountStore(dependencies) };
}

export function startSync({ syncStore }: CoreStores & AccountStores): () => void {
  return syncStore.getState().startAutoSync();
}

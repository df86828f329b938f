import { type ApiClient, createAuthenticatedClient, createPublicClient } from '@/api/client';
import type { Services } from '@/services/types';
import { type AccountStore, createAccountStore } from '@/store/accountStore';
import type { DataStores } from '@/store/openDataStores';
import { openSessionStore } from '@/store/sessionStore';
import { openSyncStore, type SyncStore } from '@/store/syncStore';
import type { SyncServices } from '@/sync/syncTriggers';

import type { CoreStores } from './coreStores';
import type { DeviceStores } from './deviceStores';
import { startPushRegistration } from './pushRegistration';

export interface AccountStores {
  /** Acts as the signed-in user. Without one, each request rejects with `signed_out`. */
  api: ApiClient;
  /** For the endpoints that need no account. */
  publicClient: ApiClient;
  accountStore: AccountStore;
  syncStore: SyncStore;
}

interface AccountStoresDependencies extends DataStores {
  services: SyncServices & Pick<Services, 'identity' | 'keyValueStorage' | 'secureStorage'>;
}

export async function openAccountStores(coreStores: AccountStoresDependencies): Promise<AccountStores> {
  const { config, network, secureStorage } = coreStores.services;
  const publicClient = createPublicClient(config.apiUrl, network.httpAdapter);
  const { syncStorage } = coreStores;
  const sessionStore = await openSessionStore({ publicClient, secureStorage, syncStorage });
  const api = createAuthenticatedClient(publicClient, () => sessionStore.getState().session);
  const dependencies = { ...coreStores, api, publicClient, sessionStore };

  // The sync store subscribes to the session first, so it is ready when the account store announces a user.
  const syncStore = await openSyncStore(dependencies);
  return { api, publicClient, syncStore, accountStore: createAccountStore(dependencies) };
}

/** Removes the account's text from the snackbar and from quick add when its data leaves the device. */
function clearTextAtSignOut({ taskStore, snackbarStore, draftsByNodeId }: CoreStores): () => void {
  return taskStore.subscribe(({ accountId }, previous) => {
    if (previous.accountId === null || accountId === previous.accountId) return;
    snackbarStore.getState().dismissAll();
    draftsByNodeId.clear();
  });
}

export function startSync(stores: CoreStores & AccountStores & DeviceStores): () => void {
  const stopFunctions = [
    stores.syncStore.getState().startAutoSync(),
    clearTextAtSignOut(stores),
    startPushRegistration(stores),
  ];
  return () => stopFunctions.forEach((stop) => stop());
}

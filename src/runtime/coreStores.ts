import type { Services } from '@/services/types';
import { type DataStores, openDataStores } from '@/store/openDataStores';
import { createSnackbarStore, type SnackbarStore } from '@/store/snackbarStore';

/** What works without an account: the services, the stored data and the snackbar. */
export interface CoreStores extends DataStores {
  services: Services;
  snackbarStore: SnackbarStore;
  /** The text left in each level's quick add, so that leaving a level does not lose it. */
  draftsByNodeId: Map<string, string>;
}

export async function openCoreStores(services: Services): Promise<CoreStores> {
  const { keyValueStorage, createId, screenReader } = services;
  const dataStores = await openDataStores({
    database: await services.openDatabase(),
    keyValueStorage,
    createId,
  });
  return {
    ...dataStores,
    services,
    snackbarStore: createSnackbarStore(screenReader),
    draftsByNodeId: new Map(),
  };
}

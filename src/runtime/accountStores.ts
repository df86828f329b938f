import type { CoreStores } from './coreStores';

export type AccountStores = object;

export function openAccountStores(_stores: CoreStores): Promise<AccountStores> {
  return Promise.resolve({});
}

export function startSync(_stores: CoreStores & AccountStores): () => void {
  return () => undefined;
}

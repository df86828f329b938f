import type { AccountStores } from './accountStores';
import type { CoreStores } from './coreStores';

export type PremiumStores = object;

export function openPremiumStores(_stores: CoreStores & AccountStores): Promise<PremiumStores> {
  return Promise.resolve({});
}

export function startPremium(_stores: CoreStores & AccountStores): () => void {
  return () => undefined;
}

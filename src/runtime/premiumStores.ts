import { createEntitlementApi } from '@/api/entitlement';
import { createSharingApi } from '@/api/sharing';
import type { StoreTransaction } from '@/services/billing';
import { type EntitlementStore, openEntitlementStore } from '@/store/entitlementStore';
import { createPurchaseStore, type PurchaseStore } from '@/store/purchaseStore';
import { startReceiptRetries } from '@/store/receiptRetries';
import { openReceiptStore, type ReceiptStore } from '@/store/receiptStore';
import { type RemovedListStore, openRemovedListStore } from '@/store/removedListStore';
import { createSharingStore, type SharingStore } from '@/store/sharingStore';

import type { AccountStores } from './accountStores';
import type { CoreStores } from './coreStores';

export interface PremiumStores {
  entitlementStore: EntitlementStore;
  receiptStore: ReceiptStore;
  purchaseStore: PurchaseStore;
  removedListStore: RemovedListStore;
  sharingStore: SharingStore;
}

type Stores = CoreStores & AccountStores & PremiumStores;

export async function openPremiumStores(stores: CoreStores & AccountStores): Promise<PremiumStores> {
  const { api, accountStore, syncStore, taskStore } = stores;
  const { billing, keyValueStorage } = stores.services;
  const entitlementStore = await openEntitlementStore(createEntitlementApi(api), keyValueStorage);
  const receiptStore = await openReceiptStore({ billing, entitlementStore, keyValueStorage });
  const removedListStore = await openRemovedListStore(taskStore, keyValueStorage);

  function updateAccountId(): void {
    entitlementStore.getState().setAccountId(accountStore.getState().user?.id ?? null);
  }
  updateAccountId();
  accountStore.subscribe(updateAccountId);
  accountStore.subscribe(({ deletedAccountId }, previous) => {
    if (deletedAccountId === null || deletedAccountId === previous.deletedAccountId) return;
    void receiptStore.getState().releaseReceipts(deletedAccountId);
  });

  return {
    entitlementStore,
    receiptStore,
    removedListStore,
    purchaseStore: createPurchaseStore({ billing, entitlementStore, receiptStore }),
    sharingStore: createSharingStore({
      api: createSharingApi(api),
      entitlementStore,
      removedListStore,
      syncStore,
    }),
  };
}

function startEntitlementUpdates(
  { services, syncStore, entitlementStore, receiptStore }: Stores,
  accountId: string,
): () => void {
  function refreshPremium(): void {
    void entitlementStore.getState().refreshEntitlement();
    void receiptStore.getState().resendReceipts();
  }

  // Another account's transaction stays unfinished, so the store delivers it again when that account signs in.
  function handleTransaction(transaction: StoreTransaction): void {
    if (transaction.accountId !== null && transaction.accountId !== accountId) return;
    void receiptStore.getState().submitReceipt({ ...transaction, accountId });
  }

  refreshPremium();
  const stopFunctions = [
    syncStore.getState().subscribeToEntitlementChanges(refreshPremium),
    services.billing.subscribe(handleTransaction),
    startReceiptRetries(receiptStore, accountId),
  ];
  return () => stopFunctions.forEach((stop) => stop());
}

/** Keeps the signed-in account's entitlement current. Returns the function that stops it. */
export function startPremium(stores: Stores): () => void {
  let stopUpdates: (() => void) | undefined;

  function restartUpdates(accountId: string | null): void {
    stopUpdates?.();
    stopUpdates = accountId === null ? undefined : startEntitlementUpdates(stores, accountId);
  }

  restartUpdates(stores.entitlementStore.getState().accountId);
  const unsubscribe = stores.entitlementStore.subscribe(({ accountId }, previous) => {
    if (accountId !== previous.accountId) restartUpdates(accountId);
  });
  return () => {
    unsubscribe();
    stopUpdates?.();
  };
}

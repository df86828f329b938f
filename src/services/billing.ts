import { type Plan, PLAN_IDS, PLAN_PERIODS } from '@/domain/plans';

import {
  getStoreBillingModule,
  type NativeTransaction,
  type StoreBillingModule,
} from '../../modules/store-billing';

export interface StoreTransaction {
  id: string;
  receipt: string;
  /** The account that started the purchase; null for one made outside the app, such as an offer code. */
  accountId: string | null;
}

/**
 * `declined`: the store does not allow this user to pay. `unavailable`: this device has no store. `failed`: the
 * store did not complete the request.
 */
type StoreFailure = { status: 'cancelled' | 'declined' | 'unavailable' | 'failed' };

export type StorePurchaseResult =
  { status: 'purchased'; transaction: StoreTransaction } | { status: 'pending' } | StoreFailure;

export type StoreRestoreResult = { status: 'restored'; transactions: StoreTransaction[] } | StoreFailure;

/** The app store's subscriptions. No method rejects. */
export interface Billing {
  /** Resolves with no plans if the store is unavailable. */
  getPlans(): Promise<Plan[]>;
  /** The store records `accountId` in the transaction and in its renewals. */
  purchase(planId: string, accountId: string): Promise<StorePurchaseResult>;
  /** Resolves with the device's latest transaction for each plan, expired and refunded ones included. */
  getLatestTransactions(): Promise<StoreTransaction[]>;
  /** Updates the latest transactions from the store, which can ask the user to sign in. */
  restore(): Promise<StoreRestoreResult>;
  /** Until this succeeds, the store delivers the transaction to every new subscriber. */
  finishTransaction(transactionId: string): Promise<void>;
  /** Calls `listener` with each unfinished transaction, and with later ones. Returns the unsubscribe function. */
  subscribe(listener: (transaction: StoreTransaction) => void): () => void;
}

const UNAVAILABLE_BILLING: Billing = {
  getPlans: () => Promise.resolve([]),
  purchase: () => Promise.resolve({ status: 'unavailable' }),
  getLatestTransactions: () => Promise.resolve([]),
  restore: () => Promise.resolve({ status: 'unavailable' }),
  finishTransaction: () => Promise.resolve(),
  subscribe: () => () => undefined,
};

function parseTransaction({ id, jws, appAccountToken }: NativeTransaction): StoreTransaction {
  return { id, receipt: jws, accountId: appAccountToken?.toLowerCase() ?? null };
}

function parseStoreError(error: unknown): StoreFailure {
  const { code } = error as { code?: string };
  if (code === 'ERR_USER_CANCELLED') return { status: 'cancelled' };
  return { status: code === 'ERR_PURCHASE_NOT_ALLOWED' ? 'declined' : 'failed' };
}

function createStoreKitBilling(storeKit: StoreBillingModule): Billing {
  const planIds = Object.values(PLAN_IDS);

  async function readLatestTransactions(): Promise<StoreTransaction[]> {
    const results = await Promise.all(planIds.map((planId) => storeKit.getLatestTransaction(planId)));
    return results.flatMap((result) => (result ? parseTransaction(result) : []));
  }

  return {
    async getPlans() {
      const products = await storeKit.getProducts(planIds).catch(() => []);
      return PLAN_PERIODS.flatMap((period) => {
        const product = products.find(({ id }) => id === PLAN_IDS[period]);
        return product ? { ...product, period } : [];
      });
    },

    async purchase(planId, accountId) {
      try {
        const result = await storeKit.purchaseProduct(planId, accountId);
        if (result.status === 'pending') return result;
        return { status: 'purchased', transaction: parseTransaction(result.transaction) };
      } catch (error) {
        return parseStoreError(error);
      }
    },

    getLatestTransactions: () => readLatestTransactions().catch(() => []),

    async restore() {
      try {
        await storeKit.syncTransactions();
        return { status: 'restored', transactions: await readLatestTransactions() };
      } catch (error) {
        return parseStoreError(error);
      }
    },

    finishTransaction: (transactionId) => storeKit.finishTransaction(transactionId).catch(() => undefined),

    subscribe(listener) {
      const emitTransaction = (transaction: NativeTransaction): void =>
        listener(parseTransaction(transaction));
      const subscription = storeKit.addListener('onTransaction', emitTransaction);
      void storeKit.getUnfinishedTransactions().then((transactions) => transactions.forEach(emitTransaction));
      return () => subscription.remove();
    },
  };
}

export function createBilling(): Billing {
  const storeKit = getStoreBillingModule();
  return storeKit ? createStoreKitBilling(storeKit) : UNAVAILABLE_BILLING;
}

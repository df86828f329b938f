import { createStore, type StoreApi } from 'zustand/vanilla';

import type { EntitlementResult } from '@/api/entitlement';
import type { BillingOutcome, BillingPhase } from '@/domain/paywall';
import type { Billing, StoreTransaction } from '@/services/billing';

import type { EntitlementStore } from './entitlementStore';
import { isRetryable, type ReceiptStore } from './receiptStore';

interface PurchaseState {
  phase: BillingPhase;
  /** Null while `phase` is idle. */
  runningAction: Promise<BillingOutcome> | null;
  /** The result of the last action. It is kept here because the Paywall can close and reopen during one. */
  outcome: BillingOutcome | null;
  /** Like `restorePurchases`, resolves with the outcome of `runningAction` if set, and `cancelled` if signed out. */
  purchasePlan(planId: string): Promise<BillingOutcome>;
  restorePurchases(): Promise<BillingOutcome>;
  clearOutcome(): void;
}

export type PurchaseStore = StoreApi<PurchaseState>;

interface PurchaseDependencies {
  billing: Billing;
  entitlementStore: EntitlementStore;
  receiptStore: ReceiptStore;
}

type RequestError = NonNullable<EntitlementResult['error']>;

const OUTCOME_BY_REQUEST_ERROR: Record<RequestError, BillingOutcome> = {
  receipt_in_use: 'otherAccount',
  invalid_receipt: 'invalidReceipt',
  store_unavailable: 'storeError',
  offline: 'offline',
  failed: 'serverError',
};

const OUTCOME_BY_PURCHASE_STATUS = {
  pending: 'awaitingApproval',
  cancelled: 'cancelled',
  declined: 'declined',
  unavailable: 'purchaseFailed',
  failed: 'purchaseFailed',
} as const;

export function createPurchaseStore({
  billing,
  entitlementStore,
  receiptStore,
}: PurchaseDependencies): PurchaseStore {
  const { refreshEntitlement } = entitlementStore.getState();
  const { restoreReceipt, submitReceipt } = receiptStore.getState();

  /** Resolves with the first error, if any. */
  async function restoreReceipts(
    accountId: string,
    transactions: StoreTransaction[],
  ): Promise<RequestError | undefined> {
    const results = await Promise.all(
      transactions.map((transaction) => restoreReceipt({ ...transaction, accountId })),
    );
    return results.find(({ error }) => error)?.error;
  }

  /** Returns why a payment now would not give `accountId` Premium, or null if it would. */
  async function findPurchaseBlocker(accountId: string): Promise<BillingOutcome | null> {
    if ((await refreshEntitlement()).error) return 'purchaseNotStarted';
    // A payment continues the store account's earlier subscription, which can belong to another account.
    const error = await restoreReceipts(accountId, await billing.getLatestTransactions());
    if (entitlementStore.getState().entitlement?.premium) return 'alreadyPremium';
    if (error === 'receipt_in_use') return 'otherAccount';
    return error && isRetryable({ error }) ? 'purchaseNotStarted' : null;
  }

  async function runRestore(accountId: string): Promise<BillingOutcome> {
    // The server is queried first: it has any purchase from the other platform, and StoreKit reports a
    // missing connection as a cancellation.
    const current = await refreshEntitlement();
    if (current.error) return OUTCOME_BY_REQUEST_ERROR[current.error];

    const restore = await billing.restore();
    const error = await restoreReceipts(accountId, restore.status === 'restored' ? restore.transactions : []);

    const { entitlement } = entitlementStore.getState();
    if (entitlement?.premium) return 'restored';
    if (error) return OUTCOME_BY_REQUEST_ERROR[error];
    if (restore.status === 'cancelled') return 'cancelled';
    if (restore.status === 'failed' || restore.status === 'declined') return 'storeError';
    if (entitlement?.status === 'expired' || entitlement?.status === 'refunded') return entitlement.status;
    return 'nothingToRestore';
  }

  return createStore<PurchaseState>((set, get) => {
    function runExclusively(
      phase: BillingPhase,
      runAction: (accountId: string) => Promise<BillingOutcome>,
    ): Promise<BillingOutcome> {
      const { accountId } = entitlementStore.getState();
      const { runningAction } = get();
      if (runningAction) return runningAction;
      if (accountId === null) return Promise.resolve('cancelled');

      const action = runAction(accountId).then((outcome) => {
        set({ phase: 'idle', runningAction: null, outcome });
        return outcome;
      });
      set({ phase, runningAction: action, outcome: null });
      return action;
    }

    async function runPurchase(accountId: string, planId: string): Promise<BillingOutcome> {
      const blocker = await findPurchaseBlocker(accountId);
      if (blocker) return blocker;

      const purchase = await billing.purchase(planId, accountId);
      if (purchase.status !== 'purchased') return OUTCOME_BY_PURCHASE_STATUS[purchase.status];

      set({ phase: 'verifying' });
      const result = await submitReceipt({ ...purchase.transaction, accountId });
      if (isRetryable(result)) return 'verificationDelayed';
      if (result.error) return OUTCOME_BY_REQUEST_ERROR[result.error];
      return result.data.premium ? 'purchased' : 'invalidReceipt';
    }

    return {
      phase: 'idle',
      runningAction: null,
      outcome: null,
      purchasePlan: (planId) => runExclusively('purchasing', (accountId) => runPurchase(accountId, planId)),
      restorePurchases: () => runExclusively('restoring', runRestore),
      clearOutcome: () => set({ outcome: null }),
    };
  });
}

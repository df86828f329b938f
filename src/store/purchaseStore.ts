import { createStore, type StoreApi } from 'zustand/vanilla';

import type { EntitlementResult } from '@/api/entitlement';
import type { BillingOutcome, BillingPhase } from '@/domain/paywall';
import type { Billing, StoreTransaction } from '@/services/billing';

import type { EntitlementStore } from './entitlementStore';
import { isRetryable, type ReceiptStore } from './receiptStore';

interface PurchaseState {
  phase: BillingPhase;
  /** Both actions resolve with `cancelled` at once while one is running or nobody is signed in. */
  purchasePlan(planId: string): Promise<BillingOutcome>;
  restorePurchases(): Promise<BillingOutcome>;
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
  const { refreshEntitlement, verifyReceipt } = entitlementStore.getState();

  return createStore<PurchaseState>((set, get) => {
    async function runExclusively(
      phase: BillingPhase,
      runAction: (accountId: string) => Promise<BillingOutcome>,
    ): Promise<BillingOutcome> {
      const { accountId } = entitlementStore.getState();
      if (accountId === null || get().phase !== 'idle') return 'cancelled';
      set({ phase });
      return runAction(accountId).finally(() => set({ phase: 'idle' }));
    }

    async function runPurchase(accountId: string, planId: string): Promise<BillingOutcome> {
      // Nobody is charged who has Premium from another device, or whose receipt could not be verified now.
      const current = await refreshEntitlement();
      if (current.error) return 'purchaseNotStarted';
      if (current.data.premium) return 'alreadyPremium';

      const purchase = await billing.purchase(planId, accountId);
      if (purchase.status !== 'purchased') return OUTCOME_BY_PURCHASE_STATUS[purchase.status];

      set({ phase: 'verifying' });
      const result = await receiptStore.getState().submitReceipt({ ...purchase.transaction, accountId });
      if (isRetryable(result)) return 'verificationDelayed';
      if (result.error) return OUTCOME_BY_REQUEST_ERROR[result.error];
      return result.data.premium ? 'purchased' : 'invalidReceipt';
    }

    async function restoreTransaction(
      accountId: string,
      { id, receipt }: StoreTransaction,
    ): Promise<RequestError | undefined> {
      const unverified = receiptStore.getState().unverifiedTransactions.find((other) => other.id === id);
      if (unverified && unverified.accountId !== accountId) return 'receipt_in_use';

      const result = await verifyReceipt(accountId, receipt, 'restore');
      if (!isRetryable(result)) await billing.finishTransaction(id);
      return result.error;
    }

    async function runRestore(accountId: string): Promise<BillingOutcome> {
      // The server comes first: it knows a purchase from the other platform, and StoreKit reports a
      // missing connection as a cancellation.
      const current = await refreshEntitlement();
      if (current.error) return OUTCOME_BY_REQUEST_ERROR[current.error];

      const restore = await billing.restore();
      const transactions = restore.status === 'restored' ? restore.transactions : [];
      const errors = await Promise.all(transactions.map((item) => restoreTransaction(accountId, item)));
      const error = errors.find(Boolean);

      const { entitlement } = entitlementStore.getState();
      if (entitlement?.premium) return 'restored';
      if (error) return OUTCOME_BY_REQUEST_ERROR[error];
      if (restore.status === 'cancelled') return 'cancelled';
      if (restore.status === 'failed' || restore.status === 'declined') return 'storeError';
      if (entitlement?.status === 'expired' || entitlement?.status === 'refunded') return entitlement.status;
      return 'nothingToRestore';
    }

    return {
      phase: 'idle',
      purchasePlan: (planId) => runExclusively('purchasing', (accountId) => runPurchase(accountId, planId)),
      restorePurchases: () => runExclusively('restoring', runRestore),
    };
  });
}

import { createStore, type StoreApi } from 'zustand/vanilla';

import type { EntitlementResult, ReceiptSource } from '@/api/entitlement';
import type { KeyValueStorage } from '@/db/types';
import type { Billing, StoreTransaction } from '@/services/billing';

import type { EntitlementStore } from './entitlementStore';
import { createStoredValue } from './storedValue';

const STORAGE_KEY = 'premium/unverifiedTransactions';

interface PaidTransaction extends StoreTransaction {
  /** The only account for which the receipt is sent. */
  accountId: string;
}

interface ReceiptState {
  /** Paid transactions that the server has not answered yet, of every account that has used this device. */
  unverifiedTransactions: PaidTransaction[];
  /** Stores the receipt of a payment until the server has answered, and sends it. */
  submitReceipt(transaction: PaidTransaction): Promise<EntitlementResult>;
  /** Sends the receipt of an earlier purchase once, unless it is stored for another account. */
  restoreReceipt(transaction: PaidTransaction): Promise<EntitlementResult>;
  /** Sends the stored receipts of the signed-in account. */
  resendReceipts(): Promise<void>;
  /** Deletes the stored receipts of `accountId`, so that another account can restore them. */
  releaseReceipts(accountId: string): Promise<void>;
}

export type ReceiptStore = StoreApi<ReceiptState>;

interface ReceiptDependencies {
  billing: Billing;
  entitlementStore: EntitlementStore;
  keyValueStorage: KeyValueStorage;
}

/** Returns true if sending the receipt again could give a different result. */
export function isRetryable({ error }: EntitlementResult): boolean {
  return error !== undefined && error !== 'invalid_receipt' && error !== 'receipt_in_use';
}

export function hasUnverifiedReceipt(state: ReceiptState, accountId: string | null): boolean {
  return state.unverifiedTransactions.some((transaction) => transaction.accountId === accountId);
}

export async function openReceiptStore({
  billing,
  entitlementStore,
  keyValueStorage,
}: ReceiptDependencies): Promise<ReceiptStore> {
  const storedTransactions = createStoredValue<PaidTransaction[]>(keyValueStorage, STORAGE_KEY);
  const initialTransactions = (await storedTransactions.read()) ?? [];

  return createStore<ReceiptState>((set, get) => {
    const getOtherTransactions = (transactionId: string): PaidTransaction[] =>
      get().unverifiedTransactions.filter(({ id }) => id !== transactionId);

    function saveTransactions(unverifiedTransactions: PaidTransaction[]): Promise<void> {
      set({ unverifiedTransactions });
      return storedTransactions.write(unverifiedTransactions);
    }

    async function sendReceipt(
      { id, accountId, receipt }: PaidTransaction,
      source: ReceiptSource,
    ): Promise<EntitlementResult> {
      const result = await entitlementStore.getState().verifyReceipt(accountId, receipt, source);
      if (isRetryable(result)) return result;
      // A misconfigured server rejects valid receipts. The store delivers an unfinished one again at each launch.
      if (result.error !== 'invalid_receipt') await billing.finishTransaction(id);
      await saveTransactions(getOtherTransactions(id));
      return result;
    }

    return {
      unverifiedTransactions: initialTransactions,

      async submitReceipt(transaction) {
        await saveTransactions([...getOtherTransactions(transaction.id), transaction]);
        return sendReceipt(transaction, 'store');
      },

      async restoreReceipt(transaction) {
        const stored = get().unverifiedTransactions.find(({ id }) => id === transaction.id);
        if (stored && stored.accountId !== transaction.accountId) return { error: 'receipt_in_use' };
        return sendReceipt(transaction, 'restore');
      },

      async resendReceipts() {
        for (const transaction of get().unverifiedTransactions) await sendReceipt(transaction, 'store');
      },

      releaseReceipts: (accountId) =>
        saveTransactions(get().unverifiedTransactions.filter((stored) => stored.accountId !== accountId)),
    };
  });
}

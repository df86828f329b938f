import { getRetryDelayMs } from '@/sync/backoff';

import { hasUnverifiedReceipt, type ReceiptStore } from './receiptStore';

/** Resends the unverified receipts of `accountId` with backoff. Returns the function that stops it. */
export function startReceiptRetries(receiptStore: ReceiptStore, accountId: string): () => void {
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  function scheduleRetry(attemptCount: number): void {
    retryTimer = setTimeout(() => {
      scheduleRetry(attemptCount + 1);
      void receiptStore.getState().resendReceipts();
    }, getRetryDelayMs(attemptCount));
  }

  function restartRetries(): void {
    clearTimeout(retryTimer);
    if (hasUnverifiedReceipt(receiptStore.getState(), accountId)) scheduleRetry(1);
  }

  restartRetries();
  const unsubscribe = receiptStore.subscribe(restartRetries);
  return () => {
    unsubscribe();
    clearTimeout(retryTimer);
  };
}

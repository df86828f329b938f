import { getRetryDelayMs } from '@/sync/backoff';

import { hasUnverifiedReceipt, type ReceiptStore } from './receiptStore';

/** Resends the unverified receipts of `accountId` with backoff. Returns the function that stops it. */
export function startReceiptRetries(receiptStore: ReceiptStore, accountId: string): () => void {
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  function cancelRetry(): void {
    clearTimeout(retryTimer);
    retryTimer = undefined;
  }

  /** The next delay starts after the attempt, so requests to a slow server do not accumulate. */
  function scheduleRetry(attemptCount: number): void {
    const timer = setTimeout(async () => {
      await receiptStore.getState().resendReceipts();
      if (retryTimer === timer) scheduleRetry(attemptCount + 1);
    }, getRetryDelayMs(attemptCount));
    retryTimer = timer;
  }

  function restartRetries(): void {
    cancelRetry();
    if (hasUnverifiedReceipt(receiptStore.getState(), accountId)) scheduleRetry(1);
  }

  restartRetries();
  const unsubscribe = receiptStore.subscribe(restartRetries);
  return () => {
    unsubscribe();
    cancelRetry();
  };
}

import { ApiError } from '@/api/ApiError';

import { getRetryDelayMs } from './backoff';

/** Runs one sync at a time, and retries a failed one with backoff. */
export interface SyncScheduler {
  /** Syncs as soon as possible. During a backoff, that is at the scheduled retry. */
  requestSync(): void;
  /** Resets the backoff. Resolves with true if a run that started after the call succeeded. */
  syncNow(): Promise<boolean>;
  /** Aborts the current run and drops the queued run and the scheduled retry. */
  cancelSync(): void;
}

export function createSyncScheduler(runSync: (signal: AbortSignal) => Promise<void>): SyncScheduler {
  let controller = new AbortController();
  let lastRun = Promise.resolve(true);
  let queuedRun: Promise<boolean> | null = null;
  let retryTimer: ReturnType<typeof setTimeout> | null = null;
  let failureCount = 0;
  let shouldResetBackoff = false;

  function clearRetryTimer(): void {
    if (retryTimer !== null) clearTimeout(retryTimer);
    retryTimer = null;
  }

  function resetBackoff(): void {
    clearRetryTimer();
    failureCount = 0;
    shouldResetBackoff = false;
  }

  function scheduleRetry(error: unknown): void {
    failureCount += 1;
    const retryAfterMs = error instanceof ApiError ? error.retryAfterMs : 0;
    retryTimer = setTimeout(
      () => {
        clearRetryTimer();
        void queueRun();
      },
      Math.max(getRetryDelayMs(failureCount), retryAfterMs),
    );
  }

  async function startRun(signal: AbortSignal): Promise<boolean> {
    if (signal.aborted) return false;
    queuedRun = null;
    if (shouldResetBackoff) resetBackoff();
    if (retryTimer !== null) return false;

    try {
      await runSync(signal);
      failureCount = 0;
      return true;
    } catch (error) {
      if (!signal.aborted) scheduleRetry(error);
      return false;
    }
  }

  /** All requests that arrive during a run share the next one. */
  function queueRun(): Promise<boolean> {
    const { signal } = controller;
    queuedRun ??= lastRun.then(() => startRun(signal));
    lastRun = queuedRun;
    return queuedRun;
  }

  return {
    requestSync: () => void queueRun(),

    syncNow() {
      shouldResetBackoff = true;
      return queueRun();
    },

    cancelSync() {
      controller.abort();
      controller = new AbortController();
      queuedRun = null;
      resetBackoff();
    },
  };
}

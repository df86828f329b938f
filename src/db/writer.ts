import { runInTransaction } from './transaction';
import type { Database, KeyValuePair, KeyValueStorage } from './types';

const INITIAL_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 30_000;

/** The parts run in this order. After a failure all of them run again, so each must be idempotent. */
export interface Write {
  removedKeys?: string[];
  pairs?: KeyValuePair[];
  transaction?: (database: Database) => Promise<void>;
  onStored?: () => void;
}

/** Serializes all writes to the database and the key-value storage. */
export interface Writer {
  /** Stores `write` after all earlier ones. A failed write is retried, and blocks the later ones. */
  enqueue(write: Write): void;
  /** Stores all enqueued writes now. Rejects if one fails. */
  flush(): Promise<void>;
  /** Runs `operation` once, in a transaction, after all enqueued writes. Rejects if it or one of them fails. */
  runTransaction<Result>(operation: (database: Database) => Promise<Result>): Promise<Result>;
  /** Calls `listener` when enqueued writes start or stop failing. */
  subscribeToFailure(listener: (hasFailure: boolean) => void): void;
  /** Stops automatic retries. */
  close(): void;
}

export function createWriter({
  database,
  keyValueStorage,
}: {
  database: Database;
  keyValueStorage: KeyValueStorage;
}): Writer {
  const pendingWrites: Write[] = [];
  const failureListeners: ((hasFailure: boolean) => void)[] = [];
  let lastOperation: Promise<unknown> = Promise.resolve();
  let failureCount = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let isClosed = false;

  function runInSequence<Result>(operation: () => Promise<Result>): Promise<Result> {
    const result = lastOperation.then(operation);
    lastOperation = result.catch(() => undefined);
    return result;
  }

  function setFailureCount(count: number): void {
    const hadFailure = failureCount > 0;
    const hasFailure = count > 0;
    failureCount = count;
    if (hasFailure !== hadFailure) failureListeners.forEach((listener) => listener(hasFailure));
  }

  async function storeWrite({ removedKeys, pairs, transaction }: Write): Promise<void> {
    if (removedKeys?.length) await keyValueStorage.multiRemove(removedKeys);
    if (pairs?.length) await keyValueStorage.multiSet(pairs);
    if (transaction) await runInTransaction(database, transaction);
  }

  async function storePendingWrites(): Promise<void> {
    clearTimeout(retryTimer);
    try {
      for (let write = pendingWrites[0]; write; write = pendingWrites[0]) {
        await storeWrite(write);
        pendingWrites.shift();
        write.onStored?.();
      }
    } catch (error) {
      const delayMs = Math.min(INITIAL_RETRY_DELAY_MS * 2 ** failureCount, MAX_RETRY_DELAY_MS);
      if (!isClosed) retryTimer = setTimeout(startFlush, delayMs);
      setFailureCount(failureCount + 1);
      throw error;
    }
    setFailureCount(0);
  }

  /** A failure reaches the failure listeners, so nothing awaits the result. */
  function startFlush(): void {
    void runInSequence(storePendingWrites);
  }

  return {
    enqueue(write) {
      pendingWrites.push(write);
      startFlush();
    },

    flush: () => runInSequence(storePendingWrites),

    runTransaction: (operation) =>
      runInSequence(async () => {
        await storePendingWrites();
        return runInTransaction(database, operation);
      }),

    subscribeToFailure(listener) {
      failureListeners.push(listener);
    },

    close() {
      isClosed = true;
      clearTimeout(retryTimer);
    },
  };
}

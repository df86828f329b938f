import type { PendingChange, Rows } from '@/domain/changes';
import type { Settings } from '@/domain/settings';
import type { Membership, Timestamp } from '@/domain/types';

export interface PullCursor {
  since: string | null;
  afterId: string | null;
}

export interface PullPage extends Rows {
  memberships: Membership[];
  settings: (Settings & { updatedAt: Timestamp }) | null;
  tombstones: { entity: 'list' | 'task'; entityId: string }[];
  cursor: PullCursor;
}

/** All that sync needs from the device's data. A promise rejects if a write fails; that write is retried. */
export interface SyncStorage {
  /** The account that owns the data; null for a local profile, whose edits are not queued. */
  getAccountId(): string | null;
  /** Null before the first pull. */
  getCursor(): PullCursor | null;
  getUnsentCount(): number;
  /** Calls `listener` whenever changes were queued. Returns a function that unsubscribes. */
  subscribeToQueuedChanges(listener: () => void): () => void;
  /** Returns the oldest unsent changes, at most 500 and 10 MB; none if the queue is empty. */
  readPushBatch(): Promise<PendingChange[]>;
  /** Removes a whole result of `readPushBatch` from the queue. */
  acknowledgePushBatch(batch: readonly PendingChange[]): Promise<void>;
  /** Stores `page` with its cursor, with the unsent changes applied on top. A local profile ignores it. */
  applyPullPage(page: PullPage): Promise<void>;
  /**
   * Gives all rows new ids, queues them, and makes `accountId` their owner. It changes nothing if that account
   * already owns the data. `onProgress` receives values from 0 to 1.
   */
  mergeIntoAccount(accountId: string, onProgress?: (fraction: number) => void): Promise<void>;
  /** Removes lists, tasks, memberships, the queue, the cursor, the account id and recent searches. */
  clearAccountData(): Promise<void>;
}

import { createStore, type StoreApi } from 'zustand/vanilla';

import { readMemberships } from '@/db/membershipRepository';
import { readRows, writeRows } from '@/db/rowRepository';
import { readAccountId } from '@/db/syncStateRepository';
import type { KeyValuePair } from '@/db/types';
import { applyChanges, type Change } from '@/domain/changes';
import { createUndoEdit, type Edit } from '@/domain/edits';
import { groupMemberships, type MembershipsByListId } from '@/domain/memberships';
import { omitUnchangedRows } from '@/domain/pulledRows';
import { getExpiredIds } from '@/domain/retention';
import { createTaskTree } from '@/domain/tree/createTaskTree';
import type { MutableTaskTree, RowUpdate } from '@/domain/tree/types';

import type { StoreDependencies } from './storeDependencies';

export interface CommittedEdit {
  /** Empty if the edit changed nothing. */
  changes: Change[];
  /** Commits the earlier values as a new edit, and returns its changes: none if nothing could be reverted. */
  undo: () => Change[];
}

export interface TaskState {
  /**
   * Changes in place, and only through this store and the sync storage. Select a node or a value from it, or
   * memoize on `revision`. It is replaced when all ids change: at a sign-in merge and at sign-out.
   */
  tree: MutableTaskTree;
  /** Increases whenever `tree` changes. */
  revision: number;
  /** New ids by old id, if `tree` comes from a sign-in merge; otherwise empty. */
  newIdsByOldId: ReadonlyMap<string, string>;
  memberships: MembershipsByListId;
  /** The account that owns the data, also while it is signed out; null for a local profile. */
  accountId: string | null;
  unsentCount: number;
  /** True while edits exist only in memory because a write failed. */
  hasWriteFailure: boolean;
  loadTasks: () => Promise<void>;
  commitEdit: (edit: Edit) => CommittedEdit;
  /** Applies `changes` in memory at once, then queues and stores them. */
  commitChanges: (changes: readonly Change[]) => void;
  /** Retries failed writes now. The outcome is in `hasWriteFailure`. */
  retryWrites: () => Promise<void>;
  /** Removes what a local profile deleted 30 days ago. An account's rows are purged by the server. */
  purgeExpiredRows: () => void;
}

export type TaskStore = StoreApi<TaskState>;

export function createTaskStore({
  database,
  writer,
  changeQueue,
  createId,
  getNow,
}: StoreDependencies): TaskStore {
  return createStore<TaskState>((set, get) => {
    writer.subscribeToFailure((hasWriteFailure) => set({ hasWriteFailure }));

    function commitRows(update: RowUpdate, queuePairs: KeyValuePair[] = []): void {
      const { tree, revision } = get();
      tree.applyRows(update);
      writer.enqueue({ pairs: queuePairs, transaction: () => writeRows(database, update) });
      set({ revision: revision + 1, unsentCount: changeQueue.getChangeCount() });
    }

    function runEdit(edit: Edit): Change[] {
      const { tree, accountId } = get();
      return edit({ tree, accountId, now: getNow(), createId });
    }

    /** The queue is the write-ahead log: it can hold changes whose rows were not written before a kill. */
    function replayQueue(): void {
      const changes = changeQueue.getAllChanges().filter((change) => change.entity !== 'settings');
      const { tree } = get();
      if (changes.length > 0) commitRows(omitUnchangedRows(tree, applyChanges(tree, changes)));
    }

    return {
      tree: createTaskTree(),
      revision: 0,
      newIdsByOldId: new Map(),
      memberships: new Map(),
      accountId: null,
      unsentCount: 0,
      hasWriteFailure: false,

      async loadTasks() {
        const accountId = await readAccountId(database);
        await changeQueue.loadChanges();
        // Without an account, queued changes are left from an interrupted sign-in or sign-out.
        if (accountId === null) writer.enqueue({ removedKeys: changeQueue.clearChanges() });

        const tree = createTaskTree(await readRows(database));
        const memberships = groupMemberships(await readMemberships(database));
        set({
          tree,
          memberships,
          accountId,
          unsentCount: changeQueue.getChangeCount(),
          revision: get().revision + 1,
        });
        replayQueue();
        get().purgeExpiredRows();
      },

      commitEdit(edit) {
        const changes = runEdit(edit);
        const { tree } = get();
        const undoEdit = createUndoEdit(tree, changes);
        get().commitChanges(changes);
        return {
          changes,
          undo() {
            const undoChanges = get().tree === tree ? runEdit(undoEdit) : [];
            get().commitChanges(undoChanges);
            return undoChanges;
          },
        };
      },

      commitChanges(changes) {
        if (changes.length === 0) return;
        const { tree, accountId } = get();
        commitRows(
          applyChanges(tree, changes),
          accountId === null ? [] : changeQueue.appendChanges(changes, getNow()),
        );
      },

      retryWrites: () => writer.flush().catch(() => undefined),

      purgeExpiredRows() {
        const { tree, accountId } = get();
        const removedIds = accountId === null ? getExpiredIds(tree, getNow()) : [];
        if (removedIds.length > 0) commitRows({ lists: [], tasks: [], removedIds });
      },
    };
  });
}

import { replaceMemberships } from '@/db/membershipRepository';
import { writeRows } from '@/db/rowRepository';
import { writeCursor } from '@/db/syncStateRepository';
import type { PullCursor, PullPage, SyncStorage } from '@/db/syncStorage';
import { groupMemberships } from '@/domain/memberships';
import { mergePulledRows } from '@/domain/pulledRows';

import { type AccountDataDependencies, startAccountClear, startAccountMerge } from './accountData';

/** Applies `page` in memory and enqueues its write in one synchronous step, so a concurrent edit builds on it. */
function commitPullPage(
  { taskStore, settingsStore, writer, changeQueue }: AccountDataDependencies,
  page: PullPage,
): void {
  // Settings are written before the cursor, so after a kill between the two the page is pulled again.
  if (page.settings) settingsStore.getState().storeSettings(page.settings);

  const { tree, revision, memberships } = taskStore.getState();
  const unsentChanges = [...page.lists, ...page.tasks]
    .flatMap((row) => changeQueue.getEntityChanges(row.id))
    .filter((change) => change.entity !== 'settings');
  const removedIds = page.tombstones.map((tombstone) => tombstone.entityId);
  const update = { ...mergePulledRows(tree, page, unsentChanges), removedIds };
  const listIds = new Set([
    ...page.lists.map((list) => list.id),
    ...removedIds.filter((id) => memberships.has(id)),
  ]);

  tree.applyRows(update);
  writer.enqueue({
    async transaction(database) {
      await writeRows(database, update);
      await replaceMemberships(database, [...listIds], page.memberships);
      await writeCursor(database, page.cursor);
    },
  });

  if (listIds.size > 0) {
    const otherMemberships = [...memberships].filter(([listId]) => !listIds.has(listId));
    taskStore.setState({
      revision: revision + 1,
      memberships: new Map([...otherMemberships, ...groupMemberships(page.memberships)]),
    });
  } else if (update.tasks.length > 0 || removedIds.length > 0) {
    taskStore.setState({ revision: revision + 1 });
  }
}

export function createSyncStorage(
  dependencies: AccountDataDependencies,
  storedCursor: PullCursor | null,
): SyncStorage {
  const { taskStore, writer, changeQueue } = dependencies;
  const getAccountId = (): string | null => taskStore.getState().accountId;
  let cursor = storedCursor;

  return {
    getAccountId,
    getCursor: () => cursor,
    getUnsentCount: changeQueue.getChangeCount,

    subscribeToQueuedChanges: (listener) =>
      taskStore.subscribe((state, previous) => {
        if (state.unsentCount > previous.unsentCount) listener();
      }),

    async readPushBatch() {
      // Nothing is sent before it is stored: the rows of an interrupted merge would reach the server twice.
      await writer.flush();
      return changeQueue.getBatch();
    },

    async acknowledgePushBatch(batch) {
      writer.enqueue({ removedKeys: changeQueue.removeBatch(batch) });
      taskStore.setState({ unsentCount: changeQueue.getChangeCount() });
      await writer.flush();
    },

    async applyPullPage(page) {
      if (getAccountId() === null) return;
      commitPullPage(dependencies, page);
      cursor = page.cursor;
      await writer.flush();
    },

    async mergeIntoAccount(accountId, onProgress) {
      if (getAccountId() !== accountId) {
        cursor = null;
        startAccountMerge(dependencies, accountId, onProgress);
      }
      await writer.flush();
    },

    async clearAccountData() {
      cursor = null;
      startAccountClear(dependencies);
      await writer.flush();
    },
  };
}

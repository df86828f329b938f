import { createStore, type StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import type { KeyValueStorage } from '@/db/types';
import { getSharedLists, isListOwner } from '@/domain/sharing';

import { createStoredValue } from './storedValue';
import type { TaskStore } from './taskStore';

const STORAGE_KEY = 'sharing/joinedLists';

/** Stored apart from the lists, since a tombstone has no title and can arrive during a background sync. */
interface JoinedLists {
  accountId: string | null;
  titlesById: Record<string, string>;
}

interface RemovedListState {
  /** A joined list that sync has removed, until `acknowledgeRemoval` is called. */
  removedList: { id: string; title: string } | null;
  acknowledgeRemoval(listId: string): void;
  /** Runs `leaveList` without reporting the removal of `listId` that it causes. */
  suppressReport<Result>(listId: string, leaveList: () => Promise<Result>): Promise<Result>;
}

export type RemovedListStore = StoreApi<RemovedListState>;

export async function openRemovedListStore(
  taskStore: TaskStore,
  keyValueStorage: KeyValueStorage,
): Promise<RemovedListStore> {
  const storedLists = createStoredValue<JoinedLists>(keyValueStorage, STORAGE_KEY);
  let joinedLists = (await storedLists.read()) ?? { accountId: null, titlesById: {} };
  const suppressedIds = new Set<string>();

  function updateJoinedLists(acknowledgedId?: string): void {
    const { tree, accountId } = taskStore.getState();
    const titlesById = accountId === joinedLists.accountId ? { ...joinedLists.titlesById } : {};
    if (acknowledgedId) delete titlesById[acknowledgedId];
    for (const list of getSharedLists(tree)) {
      if (!isListOwner(list, accountId)) titlesById[list.id] = list.title;
    }
    if (!shallow(titlesById, joinedLists.titlesById)) void storedLists.write({ accountId, titlesById });
    joinedLists = { accountId, titlesById };

    const removedList = Object.entries(titlesById)
      .map(([id, title]) => ({ id, title }))
      .find(({ id }) => !tree.getList(id) && !suppressedIds.has(id));
    if (removedList?.id !== store.getState().removedList?.id)
      store.setState({ removedList: removedList ?? null });
  }

  const store = createStore<RemovedListState>(() => ({
    removedList: null,
    acknowledgeRemoval: updateJoinedLists,
    suppressReport(listId, leaveList) {
      suppressedIds.add(listId);
      return leaveList().finally(() => {
        suppressedIds.delete(listId);
        updateJoinedLists(listId);
      });
    },
  }));

  updateJoinedLists();
  // Every pull that changes or removes a list replaces `memberships`.
  taskStore.subscribe(({ memberships }, previous) => {
    if (memberships !== previous.memberships) updateJoinedLists();
  });
  return store;
}

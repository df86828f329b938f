import { pullPage } from '@/api/sync';
import { readMemberships } from '@/db/membershipRepository';
import { readRows } from '@/db/rowRepository';
import { DEFAULT_SETTINGS } from '@/domain/settings';
import { createTaskTree } from '@/domain/tree/createTaskTree';

const indexRows = ({ lists, tasks }) => Object.fromEntries([...lists, ...tasks].map((row) => [row.id, row]));

const getMembershipKeys = (memberships) =>
  memberships.map(({ listId, userId, role }) => `${listId} ${userId} ${role}`).sort();

/** Returns every node with its row, its children in order and its progress. */
const getNodes = (tree) =>
  Object.keys(indexRows(tree.getAllRows()))
    .sort()
    .map((id) => {
      const { progress, ...node } = tree.getNode(id);
      return { ...node, progress: progress.toFixed(9) };
    });

export function pullAllRows(device) {
  return pullPage(device.stores.api, null);
}

/** Checks both what `device` has stored and what it shows. */
export async function expectDeviceToEqualPull(device, page) {
  const { database, settingsStore, syncStorage, writer } = device.stores;
  const { updatedAt, ...expectedSettings } = page.settings ?? DEFAULT_SETTINGS;
  await writer.flush();

  expect(syncStorage.getUnsentCount()).toBe(0);
  expect(indexRows(await readRows(database))).toEqual(indexRows(page));
  expect(getNodes(device.tree)).toEqual(getNodes(createTaskTree(page)));
  expect(getMembershipKeys(await readMemberships(database))).toEqual(getMembershipKeys(page.memberships));
  expect(settingsStore.getState().settings).toEqual(expectedSettings);
}

/** Checks that each task's ancestors are in its list and end at the top level. */
export function expectNoCycleOrOrphan(page) {
  const rowsById = indexRows(page);
  const invalidTasks = page.tasks.filter((task) => {
    const visitedIds = new Set();
    let ancestor = task;
    while (ancestor?.parentId && ancestor.listId === task.listId && !visitedIds.has(ancestor.id)) {
      visitedIds.add(ancestor.id);
      ancestor = rowsById[ancestor.parentId];
    }
    return ancestor?.parentId !== null || ancestor.listId !== task.listId || !rowsById[task.listId];
  });
  expect(invalidTasks).toEqual([]);
}

export function expectNoLostRow({ createdIds, deletedIds }, pages) {
  const rowsById = Object.assign({}, ...pages.map(indexRows));
  expect([...createdIds].filter((id) => !rowsById[id])).toEqual([]);
  expect(Object.values(rowsById).filter((row) => row.deleted && !deletedIds.has(row.id))).toEqual([]);
}

export function expectNoLeakedList({ pulls }, pages) {
  const rowsById = Object.assign({}, ...pages.map(indexRows));
  const leakedListIds = pulls.flatMap(({ userId, listIds, joinedListId }) =>
    listIds.filter((id) => rowsById[id].ownerId !== userId && id !== joinedListId),
  );
  expect(leakedListIds).toEqual([]);
}

import { randomUUID } from 'node:crypto';

import * as edits from '@/domain/edits';

import { setUpServer } from './setUpServer';
import { SimulatedDevice, syncDevices } from './SimulatedDevice';
import { seedTree } from '../factories';

const server = setUpServer('conflicts');

/** Returns two synced devices of one account with the rows of `tree`, and the id of each row by its title. */
async function startDevices(tree) {
  const options = { apiUrl: server.apiUrl, idToken: `test-alex-${randomUUID()}` };
  const phone = await SimulatedDevice.start(options);
  const tablet = await SimulatedDevice.start(options);
  seedTree(phone.stores.taskStore, tree);
  await phone.signIn();
  await tablet.signIn();
  await syncDevices(phone, tablet);
  return { phone, tablet, ids: Object.fromEntries(phone.stores.taskStore.getState().newIdsByOldId) };
}

const getChildTitles = ({ tree }, nodeId) =>
  tree.getNode(nodeId).childIds.map((id) => tree.getTask(id).title);

/** Commits `edit` with `parameters`, and returns the id of the first row that it changes. */
const commitEdit = (device, edit, parameters) =>
  device.commitEdit((context) => edit(context, parameters))[0].entityId;

test('sort keys keep their byte order through the server', async () => {
  const tasks = Object.fromEntries(['aa', 'a0', 'Zz', 'aV'].map((sortKey) => [sortKey, { $: { sortKey } }]));

  const { tablet, ids } = await startDevices({ Home: tasks });

  expect(getChildTitles(tablet, ids.Home)).toEqual(['Zz', 'a0', 'aV', 'aa']);
});

test('a task can be dragged between two tasks that got equal keys offline', async () => {
  const { phone, tablet, ids } = await startDevices({ Home: { Dragged: {} } });
  commitEdit(phone, edits.createTask, { parentNodeId: ids.Home, title: 'From phone' });
  commitEdit(tablet, edits.createTask, { parentNodeId: ids.Home, title: 'From tablet' });
  await syncDevices(phone, tablet);
  const [, firstId, secondId] = phone.tree.getNode(ids.Home).childIds;
  expect(phone.tree.getTask(firstId).sortKey).toBe(phone.tree.getTask(secondId).sortKey);

  commitEdit(tablet, edits.reorderTask, { taskId: ids.Dragged, afterId: firstId });
  await syncDevices(tablet, phone);

  for (const { tree } of [phone, tablet])
    expect(tree.getNode(ids.Home).childIds).toEqual([firstId, ids.Dragged, secondId]);
});

test('a drag survives a pull in flight that carries the old position', async () => {
  const { phone, tablet, ids } = await startDevices({ Home: { Paint: {}, Tiles: {} } });
  commitEdit(tablet, edits.updateTask, { taskId: ids.Paint, title: 'Paint walls' });
  await tablet.syncNow();

  await phone.syncNow(() => commitEdit(phone, edits.reorderTask, { taskId: ids.Paint, afterId: ids.Tiles }));

  expect(getChildTitles(phone, ids.Home)).toEqual(['Tiles', 'Paint walls']);
  await syncDevices(phone, tablet);
  expect(getChildTitles(tablet, ids.Home)).toEqual(['Tiles', 'Paint walls']);
});

test.each([
  ['NUL', 'Pa\0int', 'Paint'],
  ['a lone surrogate', 'Pa\uD83Dint', 'Paint'],
  ['500 emoji', '🎨'.repeat(500), '🎨'.repeat(500)],
])('a title with %s syncs', async (_, title, expectedTitle) => {
  const { phone, tablet, ids } = await startDevices({ Home: {} });

  commitEdit(phone, edits.createTask, { parentNodeId: ids.Home, title });
  await syncDevices(phone, tablet);

  expect(getChildTitles(tablet, ids.Home)).toEqual([expectedTitle]);
});

test('children follow their parent to another list and back', async () => {
  const { phone, tablet, ids } = await startDevices({ Home: { Paint: { Sand: {} } }, Work: {} });

  for (const listId of [ids.Work, ids.Home]) {
    commitEdit(phone, edits.moveTask, { taskId: ids.Paint, parentNodeId: listId });
    await syncDevices(phone, tablet);

    for (const { tree } of [phone, tablet])
      expect(tree.getTask(ids.Sand)).toMatchObject({ listId, parentId: ids.Paint });
  }
});

test('of two moves that together form a cycle, the first wins everywhere', async () => {
  const { phone, tablet, ids } = await startDevices({ Home: { A: {}, B: {} } });
  commitEdit(phone, edits.moveTask, { taskId: ids.A, parentNodeId: ids.B });
  commitEdit(tablet, edits.moveTask, { taskId: ids.B, parentNodeId: ids.A });

  await syncDevices(phone, tablet);

  for (const { tree } of [phone, tablet])
    expect(tree.getAncestors(ids.A).map(({ id }) => id)).toEqual([ids.Home, ids.B]);
  expect(tablet.stores.syncStore.getState().rejections).toMatchObject([{ code: 'move_cycle' }]);
});

test('a delete wins over a later edit', async () => {
  const { phone, tablet, ids } = await startDevices({ Home: { Paint: {} } });
  commitEdit(phone, edits.deleteTask, { taskId: ids.Paint });
  commitEdit(tablet, edits.updateTask, { taskId: ids.Paint, title: 'Paint walls' });

  await syncDevices(phone, tablet);

  expect(getChildTitles(tablet, ids.Home)).toEqual([]);
});

import { applyEdit, getChildTitles } from '@test/edits';
import { buildTree } from '@test/factories';

import {
  createList,
  deleteList,
  deleteTask,
  duplicateTask,
  moveTask,
  setTaskDone,
  uncheckAll,
  updateTask,
} from '.';

const COMPLETED_AT = '2025-02-01T00:00:00.000Z';
const DONE = { $: { done: true, completedAt: COMPLETED_AT } };

test('restores a deleted subtree with its ids, position and progress', () => {
  const tree = buildTree({ Home: { First: {}, Paint: { Sand: DONE, Prime: {} }, Last: {} } });
  const expected = tree.getNode('Home');

  applyEdit(tree, (context) => deleteTask(context, { taskId: 'Paint' })).undo();

  expect(tree.getNode('Home')).toEqual(expected);
  expect(tree.getTask('Paint').deletedAt).toBeNull();
});

test('keeps a child deleted that was deleted before its parent', () => {
  const tree = buildTree({ Home: { Parent: { Child: {} } } });
  applyEdit(tree, (context) => deleteTask(context, { taskId: 'Child' }));

  applyEdit(tree, (context) => deleteTask(context, { taskId: 'Parent' })).undo();

  expect(tree.getDescendantIds('Home')).toEqual(['Parent']);
});

test('restores a deleted list in its position', () => {
  const tree = buildTree({ Home: {}, Work: {} });

  applyEdit(tree, (context) => deleteList(context, { listId: 'Home' })).undo();

  expect(tree.getListIds()).toEqual(['Home', 'Work']);
});

test.each([
  [
    'completing all',
    1,
    (context) => setTaskDone(context, { taskId: 'Paint', done: true, includeDescendants: true }),
  ],
  ['unchecking all', 0, (context) => uncheckAll(context, { nodeId: 'Home' })],
])('gives each child its earlier state after %s', (_name, expectedProgress, edit) => {
  const tree = buildTree({ Home: { Paint: { Sand: DONE, Prime: {} } } });
  const { undo } = applyEdit(tree, edit);
  expect(tree.getNode('Paint').progress).toBe(expectedProgress);

  undo();

  expect(tree.getTask('Sand')).toMatchObject({ done: true, completedAt: COMPLETED_AT });
  expect(tree.getTask('Prime')).toMatchObject({ done: false, completedAt: null });
});

test('has a later timestamp than the edit', () => {
  const tree = buildTree({ Home: { Paint: {} } });
  const { changes, undo } = applyEdit(tree, (context) => deleteTask(context, { taskId: 'Paint' }));

  const [undoChange] = undo();

  expect(Date.parse(undoChange.payload.updatedAt)).toBeGreaterThan(Date.parse(changes[0].payload.updatedAt));
});

test('keeps later edits of other fields', () => {
  const tree = buildTree({ Home: { Paint: {} } });
  const { undo } = applyEdit(tree, (context) => setTaskDone(context, { taskId: 'Paint', done: true }));
  applyEdit(tree, (context) => updateTask(context, { taskId: 'Paint', title: 'Paint the hall' }));

  undo();

  expect(tree.getTask('Paint')).toMatchObject({ done: false, title: 'Paint the hall' });
});

test.each([
  ['task', (context) => duplicateTask(context, { taskId: 'Paint' })],
  ['list', (context) => createList(context, { title: 'Trip', children: [{ title: 'Pack' }] })],
])('deletes only the root of a created %s', (entity, edit) => {
  const { changes, undo } = applyEdit(buildTree({ Home: { Paint: { Sand: {} } } }), edit);

  expect(undo()).toMatchObject([{ entity, entityId: changes[0].entityId, op: 'delete' }]);
});

test('moves a task back to its position', () => {
  const tree = buildTree({ Home: { A: {}, B: {}, C: {} }, Work: {} });

  applyEdit(tree, (context) => moveTask(context, { taskId: 'B', parentNodeId: 'Work' })).undo();

  expect(getChildTitles(tree, 'Home')).toEqual(['A', 'B', 'C']);
});

test('skips a move back that would make a cycle', () => {
  const tree = buildTree({ Home: { A: { B: {} } } });
  const { undo } = applyEdit(tree, (context) => moveTask(context, { taskId: 'B', parentNodeId: 'Home' }));
  applyEdit(tree, (context) => moveTask(context, { taskId: 'A', parentNodeId: 'B' }));

  expect(undo()).toEqual([]);
});

test('skips a task that was removed since the edit', () => {
  const tree = buildTree({ Home: { Paint: {} } });
  const { undo } = applyEdit(tree, (context) => deleteTask(context, { taskId: 'Paint' }));
  tree.applyRows({ lists: [], tasks: [], removedIds: ['Paint'] });

  expect(undo()).toEqual([]);
});

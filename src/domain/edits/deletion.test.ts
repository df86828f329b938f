import { applyEdit } from '@test/edits';
import { buildTree } from '@test/factories';

import { deleteTask, restoreNode } from './deletion';

const DELETED = { $: { deleted: true } };

test('marks only the root of a deleted subtree', () => {
  const tree = buildTree({ Home: { Paint: { Sand: {} } } });

  const { changes } = applyEdit(tree, (context) => deleteTask(context, { taskId: 'Paint' }));

  expect(changes).toMatchObject([{ entityId: 'Paint', op: 'delete' }]);
  expect(tree.isDeleted('Sand')).toBe(true);
});

test('restores a task where it was', () => {
  const tree = buildTree({ Home: { Paint: { Sand: DELETED, Prime: {} } } });

  applyEdit(tree, (context) => restoreNode(context, { nodeId: 'Sand' }));

  expect(tree.getNode('Paint').childIds).toEqual(['Sand', 'Prime']);
});

test('restores a task to the top of its list if an ancestor is deleted', () => {
  const tree = buildTree({ Home: { Hall: { ...DELETED, Paint: { Sand: DELETED } }, Tile: {} } });

  applyEdit(tree, (context) => restoreNode(context, { nodeId: 'Sand' }));

  expect(tree.getNode('Home').childIds).toEqual(['Sand', 'Tile']);
});

test('restores the deleted list of a restored task', () => {
  const tree = buildTree({ Home: { ...DELETED, Paint: DELETED } });

  applyEdit(tree, (context) => restoreNode(context, { nodeId: 'Paint' }));

  expect(tree.isDeleted('Paint')).toBe(false);
});

test('restores a list without the tasks that were deleted on their own', () => {
  const tree = buildTree({ Home: { ...DELETED, Paint: DELETED, Clean: {} } });

  applyEdit(tree, (context) => restoreNode(context, { nodeId: 'Home' }));

  expect(['Paint', 'Clean'].map(tree.isDeleted)).toEqual([true, false]);
});

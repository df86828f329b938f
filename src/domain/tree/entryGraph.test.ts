import fc from 'fast-check';

import { getAllNodes } from '@test/edits';
import { buildList, buildTask, buildTree } from '@test/factories';

import { createTaskTree } from './createTaskTree';

function putTask(tree, fields) {
  tree.applyRows({ lists: [], tasks: [buildTask({ listId: 'Home', ...fields })] });
}

test('shows a task at the top level until its parent arrives', () => {
  const tree = buildTree({ Home: {} });

  putTask(tree, { id: 'Child', parentId: 'Parent' });
  expect(tree.getNode('Home').childIds).toEqual(['Child']);

  putTask(tree, { id: 'Parent' });
  expect(tree.getAncestors('Child').map((node) => node.id)).toEqual(['Home', 'Parent']);
});

test('hides a task until its list arrives', () => {
  const tree = buildTree({});

  putTask(tree, { id: 'Paint' });
  expect(tree.isDeleted('Paint')).toBe(true);

  tree.applyRows({ lists: [buildList({ id: 'Home' })], tasks: [] });
  expect(tree.isDeleted('Paint')).toBe(false);
});

test('shows the tasks of a cycle at the top level without changing their rows', () => {
  const tree = buildTree({ Home: { A: { B: { C: {} } } } });

  putTask(tree, { id: 'A', parentId: 'B' });

  expect(tree.getNode('Home')).toMatchObject({ childIds: ['A', 'B'], descendantCount: 3 });
  expect(tree.getTask('B').parentId).toBe('A');
});

test('nests the tasks again when a cycle is repaired', () => {
  const tree = buildTree({ Home: { A: { $: { parentId: 'B' }, B: {} } } });

  putTask(tree, { id: 'B', parentId: null });

  expect(tree.getNode('B').childIds).toEqual(['A']);
});

test('matches a fresh index after any sequence of rows and removals', () => {
  const LIST_IDS = ['list1', 'list2'];
  const TASK_IDS = ['a', 'b', 'c', 'd', 'e'];
  const listId = fc.constantFrom(...LIST_IDS);
  const taskId = fc.constantFrom(...TASK_IDS);
  const deleted = fc.constantFrom(false, false, false, true);
  const task = fc.record({
    id: taskId,
    listId,
    parentId: fc.option(taskId),
    sortKey: fc.constantFrom('a0', 'a1'),
    done: fc.boolean(),
    deleted,
  });
  const update = fc.record({
    lists: fc.array(fc.record({ id: listId, deleted }).map(buildList), { maxLength: 2 }),
    tasks: fc.array(task.map(buildTask), { maxLength: 4 }),
    removedIds: fc.array(fc.constantFrom(...LIST_IDS, ...TASK_IDS), { maxLength: 2 }),
  });
  const getLocations = (tree) =>
    TASK_IDS.map((id) => [tree.getListId(id), tree.getDepth(id), tree.isDeleted(id)]);

  fc.assert(
    fc.property(fc.array(update, { minLength: 10, maxLength: 20 }), (updates) => {
      const tree = createTaskTree();
      for (const rowUpdate of updates) {
        tree.applyRows(rowUpdate);

        const freshTree = createTaskTree({
          lists: LIST_IDS.flatMap((id) => tree.getList(id) ?? []),
          tasks: TASK_IDS.flatMap((id) => tree.getTask(id) ?? []),
        });
        expect(getAllNodes(tree)).toEqual(getAllNodes(freshTree));
        expect(getLocations(tree)).toEqual(getLocations(freshTree));
      }
    }),
    { seed: 1, numRuns: 300 },
  );
});

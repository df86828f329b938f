import { deleteTask, duplicateTask, moveTask, setTaskDone, updateTask } from '@/domain/edits';
import { applyEdit } from '@test/edits';
import { buildList, buildTask, buildTree } from '@test/factories';

import { createTaskTree } from './createTaskTree';

const DONE = { $: { done: true } };

describe('rollup', () => {
  test('gives a parent the mean of its children', () => {
    const tree = buildTree({ Home: { Paint: { Sand: DONE, Prime: {} }, Clean: {} } });

    expect(tree.getNode('Home')).toMatchObject({
      progress: 0.25,
      descendantCount: 4,
      openDescendantCount: 3,
      leafCount: 3,
      doneLeafCount: 1,
    });
  });

  test('keeps the mean of the children for a parent that was completed alone', () => {
    const tree = buildTree({ Home: { Paint: { ...DONE, Sand: DONE, Prime: {} } } });

    expect(tree.getNode('Paint').progress).toBe(0.5);
  });

  test('counts a child as done when it is checked or at 100%', () => {
    const tree = buildTree({ Home: { Checked: { ...DONE, A: {} }, Full: { B: DONE }, Open: {} } });

    expect(tree.getNode('Home').doneChildCount).toBe(2);
  });

  test('treats a parent whose children are all deleted as a leaf', () => {
    const tree = buildTree({ Home: { Paint: { ...DONE, Sand: { $: { deleted: true } } } } });

    expect(tree.getNode('Paint')).toMatchObject({ progress: 1, childIds: [], descendantCount: 0 });
  });
});

describe('references', () => {
  test('keeps siblings and id arrays when a task is completed', () => {
    const tree = buildTree({ Home: { Sand: {}, Prime: {} } });
    const [sibling, childIds, listIds] = [
      tree.getNode('Prime'),
      tree.getNode('Home').childIds,
      tree.getListIds(),
    ];

    applyEdit(tree, (context) => setTaskDone(context, { taskId: 'Sand', done: true }));

    expect(tree.getNode('Prime')).toBe(sibling);
    expect(tree.getNode('Home').childIds).toBe(childIds);
    expect(tree.getListIds()).toBe(listIds);
  });

  test('keeps the parent when a task is renamed', () => {
    const tree = buildTree({ Home: { Paint: { Sand: {} } } });
    const parent = tree.getNode('Paint');

    applyEdit(tree, (context) => updateTask(context, { taskId: 'Sand', title: 'Scrape' }));

    expect(tree.getNode('Paint')).toBe(parent);
  });
});

describe('order', () => {
  test('sorts siblings by sort key in byte order', () => {
    const tasks = ['aa', 'a0', 'Zz', 'aV'].map((sortKey) => buildTask({ id: sortKey, sortKey }));

    expect(createTaskTree({ lists: [buildList()], tasks }).getNode('list').childIds).toEqual([
      'Zz',
      'a0',
      'aV',
      'aa',
    ]);
  });

  test('sorts siblings with equal keys by id', () => {
    const tasks = ['b', 'c', 'a'].map((id) => buildTask({ id }));

    expect(createTaskTree({ lists: [buildList()], tasks }).getNode('list').childIds).toEqual(['a', 'b', 'c']);
  });

  test('lists deleted roots with the most recent first', () => {
    const tree = buildTree({
      Old: { $: { deleted: true, deletedAt: '2025-02-01T00:00:00Z' } },
      Home: { Paint: { $: { deleted: true, deletedAt: '2025-03-01T00:00:00Z' }, Sand: {} } },
    });

    expect(tree.getDeletedRoots().map((node) => node.id)).toEqual(['Paint', 'Old']);
  });
});

describe('at depth 10,000', () => {
  const DEPTH = 10_000;
  const LEAF_ID = `level${DEPTH}`;

  function buildChain() {
    const tasks = Array.from({ length: DEPTH }, (_, index) =>
      buildTask({ id: `level${index + 1}`, parentId: index === 0 ? null : `level${index}` }),
    );
    return createTaskTree({ lists: [buildList(), buildList({ id: 'other' })], tasks: tasks.reverse() });
  }

  test('rolls progress up to the list', () => {
    const tree = buildChain();

    applyEdit(tree, (context) => setTaskDone(context, { taskId: LEAF_ID, done: true }));

    expect(tree.getNode('list').progress).toBe(1);
  });

  test('derives the list and depth after a move', () => {
    const tree = buildChain();
    expect(tree.getDepth(LEAF_ID)).toBe(DEPTH);

    applyEdit(tree, (context) => moveTask(context, { taskId: 'level2', parentNodeId: 'other' }));

    expect([tree.getListId(LEAF_ID), tree.getDepth(LEAF_ID)]).toEqual(['other', DEPTH - 1]);
  });

  test('deletes the leaf with its top ancestor', () => {
    const tree = buildChain();
    expect(tree.isDeleted(LEAF_ID)).toBe(false);

    applyEdit(tree, (context) => deleteTask(context, { taskId: 'level1' }));

    expect(tree.isDeleted(LEAF_ID)).toBe(true);
  });

  test('duplicates the whole chain', () => {
    const tree = buildChain();

    applyEdit(tree, (context) => duplicateTask(context, { taskId: 'level1' }));

    expect(tree.getNode('list').descendantCount).toBe(2 * DEPTH);
  });
});

import { applyEdit, getChildTitles } from '@test/edits';
import { buildTree } from '@test/factories';

import { createSubtrees, createTask, duplicateTask, moveTask } from '.';

const getDescendantTitles = (tree, id) =>
  tree.getDescendantIds(id).map((taskId) => tree.getTask(taskId).title);

test('adds a task last, with a trimmed title', () => {
  const tree = buildTree({ Home: { Paint: {} } });

  applyEdit(tree, (context) => createTask(context, { parentNodeId: 'Home', title: ' Clean ' }));

  expect(getChildTitles(tree, 'Home')).toEqual(['Paint', 'Clean']);
});

test.each([
  ['title_blank', { title: ' ' }],
  ['notes_too_long', { title: 'Paint', notes: 'a'.repeat(5001) }],
  ['deadline_out_of_range', { title: 'Paint', deadline: '1999-06-01T00:00:00Z' }],
])('throws %s for an invalid draft', (errorCode, draft) => {
  const edit = (context) => createTask(context, { parentNodeId: 'Home', ...draft });

  expect(() => applyEdit(buildTree({ Home: {} }), edit)).toThrow(errorCode);
});

test('gives a new task the list that its ancestor moved to', () => {
  const tree = buildTree({ Home: { Paint: { Sand: {} } }, Work: {} });
  applyEdit(tree, (context) => moveTask(context, { taskId: 'Paint', parentNodeId: 'Work' }));

  const { changes } = applyEdit(tree, (context) =>
    createTask(context, { parentNodeId: 'Sand', title: 'Dust' }),
  );

  expect(changes[0].payload).toMatchObject({ listId: 'Work', parentId: 'Sand' });
});

test('creates nested drafts in order', () => {
  const tree = buildTree({ Home: {} });
  const drafts = [
    { title: 'A', children: [{ title: 'B', children: [{ title: 'C' }] }, { title: 'D' }] },
    { title: 'E' },
  ];

  applyEdit(tree, (context) => createSubtrees(context, { parentNodeId: 'Home', drafts }));

  expect(getDescendantTitles(tree, 'Home')).toEqual(['A', 'B', 'C', 'D', 'E']);
  expect(tree.getDescendantIds('Home').map(tree.getDepth)).toEqual([1, 2, 3, 2, 1]);
});

describe('duplicateTask', () => {
  const duplicatePaint = (tree) =>
    applyEdit(tree, (context) => duplicateTask(context, { taskId: 'Paint' })).changes[0].entityId;

  test('puts the copy directly after the original', () => {
    const tree = buildTree({ Home: { Paint: {}, Clean: {} } });

    const copyId = duplicatePaint(tree);

    expect(tree.getNode('Home').childIds).toEqual(['Paint', copyId, 'Clean']);
  });

  test('reopens the copies and keeps their details', () => {
    const details = { notes: 'Grit 120', priority: 'high', color: 'rose' };
    const tree = buildTree({
      Home: { Paint: { Sand: { $: { done: true, ...details } }, Old: { $: { deleted: true } } } },
    });

    const copyId = duplicatePaint(tree);

    expect(tree.getDescendantIds(copyId).map(tree.getTask)).toMatchObject([
      { done: false, completedAt: null, ...details },
    ]);
  });

  test('leaves both trees intact when the copy moves', () => {
    const tree = buildTree({ Home: { Paint: { Sand: { Dust: {} } } }, Work: {} });
    const copyId = duplicatePaint(tree);

    applyEdit(tree, (context) => moveTask(context, { taskId: copyId, parentNodeId: 'Work' }));

    expect(tree.getDescendantIds('Home')).toEqual(['Paint', 'Sand', 'Dust']);
    expect(getDescendantTitles(tree, 'Work')).toEqual(['Paint', 'Sand', 'Dust']);
  });
});

test('sorts a new task after a deleted last sibling, which can still be restored', () => {
  const tree = buildTree({ Home: { Paint: {}, Tile: { $: { deleted: true } } } });

  const { changes } = applyEdit(tree, (context) =>
    createTask(context, { parentNodeId: 'Home', title: 'Clean' }),
  );

  expect(changes[0].payload.sortKey > tree.getTask('Tile').sortKey).toBe(true);
});

import { applyEdit, EDIT_TIME, getChildTitles } from '@test/edits';
import { buildTree } from '@test/factories';

import { moveTask, reorderTask, validateMove } from './move';

describe('validateMove', () => {
  const tree = buildTree({
    Shared: { $: { shared: true, ownerId: 'owner' }, A: { B: { C: {} } }, Sibling: {} },
    Private: { Deleted: { $: { deleted: true }, Hidden: {} } },
  });

  test.each([
    ['owner', 'A', 'move_cycle'],
    ['owner', 'C', 'move_cycle'],
    ['owner', 'Hidden', 'move_target_missing'],
    ['owner', 'Unknown', 'move_target_missing'],
    ['owner', 'Private', null],
    ['editor', 'Private', 'move_forbidden'],
    ['editor', 'Sibling', null],
  ])('for a move of A by the %s to %s, returns %s', (accountId, parentNodeId, expected) => {
    expect(validateMove({ tree, accountId }, { taskId: 'A', parentNodeId })).toBe(expected);
  });
});

describe('moveTask', () => {
  test('the payload has only the list, the parent and a last sort key', () => {
    const tree = buildTree({ Home: { Paint: { Sand: {} } }, Work: { Office: { Desk: {} } } });

    const { changes } = applyEdit(tree, (context) =>
      moveTask(context, { taskId: 'Paint', parentNodeId: 'Office' }),
    );

    expect(changes.map((change) => change.payload)).toEqual([
      { listId: 'Work', parentId: 'Office', sortKey: 'a1', updatedAt: EDIT_TIME },
    ]);
  });

  test('throws for a move under a descendant', () => {
    const tree = buildTree({ Home: { A: { B: {} } } });

    expect(() => applyEdit(tree, (context) => moveTask(context, { taskId: 'A', parentNodeId: 'B' }))).toThrow(
      'move_cycle',
    );
  });
});

describe('reorderTask', () => {
  const applyReorder = (tree, taskId, afterId) =>
    applyEdit(tree, (context) => reorderTask(context, { taskId, afterId })).changes;

  test.each([
    ['C', null, ['C', 'A', 'B']],
    ['C', 'A', ['A', 'C', 'B']],
    ['A', 'C', ['B', 'C', 'A']],
  ])('puts %s after %s by changing only its sort key', (taskId, afterId, expected) => {
    const tree = buildTree({ Home: { A: {}, B: {}, C: {} } });

    const changes = applyReorder(tree, taskId, afterId);

    expect(getChildTitles(tree, 'Home')).toEqual(expected);
    expect(changes.map((change) => Object.keys(change.payload))).toEqual([['sortKey', 'updatedAt']]);
  });

  test.each(['A', 'Removed'])('changes nothing when B is dropped after %s', (afterId) => {
    expect(applyReorder(buildTree({ Home: { A: {}, B: {} } }), 'B', afterId)).toEqual([]);
  });

  test.each([
    ['equal', 'a0'],
    ['malformed', 'a00'],
  ])('assigns new keys to drop a task between %s keys', (_name, sortKey) => {
    const tree = buildTree({ Home: { A: {}, B: { $: { sortKey } }, C: {} } });

    applyReorder(tree, 'C', 'A');

    expect(getChildTitles(tree, 'Home')).toEqual(['A', 'C', 'B']);
  });

  test('keeps keys within 100 characters when tasks are dropped into one gap repeatedly', () => {
    const tree = buildTree({ Home: { A: {}, B: {}, C: {} } });

    const changes = Array.from({ length: 1000 }, (_, index) =>
      applyReorder(tree, index % 2 ? 'B' : 'C', 'A'),
    ).flat();

    expect(Math.max(...changes.map((change) => change.payload.sortKey.length))).toBe(100);
    expect(getChildTitles(tree, 'Home')).toEqual(['A', 'B', 'C']);
  });
});

import { applyEdit } from '@test/edits';
import { buildTree } from '@test/factories';

import { duplicateList } from './duplicateList';
import { getSubtreeItems } from './items';

function duplicateTrip() {
  const tree = buildTree({
    Trip: { $: { color: 'amber', shared: true }, Pack: { Socks: { $: { done: true } } } },
  });
  const { changes } = applyEdit(tree, (context) => duplicateList(context, { listId: 'Trip', title: 'Copy' }));
  return { tree, copyId: changes[0].entityId };
}

test('copies the whole list, reopened', () => {
  const { tree, copyId } = duplicateTrip();

  expect(getSubtreeItems(tree, copyId)).toMatchObject([
    { level: 0, title: 'Copy', color: 'amber' },
    { level: 1, title: 'Pack' },
    { level: 2, title: 'Socks', done: false },
  ]);
});

test('makes a private copy of a shared list', () => {
  const { tree, copyId } = duplicateTrip();

  expect(tree.getList(copyId).shared).toBe(false);
});

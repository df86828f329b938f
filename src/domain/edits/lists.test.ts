import { applyEdit, EDIT_TIME } from '@test/edits';
import { buildTree } from '@test/factories';

import { createLists, updateList } from './lists';

test('keeps the order of lists that are created in the same millisecond', () => {
  const tree = buildTree({ Home: {} });

  applyEdit(tree, (context) =>
    createLists(
      context,
      ['A', 'B', 'C', 'D'].map((title) => ({ title })),
    ),
  );

  expect(tree.getListIds().map((id) => tree.getList(id).title)).toEqual(['Home', 'A', 'B', 'C', 'D']);
});

test('the payload has only the list fields that changed', () => {
  const edit = (context) => updateList(context, { listId: 'Home', title: 'Home', color: 'rose' });

  const { changes } = applyEdit(buildTree({ Home: {} }), edit);

  expect(changes[0].payload).toEqual({ color: 'rose', updatedAt: EDIT_TIME });
});

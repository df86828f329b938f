import { searchTree } from '@/domain/search';
import { buildNumberedTasks, buildTask, buildTree } from '@test/factories';

const findIds = (tree, query) => searchTree(tree, query).results.map((result) => result.node.id);

/** Returns a tree of several chunks, each with its joined text already computed. */
function buildSearchedTree() {
  const tree = buildTree({ Home: { Paint: {}, ...buildNumberedTasks(100) } });
  searchTree(tree, 'no match');
  return tree;
}

test('finds a task that was added after the last search', () => {
  const tree = buildSearchedTree();

  tree.applyRows({ lists: [], tasks: [buildTask({ id: 'Sand', listId: 'Home', title: 'Sand' })] });

  expect(findIds(tree, 'sand')).toEqual(['Sand']);
});

test('finds a renamed task by its new title', () => {
  const tree = buildSearchedTree();

  tree.applyRows({ lists: [], tasks: [{ ...tree.getTask('Paint'), title: 'Varnish' }] });

  expect(findIds(tree, 'varnish')).toEqual(['Paint']);
});

test('finds a task once after it was removed and added again', () => {
  const tree = buildSearchedTree();
  const task = tree.getTask('Paint');

  tree.applyRows({ lists: [], tasks: [], removedIds: ['Paint'] });
  tree.applyRows({ lists: [], tasks: [task] });

  expect(findIds(tree, 'paint')).toEqual(['Paint']);
});

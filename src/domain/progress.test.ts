import { buildTree } from '@test/factories';

import { getProgressPercent } from './progress';

const DONE = { $: { done: true } };

test('shows 29 of 100 done children as 29%', () => {
  const children = Array.from({ length: 100 }, (_, index) => [`Task ${index}`, index < 29 ? DONE : {}]);
  const tree = buildTree({ Home: Object.fromEntries(children) });

  expect(getProgressPercent(tree.getNode('Home'))).toBe(29);
});

test('shows an empty list as 0%', () => {
  expect(getProgressPercent(buildTree({ Home: {} }).getNode('Home'))).toBe(0);
});

test('shows 100% when every leaf is done', () => {
  const tree = buildTree({ Home: { Paint: { Sand: DONE, Prime: DONE, Coat: DONE } } });

  expect(getProgressPercent(tree.getNode('Home'))).toBe(100);
});

test('stays at 99% while a leaf is open, however small its share', () => {
  let subtree = {};
  for (let level = 0; level < 80; level++) subtree = { [`Done ${level}`]: DONE, [`Open ${level}`]: subtree };

  expect(getProgressPercent(buildTree({ Home: subtree }).getNode('Home'))).toBe(99);
});

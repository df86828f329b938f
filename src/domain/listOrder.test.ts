import { sortListIds } from './listOrder';

test('puts lists that the order does not name last', () => {
  expect(sortListIds(['a', 'b', 'c', 'd'], ['c', 'a'])).toEqual(['c', 'a', 'b', 'd']);
});

test('ignores unknown and repeated ids in the order', () => {
  expect(sortListIds(['a', 'b'], ['b', 'removed', 'b'])).toEqual(['b', 'a']);
});

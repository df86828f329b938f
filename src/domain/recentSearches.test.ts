import { addRecentSearch } from './recentSearches';

test('a repeated search moves to the front', () => {
  expect(addRecentSearch(['paint', 'Café'], 'cafe')).toEqual(['cafe', 'paint']);
});

test('a blank query is not recorded', () => {
  expect(addRecentSearch(['paint'], '  ')).toEqual(['paint']);
});

test('the ninth search drops the oldest', () => {
  expect(addRecentSearch([...'bcdefghi'], 'a')).toEqual([...'abcdefgh']);
});

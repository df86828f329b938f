import { normalizeSearchText } from './search';

const MAX_RECENT_SEARCH_COUNT = 8;

/** Returns `recentSearches` with `query` first, and without any earlier search that is equivalent to it. */
export function addRecentSearch(recentSearches: string[], query: string): string[] {
  const trimmedQuery = query.trim();
  if (trimmedQuery === '') return recentSearches;
  const otherSearches = recentSearches.filter(
    (search) => normalizeSearchText(search) !== normalizeSearchText(trimmedQuery),
  );
  return [trimmedQuery, ...otherSearches].slice(0, MAX_RECENT_SEARCH_COUNT);
}

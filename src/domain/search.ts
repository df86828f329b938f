import { normalizeSearchText } from './normalizeSearchText';
import { compareSortKeys } from './tree/rank';
import type { TaskTree, TreeNode } from './tree/types';

export const MAX_SEARCH_RESULTS = 200;

export interface SearchResult {
  node: TreeNode;
  depth: number;
  matchedField: 'title' | 'notes';
}

export interface SearchOutcome {
  results: SearchResult[];
  /** True if there are more matches than `results` holds. */
  isCapped: boolean;
}

/** UTF-16 offsets; `end` is exclusive. */
export interface MatchRange {
  start: number;
  end: number;
}

// A character with the marks that combine with it, including Hangul jamo and half-width voicing marks.
const CHARACTER_CLUSTERS = /[^][\p{M}\u1160-\u11FF\uFF9E\uFF9F]*/gu;

/** Keeps siblings together and in their display order. */
function compareWithinLevel(first: TreeNode, second: TreeNode): number {
  if (first.kind === 'list' || second.kind === 'list') return 0;
  if (first.parentNodeId !== second.parentNodeId) return first.parentNodeId < second.parentNodeId ? -1 : 1;
  return compareSortKeys(first.task, second.task);
}

function comparePositions(first: SearchResult, second: SearchResult): number {
  return first.depth - second.depth || compareWithinLevel(first.node, second.node);
}

/** Finds undeleted lists and tasks: title matches before notes matches, and open before done. */
export function searchTree(tree: TaskTree, query: string): SearchOutcome {
  const term = normalizeSearchText(query).trim();
  if (term === '') return { results: [], isCapped: false };

  const groups: Record<SearchResult['matchedField'], Record<'open' | 'done', SearchResult[]>> = {
    title: { open: [], done: [] },
    notes: { open: [], done: [] },
  };
  tree.visitMatches(term, (row, matchedField) => {
    const group = groups[matchedField]['done' in row && row.done ? 'done' : 'open'];
    const node = group.length <= MAX_SEARCH_RESULTS && !tree.isDeleted(row.id) && tree.getNode(row.id);
    if (node) group.push({ node, depth: tree.getDepth(row.id), matchedField });
    return groups.title.open.length <= MAX_SEARCH_RESULTS;
  });

  const rankedGroups = [groups.title.open, groups.title.done, groups.notes.open, groups.notes.done];
  const results = rankedGroups.flatMap((group) => group.sort(comparePositions));
  return { results: results.slice(0, MAX_SEARCH_RESULTS), isCapped: results.length > MAX_SEARCH_RESULTS };
}

/** Returns the ranges of the original `text` that match `query`, in order and without overlap. */
export function findMatchRanges(text: string, query: string): MatchRange[] {
  const term = normalizeSearchText(query).trim();
  if (term === '') return [];

  let normalizedText = '';
  // For each code unit of normalizedText, the range of `text` that it comes from.
  const sourceRanges: MatchRange[] = [];
  for (const { 0: cluster, index: start } of text.matchAll(CHARACTER_CLUSTERS)) {
    normalizedText += normalizeSearchText(cluster);
    while (sourceRanges.length < normalizedText.length)
      sourceRanges.push({ start, end: start + cluster.length });
  }

  const ranges: MatchRange[] = [];
  let index = normalizedText.indexOf(term);
  while (index !== -1) {
    const start = Math.max(sourceRanges[index]?.start ?? 0, ranges.at(-1)?.end ?? 0);
    const end = sourceRanges[index + term.length - 1]?.end ?? 0;
    if (start < end) ranges.push({ start, end });
    index = normalizedText.indexOf(term, index + term.length);
  }
  return ranges;
}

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

const NON_ASCII_CHARACTER = /[^\0-\x7F]/;
// The Russian й is a letter of its own, although it decomposes into и and an accent.
const DECOMPOSED_SHORT_I = /и\u0306/g;
// Accents; Arabic tatweel, vowel marks and hamza; the Devanagari nukta; invisible formatting characters.
const IGNORED_CHARACTERS = /[\u0300-\u036F\u0640\u064B-\u065F\u0670\u093C\u00AD\u200B-\u200F\uFE0E\uFE0F]/g;
// A character with the marks that combine with it, including Hangul jamo and half-width voicing marks.
const CHARACTER_CLUSTERS = /[^][\p{M}\u1160-\u11FF\uFF9E\uFF9F]*/gu;

function mapCharacterRange(first: string, firstTarget: string, count: number): [string, string][] {
  return Array.from({ length: count }, (_, offset) => [
    String.fromCharCode(first.charCodeAt(0) + offset),
    String.fromCharCode(firstTarget.charCodeAt(0) + offset),
  ]);
}

/** Characters that speakers treat as equal, but that Unicode decomposition keeps apart. */
const EQUIVALENTS = new Map<string, string>([
  ...Object.entries({ ı: 'i', ß: 'ss', æ: 'ae', œ: 'oe', ø: 'o', ł: 'l', đ: 'd', ς: 'σ' }),
  ['\u0671', '\u0627'], // Alef wasla and alef
  ['\u0649', '\u064A'], // Alef maksura and yeh
  ['\u0629', '\u0647'], // Teh marbuta and heh
  ['\u0901', '\u0902'], // Candrabindu and anusvara
  ...Array.from('‘’‚‛‹›ʼ', (quote): [string, string] => [quote, "'"]),
  ...Array.from('“”„‟«»「」『』', (quote): [string, string] => [quote, '"']),
  ...Array.from('‐–—', (dash): [string, string] => [dash, '-']),
  ...mapCharacterRange('\u0660', '0', 10), // Arabic-Indic digits
  ...mapCharacterRange('\u0966', '0', 10), // Devanagari digits
  ...mapCharacterRange('ァ', 'ぁ', 86), // Katakana and hiragana
]);
const CHARACTERS_WITH_EQUIVALENT = new RegExp(`[${[...EQUIVALENTS.keys()].join('')}]`, 'g');

/** Removes the differences that search ignores: case, accents, ligatures, width and the style of quotes. */
export function normalizeSearchText(text: string): string {
  if (!NON_ASCII_CHARACTER.test(text)) return text.toLowerCase();
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(DECOMPOSED_SHORT_I, 'й')
    .replace(IGNORED_CHARACTERS, '')
    .replace(CHARACTERS_WITH_EQUIVALENT, (character) => EQUIVALENTS.get(character) ?? character)
    .normalize('NFC');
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

  const comparePositions = (first: SearchResult, second: SearchResult): number =>
    first.depth - second.depth || tree.compareWithinLevel(first.node.id, second.node.id);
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

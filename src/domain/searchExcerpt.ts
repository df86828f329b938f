import { findMatchRanges } from './search';

const CODE_POINTS_BEFORE_MATCH = 24;
const CODE_POINTS_FROM_MATCH = 160;

/** Returns one line of `notes` that starts shortly before the first match of `query`. */
export function getSearchExcerpt(notes: string, query: string): string {
  const matchStart = findMatchRanges(notes, query)[0]?.start ?? 0;
  const textBefore = Array.from(notes.slice(0, matchStart)).slice(-CODE_POINTS_BEFORE_MATCH).join('');
  const textFromMatch = Array.from(notes.slice(matchStart)).slice(0, CODE_POINTS_FROM_MATCH).join('');
  const ellipsis = textBefore.length < matchStart ? '…' : '';
  return `${ellipsis}${textBefore}${textFromMatch}`.replace(/\s+/g, ' ');
}

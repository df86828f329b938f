/** Lengths are in code points, as on the server. */
export const MAX_TITLE_LENGTH = 500;
export const MAX_NOTES_LENGTH = 5000;

export type TitleError = 'title_blank' | 'title_too_long';
export type NotesError = 'notes_too_long';

// Captures a valid surrogate pair, or matches a lone surrogate or a control character other than tab and line breaks.
const PAIR_OR_INVALID_CHARACTER =
  /([\uD800-\uDBFF][\uDC00-\uDFFF])|[\0-\x08\x0E-\x1F\x7F-\x9F\uD800-\uDFFF]/g;
const LINE_BREAKS_AND_TABS = /[\t-\r\u2028\u2029]+/g;
const VISIBLE_CHARACTER = /[^\s\u00AD\u200B-\u200F\u2060]/;

function countCodePoints(text: string): number {
  return Array.from(text).length;
}

function removeInvalidCharacters(text: string): string {
  return text.replace(PAIR_OR_INVALID_CHARACTER, '$1');
}

function exceedsLength(text: string, maxLength: number): boolean {
  return text.length > maxLength && countCodePoints(text) > maxLength;
}

/** Returns `text` as one trimmed line without invalid characters. */
export function sanitizeTitle(text: string): string {
  return removeInvalidCharacters(text).replace(LINE_BREAKS_AND_TABS, ' ').trim();
}

/** Returns `text` trimmed and without invalid characters, or null if nothing is left. */
export function sanitizeNotes(text: string | null): string | null {
  return removeInvalidCharacters(text ?? '').trim() || null;
}

/** Validates `text` as it would be stored, that is, after `sanitizeTitle`. */
export function validateTitle(text: string): TitleError | null {
  const title = sanitizeTitle(text);
  if (!VISIBLE_CHARACTER.test(title)) return 'title_blank';
  return exceedsLength(title, MAX_TITLE_LENGTH) ? 'title_too_long' : null;
}

/** Validates `text` as it would be stored, that is, after `sanitizeNotes`. */
export function validateNotes(text: string | null): NotesError | null {
  return exceedsLength(sanitizeNotes(text) ?? '', MAX_NOTES_LENGTH) ? 'notes_too_long' : null;
}

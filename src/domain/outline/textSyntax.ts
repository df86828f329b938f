// The syntax that the reader and the writers of Markdown and indented text share.

const INDENT_WIDTH = 4;
export const DEADLINE_MARKER = '📅';

/** Captures the date of `due:2027-12-01` in group 1, or of `📅 2027-12-01 09:30` in group 2. */
export const DEADLINE_TAG = /(?:^|\s)(?:due:(\S+)|📅 ?(\d{4}-\d\d-\d\d(?: \d\d:\d\d)?))/i;

// Deeper items state their level in a comment. Indenting them would make the size quadratic in the depth.
const MAX_INDENTED_LEVEL = 16;
const LEVEL_COMMENT = / <!-- level (\d{1,9}) -->$/;

// Markdown's inline syntax, and the character that would complete a DEADLINE_TAG.
const SPECIAL_CHARACTER = /[\\`*_[\]<>#~]|&(?=[#\w])|(?<=due):|(?<=📅 ?\d{4})-/gi;
const ESCAPED_PUNCTUATION = /\\([!-/:-@[-`{-~])/g;
const BOLD_TEXT = /(?<!\w)\*\*([^*\s][^*]*)\*\*/g;
const LINK = /\[([^[\]\\]+)\]\((https?:[^\s()]+)\)/g;

/** Reduces bold text and links to their text. A link keeps its address, in parentheses. Escaped syntax stays. */
export function removeInlineMarkdown(text: string): string {
  return text
    .replace(BOLD_TEXT, '$1')
    .replace(LINK, (_match, label: string, url: string) => (label === url ? url : `${label} (${url})`));
}

export function escapeMarkdown(text: string): string {
  return text.replace(SPECIAL_CHARACTER, '\\$&');
}

export function unescapeMarkdown(text: string): string {
  return text.replace(ESCAPED_PUNCTUATION, '$1');
}

export function formatIndent(level: number): string {
  return ' '.repeat(INDENT_WIDTH * Math.min(level, MAX_INDENTED_LEVEL));
}

export function formatLevelComment(level: number): string {
  return level > MAX_INDENTED_LEVEL ? ` <!-- level ${level} -->` : '';
}

/** Splits `line` into its indentation, in columns, and its trimmed content. */
export function splitIndent(line: string): { indentWidth: number; content: string } {
  const content = line.trim();
  const comment = LEVEL_COMMENT.exec(content);
  if (comment)
    return { indentWidth: INDENT_WIDTH * Number(comment[1]), content: content.slice(0, comment.index) };

  let indentWidth = 0;
  for (const character of line.slice(0, line.length - line.trimStart().length)) {
    indentWidth += character === '\t' ? INDENT_WIDTH - (indentWidth % INDENT_WIDTH) : 1;
  }
  return { indentWidth, content };
}

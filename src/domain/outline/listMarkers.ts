// U+F0A7, U+F0B7 and "o" before a tab are the bullets of text copied from Word.
export const BULLET = /^(?:[-*+–—]|\d{1,9}[.)])(?:\s+|$)|^[•◦▪‣⁃●○■·・\uF0A7\uF0B7]\s*|^o\t|^-(?=\p{L})/u;
export const CHECKBOX = /^\[[\sx+\-/✓]?\](?:\s+|$)|^[☐□☑☒✅✓✔]\uFE0F?\s*/i;

// "a." or "IV)". It stays in the title, because it can also be a person's initial.
const LETTER_MARKER = /^(?:[a-z]|[ivx]{2,5})[.)]\s/i;
// Captures "2.1", then the punctuation after it.
const SECTION_NUMBER = /^(\d{1,9}(?:\.\d{1,3}){0,8})([.)]?)\s+/;
// "Clothes:" or "**Clothes**"
const LIST_LABEL = /[:：]$|^\*\*[^*]+\*\*$/;
// Less than one column, so that indentation outranks the nesting that a marker implies.
const IMPLIED_INDENT_WIDTH = 0.1;

interface ListLine {
  /** The line without its bullet. */
  text: string;
  level: number;
  hasBullet: boolean;
  /** True if the line starts with a bullet, a checkbox, a letter marker or a subsection number. */
  hasMarker: boolean;
}

function incrementSectionNumber(sectionNumber: string): string {
  return sectionNumber.replace(/\d+$/, (lastPart) => String(Number(lastPart) + 1));
}

/**
 * Returns a parser for the lines of one text, in order. Without indentation, it nests "2.1" under "2" and a list
 * under its label. A dotted number that continues no sequence is text, as in "1.5 kg" or the date "20.07.".
 */
export function createListLineParser(): (content: string, indentWidth: number) => ListLine {
  const levelsByExpectedNumber = new Map<string, number>();
  let labelIndentWidth: number | null = null;

  return (content, indentWidth) => {
    const [numberPrefix = '', sectionNumber = '', punctuation] = SECTION_NUMBER.exec(content) ?? [];
    const subsectionLevel = levelsByExpectedNumber.get(sectionNumber);
    const isSubsection = subsectionLevel !== undefined;
    const bullet = isSubsection && punctuation ? numberPrefix : (BULLET.exec(content)?.[0] ?? '');
    const hasMarker = bullet !== '' || isSubsection || CHECKBOX.test(content) || LETTER_MARKER.test(content);

    let level = indentWidth;
    if (isSubsection) level = Math.max(indentWidth, subsectionLevel);
    else if (hasMarker && indentWidth === labelIndentWidth) level += IMPLIED_INDENT_WIDTH;

    if (sectionNumber) levelsByExpectedNumber.set(`${sectionNumber}.1`, level + IMPLIED_INDENT_WIDTH);
    if (isSubsection) levelsByExpectedNumber.set(incrementSectionNumber(sectionNumber), subsectionLevel);
    if (!hasMarker && indentWidth <= (labelIndentWidth ?? Infinity)) {
      labelIndentWidth = LIST_LABEL.test(content) ? indentWidth : null;
    }
    return { text: content.slice(bullet.length), level, hasBullet: bullet !== '', hasMarker };
  };
}

import { BULLET, CHECKBOX, createListLineParser } from './listMarkers';
import type { OutlineBuilder } from './outlineBuilder';
import { DEADLINE_TAG, removeInlineMarkdown, splitIndent, unescapeMarkdown } from './textSyntax';

const HEADING = /^(#{1,6})\s+/;
const CLOSING_HASHES = / #{1,6}$/;
const HEADING_UNDERLINE = /^(?:={3,}|-{3,})$/;
const HORIZONTAL_RULE = /^[-*_=][-*_= ]+[-*_=]$/;
const CHECK_MARK = /[x+☑☒✅✓✔]/i;
const QUOTE = /^\s*>(?: |$)/;
const CODE_FENCE = /^(?:```+(?=[^`]*$)|~~~+)/;
const FRONT_MATTER_FIELD = /^[\w-]+:/;
// Messaging apps put word joiners around bullets, and direction marks before lines.
const INVISIBLE_CHARACTERS = /\u2060|^[\u200B\u200E\u200F]+/gm;

// Subtracted from the rank of a heading (1 to 6), so its level is negative and every other line nests under it.
const HEADING_LEVEL_OFFSET = 7;

interface ItemLine {
  /** The line after its bullet or heading marker. */
  text: string;
  level: number;
  /** False for plain text, in which a backslash is not an escape character. */
  isMarkdown: boolean;
  isList?: boolean;
}

/** Returns the number of lines that YAML front matter takes at the start of `lines`. */
function countFrontMatterLines(lines: string[]): number {
  if (lines[0]?.trim() !== '---' || !FRONT_MATTER_FIELD.test(lines[1] ?? '')) return 0;
  return lines.findIndex((line, index) => index > 0 && line.trim() === '---') + 1;
}

function addItemLine(builder: OutlineBuilder, { text, isMarkdown, ...fields }: ItemLine): void {
  const checkbox = CHECKBOX.exec(text)?.[0] ?? '';
  const content = text.slice(checkbox.length);
  const tag = DEADLINE_TAG.exec(content);
  const title = removeInlineMarkdown(content.replace(DEADLINE_TAG, ''));
  builder.addItem({
    title: isMarkdown ? unescapeMarkdown(title) : title,
    done: CHECK_MARK.test(checkbox),
    ...fields,
  });
  if (tag) builder.addDate(tag[1] ?? tag[2] ?? '', tag[0].trim());
}

function createHeadingLine(text: string, rank: number): ItemLine {
  return { text, level: rank - HEADING_LEVEL_OFFSET, isMarkdown: true, isList: rank === 1 };
}

/** Parses `content` as a heading with `#` markers, or as one that starts a paragraph and is underlined. */
function parseHeading(content: string, previousLine = '', nextLine = ''): ItemLine | null {
  const marker = HEADING.exec(content)?.[1];
  if (marker)
    return createHeadingLine(content.replace(HEADING, '').replace(CLOSING_HASHES, ''), marker.length);

  const underline = nextLine.trim();
  if (!HEADING_UNDERLINE.test(underline) || previousLine.trim() !== '' || BULLET.test(content)) return null;
  return createHeadingLine(content, underline.startsWith('=') ? 1 : 2);
}

/** Adds the code block that opens at `startIndex` to the notes, and returns the index of its closing `fence`. */
function readCodeBlock(builder: OutlineBuilder, lines: string[], startIndex: number, fence: string): number {
  let endIndex = startIndex + 1;
  while (endIndex < lines.length && !lines[endIndex]?.trimStart().startsWith(fence)) endIndex++;
  builder.appendNote(lines.slice(startIndex + 1, endIndex).join('\n'));
  return endIndex;
}

/** Reads Markdown or indented text. */
export function readText(text: string, builder: OutlineBuilder): void {
  const lines = text.replace(INVISIBLE_CHARACTERS, '').split('\n');
  const parseListLine = createListLineParser();
  const startIndex = countFrontMatterLines(lines);
  if (startIndex > 0) builder.addWarning('front_matter_skipped');
  // The indentation of the last item if it has a bullet. A line without a marker below it is its note.
  let bulletIndentWidth = Infinity;

  function readListLine(content: string, indentWidth: number): void {
    const { text: itemText, level, hasBullet, hasMarker } = parseListLine(content, indentWidth);
    if (!hasMarker && indentWidth > bulletIndentWidth) return builder.appendNote(content);
    addItemLine(builder, { text: itemText, level, isMarkdown: hasBullet });
    bulletIndentWidth = hasBullet ? indentWidth : Infinity;
  }

  for (let index = startIndex; index < lines.length; index++) {
    const line = lines[index] ?? '';
    const { indentWidth, content } = splitIndent(line);
    if (content === '' || HORIZONTAL_RULE.test(content)) continue;

    const fence = CODE_FENCE.exec(content)?.[0];
    const heading = indentWidth === 0 && parseHeading(content, lines[index - 1], lines[index + 1]);
    if (fence) {
      index = readCodeBlock(builder, lines, index, fence);
    } else if (QUOTE.test(line)) {
      builder.appendNote(unescapeMarkdown(line.replace(QUOTE, '')));
    } else if (heading) {
      addItemLine(builder, heading);
      bulletIndentWidth = Infinity;
    } else {
      readListLine(content, indentWidth);
    }
  }
}

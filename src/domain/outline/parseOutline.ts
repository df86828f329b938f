import { exceedsImportSize } from './limits';
import { createOutlineBuilder, type OutlineBuilder } from './outlineBuilder';
import { OutlineError } from './OutlineError';
import { readOpml } from './readOpml';
import { readText } from './readText';
import { readTodoistCsv } from './readTodoistCsv';
import type { Outline } from './types';

const OPML_ELEMENT = /<opml[\s>]/i;
const TODOIST_HEADER = /^\s*"?type"?[,;\t]"?content\b/i;
const CSV_FILE_NAME = /\.[ct]sv$/i;
const STRUCTURED_FILE_NAME = /\.(?:opml|xml|html?|json|rtf|pdf|ics)$/i;

/** Returns the content of `text` if it is one code block, as when an outline is copied from a chat. */
function removeEnclosingFence(text: string): string {
  const [before, content, after, ...rest] = text.split(/^```\w*$/m);
  const isOneBlock = before?.trim() === '' && after?.trim() === '' && rest.length === 0;
  return isOneBlock ? (content ?? '') : text;
}

function readItems(text: string, fileName: string, builder: OutlineBuilder): void {
  if (text.trim() === '') return;
  if (text.trimStart().startsWith('<') && OPML_ELEMENT.test(text)) return readOpml(text, builder);
  if (CSV_FILE_NAME.test(fileName) || TODOIST_HEADER.test(text)) return readTodoistCsv(text, builder);
  if (STRUCTURED_FILE_NAME.test(fileName)) throw new OutlineError('unsupported_format');
  readText(text, builder);
}

/**
 * Parses Markdown, indented text, OPML or Todoist CSV into nodes that are valid as task drafts. `fileName` is
 * empty for pasted text. Throws an OutlineError for an input that is unreadable or past a limit.
 */
export function parseOutline(text: string, fileName: string): Outline {
  if (exceedsImportSize(text)) throw new OutlineError('too_large');
  if (fileName !== '' && text.includes('\0')) throw new OutlineError('invalid_encoding');

  const normalizedText = text.replace(/^\uFEFF/, '').replace(/\r\n?/g, '\n');
  const builder = createOutlineBuilder();
  readItems(removeEnclosingFence(normalizedText), fileName, builder);
  return builder.buildOutline();
}

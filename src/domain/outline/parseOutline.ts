import { exceedsImportSize } from './limits';
import { createOutlineBuilder, type OutlineBuilder } from './outlineBuilder';
import { OutlineError } from './OutlineError';
import { readOpml } from './readOpml';
import { readText } from './readText';
import { findTodoistHeader, readTodoistCsv } from './readTodoistCsv';
import type { Outline } from './types';

const OPML_ELEMENT = /<opml[\s>]/i;
const CSV_FILE_NAME = /\.[ct]sv$/i;
const STRUCTURED_FILE_NAME = /\.(?:opml|xml|html?|json|rtf|pdf|ics)$/i;

/** Selects the format by content. `fileName` only keeps a file of another format from being read as lines. */
function readItems(text: string, fileName: string, builder: OutlineBuilder): void {
  if (text.trim() === '') return;
  if (text.trimStart().startsWith('<') && OPML_ELEMENT.test(text)) return readOpml(text, builder);

  const csvHeader = /\.md$/i.test(fileName) ? null : findTodoistHeader(text);
  if (csvHeader) return readTodoistCsv(text, csvHeader, builder);

  if (CSV_FILE_NAME.test(fileName)) throw new OutlineError('csv_header_missing');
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

  const builder = createOutlineBuilder();
  readItems(text.replace(/^\uFEFF/, '').replace(/\r\n?/g, '\n'), fileName, builder);
  return builder.buildOutline();
}

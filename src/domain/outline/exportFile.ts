import type { TaskTree } from '@/domain/tree/types';

import { formatOpml } from './formatOpml';
import { formatMarkdown } from './formatText';
import { getSubtreeItems } from './items';
import { exceedsImportSize, MAX_IMPORT_TASK_COUNT } from './limits';

// At 4 bytes per code point, this keeps a name within the 255 bytes that file systems allow.
const MAX_BASE_NAME_LENGTH = 60;
const DEFAULT_BASE_NAME = 'Stepwell';

const FORMATS = {
  opml: { extension: 'opml', mimeType: 'text/x-opml', formatItems: formatOpml },
  markdown: { extension: 'md', mimeType: 'text/markdown', formatItems: formatMarkdown },
};

export type ExportFormat = keyof typeof FORMATS;

export interface TextFile {
  name: string;
  mimeType: string;
  text: string;
}

interface ExportRequest {
  listIds: readonly string[];
  title: string;
  format: ExportFormat;
}

function createBaseName(title: string): string {
  const words = title.replace(/[^\p{L}\p{M}\p{N}_-]+/gu, ' ').trim();
  return Array.from(words).slice(0, MAX_BASE_NAME_LENGTH).join('').trimEnd() || DEFAULT_BASE_NAME;
}

/** `isImportable` is false if the file is past a limit of the import. */
export function createExportFile(
  tree: TaskTree,
  { listIds, title, format }: ExportRequest,
): { file: TextFile; isImportable: boolean } {
  const { extension, mimeType, formatItems } = FORMATS[format];
  const items = listIds.flatMap((listId) => getSubtreeItems(tree, listId));
  const text = formatItems(items, title);
  return {
    file: { name: `${createBaseName(title)}.${extension}`, mimeType, text },
    isImportable: items.length <= MAX_IMPORT_TASK_COUNT && !exceedsImportSize(text),
  };
}

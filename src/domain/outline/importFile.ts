import { sanitizeTitle, validateTitle } from '@/domain/text';

import { OutlineError } from './OutlineError';
import { parseOutline } from './parseOutline';
import type { Outline, OutlineNode } from './types';

function decodeText(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new OutlineError('invalid_encoding');
  }
}

/** A list has no notes, deadline or done state, so a node with one of them stays a task. */
function canBecomeList({ isList = false, notes, deadline, done }: OutlineNode): boolean {
  return isList && !notes && !deadline && !done;
}

/**
 * Parses a file into an outline whose roots are lists: the file's own lists, or else one list that is named
 * after the file. `defaultTitle` replaces a file name that is not a valid title.
 */
export function parseListsFile(bytes: Uint8Array, fileName: string, defaultTitle: string): Outline {
  const { nodes, warnings } = parseOutline(decodeText(bytes), fileName);
  if (nodes.every(canBecomeList)) return { nodes, warnings };

  const baseName = fileName.replace(/\.\w{1,9}$/, '');
  const title = validateTitle(baseName) === null ? sanitizeTitle(baseName) : defaultTitle;
  return { nodes: [{ title, done: false, isList: true, children: nodes }], warnings };
}

import { splitIntoChunks } from '@/domain/arrays';
import {
  MAX_NOTES_LENGTH,
  MAX_TITLE_LENGTH,
  sanitizeNotes,
  sanitizeTitle,
  validateNotes,
  validateTitle,
} from '@/domain/text';

import type { OutlineItem, OutlineWarningCode } from './types';

const PLACEHOLDER_TITLE = '…';

type AddWarning = (code: OutlineWarningCode) => void;

/** Splits `title` at the limit, or at the last space before it if that is in the second half. */
function splitTitle(title: string): [head: string, overflow: string] {
  const head = Array.from(title.slice(0, 2 * MAX_TITLE_LENGTH))
    .slice(0, MAX_TITLE_LENGTH)
    .join('');
  const spaceIndex = head.lastIndexOf(' ');
  const splitIndex = spaceIndex > head.length / 2 ? spaceIndex : head.length;
  return [title.slice(0, splitIndex).trimEnd(), title.slice(splitIndex)];
}

function fitTitle(item: OutlineItem, addWarning: AddWarning): OutlineItem {
  let title = sanitizeTitle(item.title);
  let notes = item.notes ?? '';
  if (validateTitle(title) === 'title_too_long') {
    const [head, overflow] = splitTitle(title);
    title = head;
    notes = `${overflow}\n\n${notes}`;
    addWarning('title_too_long');
  }
  if (validateTitle(title) === 'title_blank') {
    title = PLACEHOLDER_TITLE;
    addWarning('title_missing');
  }
  return { ...item, title, notes: sanitizeNotes(notes) ?? undefined };
}

function fitNotes(item: OutlineItem, addWarning: AddWarning): OutlineItem[] {
  if (!item.notes || validateNotes(item.notes) === null) return [item];
  addWarning('notes_too_long');
  // No later item has a higher level than Infinity, so a continuation never becomes a parent.
  const continuation = { title: PLACEHOLDER_TITLE, done: item.done, level: Infinity };
  return splitIntoChunks(Array.from(item.notes), MAX_NOTES_LENGTH).map((codePoints, index) => ({
    ...(index === 0 ? item : continuation),
    notes: codePoints.join(''),
  }));
}

function isEmptyItem(item: OutlineItem, nextItem: OutlineItem | undefined): boolean {
  const hasChildren = nextItem !== undefined && nextItem.level > item.level;
  return !hasChildren && !item.notes && !item.deadline && validateTitle(item.title) === 'title_blank';
}

/**
 * Makes each title and note valid without losing text: the overflow of a title goes into the notes, and the
 * overflow of the notes into subtasks. Items without any content are removed.
 */
export function fitTextLimits(items: readonly OutlineItem[], addWarning: AddWarning): OutlineItem[] {
  return items
    .filter((item, index) => !isEmptyItem(item, items[index + 1]))
    .flatMap((item) => fitNotes(fitTitle(item, addWarning), addWarning));
}

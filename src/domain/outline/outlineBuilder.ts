import { parseDeadlineText } from './deadlineText';
import { fitTextLimits } from './fitTextLimits';
import { nestItems } from './items';
import { MAX_IMPORT_TASK_COUNT } from './limits';
import { OutlineError } from './OutlineError';
import type { Outline, OutlineItem, OutlineWarningCode } from './types';

/** Collects what a format's reader finds, and applies the rules that all formats share. */
export interface OutlineBuilder {
  addItem(item: OutlineItem): void;
  /** Adds a line to the notes of the last item. Before the first item, `text` becomes an item. */
  appendNote(text: string): void;
  /** Sets the deadline of the last item. An unreadable or second date goes into the notes as `sourceText`. */
  addDate(dateText: string, sourceText: string): void;
  addWarning(code: OutlineWarningCode): void;
  buildOutline(): Outline;
}

function assertTaskCount(taskCount: number): void {
  if (taskCount > MAX_IMPORT_TASK_COUNT) throw new OutlineError('too_many_tasks');
}

export function createOutlineBuilder(): OutlineBuilder {
  const items: OutlineItem[] = [];
  const warningCounts = new Map<OutlineWarningCode, number>();

  function addItem(item: OutlineItem): void {
    items.push(item);
    assertTaskCount(items.length);
  }

  function appendNote(text: string): void {
    const item = items.at(-1);
    if (item) item.notes = item.notes ? `${item.notes}\n${text}` : text;
    else addItem({ title: text, done: false, level: Infinity });
  }

  function addDate(dateText: string, sourceText: string): void {
    const item = items.at(-1);
    const deadline = parseDeadlineText(dateText);
    if (item && deadline && !item.deadline) {
      Object.assign(item, deadline);
    } else {
      appendNote(sourceText);
      addWarning(deadline ? 'details_in_notes' : 'date_unreadable');
    }
  }

  function addWarning(code: OutlineWarningCode): void {
    warningCounts.set(code, (warningCounts.get(code) ?? 0) + 1);
  }

  function buildOutline(): Outline {
    const validItems = fitTextLimits(items, addWarning);
    assertTaskCount(validItems.length);
    return {
      nodes: nestItems(validItems),
      warnings: Array.from(warningCounts, ([code, count]) => ({ code, count })),
    };
  }

  return { addItem, appendNote, addDate, addWarning, buildOutline };
}

import { reuseIfEqual } from '@/domain/arrays';

import type { Entry, TaskEntry } from './entry';
import { compareSortKeys } from './rank';

/** Removes the children whose parent is no longer `entry`, and sorts the rest. */
function refreshChildren(entry: Entry): void {
  entry.children = entry.children
    .filter((child) => child.parent === entry)
    .sort((first, second) => compareSortKeys(first.row, second.row));
  const childIds = entry.children.filter((child) => !child.row.deleted).map((child) => child.row.id);
  entry.childIds = reuseIfEqual(entry.childIds, childIds);
  entry.hasStaleChildren = false;
}

/** Computes the totals and next tasks. It runs for each ancestor of an edit, so it creates no objects. */
function rollUpChildren(entry: Entry): void {
  const { children, childIds, totals } = entry;
  const openTask = entry.kind === 'task' && !entry.row.done ? entry : null;
  let nextAllDayTask = entry.isAllDay ? openTask : null;
  let nextTimedTask = entry.isAllDay ? null : openTask;
  let progressSum = 0;
  let doneChildCount = 0;
  let descendantCount = childIds.length;
  let openDescendantCount = 0;
  let leafCount = 0;
  let doneLeafCount = 0;

  for (let index = 0; index < children.length; index++) {
    const child = children[index] as TaskEntry;
    const { row, totals: childTotals, nextAllDayTask: allDayTask, nextTimedTask: timedTask } = child;
    if (row.deleted) continue;
    if (allDayTask && (!nextAllDayTask || allDayTask.rank < nextAllDayTask.rank)) nextAllDayTask = allDayTask;
    if (timedTask && (!nextTimedTask || timedTask.rank < nextTimedTask.rank)) nextTimedTask = timedTask;
    progressSum += childTotals.progress;
    if (row.done || childTotals.doneLeafCount === childTotals.leafCount) doneChildCount += 1;
    descendantCount += childTotals.descendantCount;
    openDescendantCount += childTotals.openDescendantCount + (row.done ? 0 : 1);
    leafCount += childTotals.leafCount;
    doneLeafCount += childTotals.doneLeafCount;
  }
  if (childIds.length === 0 && entry.kind === 'task') {
    leafCount = 1;
    doneLeafCount = entry.row.done ? 1 : 0;
  }

  entry.nextAllDayTask = nextAllDayTask;
  entry.nextTimedTask = nextTimedTask;
  totals.progress = childIds.length === 0 ? doneLeafCount : progressSum / childIds.length;
  totals.doneChildCount = doneChildCount;
  totals.descendantCount = descendantCount;
  totals.openDescendantCount = openDescendantCount;
  totals.leafCount = leafCount;
  totals.doneLeafCount = doneLeafCount;
}

/** Recomputes `changedEntries` and their ancestors, each once, children before their parent. */
export function refreshEntries(changedEntries: readonly Entry[]): void {
  for (const start of changedEntries) {
    for (let entry: Entry | null = start; entry && !entry.isStale; entry = entry.parent) {
      entry.isStale = true;
      if (entry.parent) entry.parent.staleChildCount += 1;
    }
  }
  for (const start of changedEntries) {
    let entry: Entry | null = start;
    while (entry?.isStale && entry.staleChildCount === 0) {
      if (entry.hasStaleChildren) refreshChildren(entry);
      rollUpChildren(entry);
      entry.isStale = false;
      entry = entry.parent;
      if (entry) entry.staleChildCount -= 1;
    }
  }
}

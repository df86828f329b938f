import { reuseIfEqual } from '@/domain/arrays';

import {
  createListNode,
  createTaskNode,
  EMPTY_TOTALS,
  type Entry,
  getLeafTotals,
  type TaskEntry,
} from './entry';
import { compareSortKeys } from './rank';
import type { NodeTotals } from './types';

/** Updates the minimum ranks of `entry` and returns its totals, in one pass over its children. */
function rollUpChildren(entry: Entry): NodeTotals {
  entry.minAllDayRank = entry.isAllDay ? entry.rank : Infinity;
  entry.minTimedRank = entry.isAllDay ? Infinity : entry.rank;
  let childCount = 0;
  let progressSum = 0;
  let doneChildCount = 0;
  let descendantCount = 0;
  let openDescendantCount = 0;
  let leafCount = 0;
  let doneLeafCount = 0;
  const { children } = entry;
  // This runs for each ancestor of an edit, and for...of would allocate an iterator each time.
  for (let index = 0; index < children.length; index++) {
    const { row, node, minAllDayRank, minTimedRank } = children[index] as TaskEntry;
    if (row.deleted) continue;
    if (minAllDayRank < entry.minAllDayRank) entry.minAllDayRank = minAllDayRank;
    if (minTimedRank < entry.minTimedRank) entry.minTimedRank = minTimedRank;
    childCount += 1;
    progressSum += node.progress;
    if (row.done || node.doneLeafCount === node.leafCount) doneChildCount += 1;
    descendantCount += node.descendantCount + 1;
    openDescendantCount += node.openDescendantCount + (row.done ? 0 : 1);
    leafCount += node.leafCount;
    doneLeafCount += node.doneLeafCount;
  }
  if (childCount === 0) return entry.kind === 'list' ? EMPTY_TOTALS : getLeafTotals(entry.row);
  const progress = progressSum / childCount;
  return { progress, doneChildCount, descendantCount, openDescendantCount, leafCount, doneLeafCount };
}

function areTotalsEqual(first: NodeTotals, second: NodeTotals): boolean {
  return (
    first.openDescendantCount === second.openDescendantCount &&
    first.descendantCount === second.descendantCount &&
    first.progress === second.progress &&
    first.doneChildCount === second.doneChildCount &&
    first.leafCount === second.leafCount &&
    first.doneLeafCount === second.doneLeafCount
  );
}

/** Drops the children that left `entry`, sorts the rest, and returns the ids of the undeleted ones. */
function refreshChildren(entry: Entry): readonly string[] {
  entry.children = entry.children
    .filter((child) => child.parent === entry)
    .sort((first, second) => compareSortKeys(first.row, second.row));
  entry.hasStaleChildren = false;
  const childIds = entry.children.filter((child) => !child.row.deleted).map((child) => child.row.id);
  return reuseIfEqual(entry.node.childIds, childIds);
}

function refreshNode(entry: Entry): void {
  const childIds = entry.hasStaleChildren ? refreshChildren(entry) : entry.node.childIds;
  const totals = rollUpChildren(entry);

  const hasSameSubtree = childIds === entry.node.childIds && areTotalsEqual(totals, entry.node);
  if (entry.kind === 'list') {
    if (hasSameSubtree && entry.node.list === entry.row) return;
    entry.node = createListNode(entry.row, childIds, totals);
  } else {
    const parentNodeId = entry.parent?.row.id ?? entry.row.listId;
    if (hasSameSubtree && entry.node.task === entry.row && entry.node.parentNodeId === parentNodeId) return;
    entry.node = createTaskNode(entry.row, parentNodeId, childIds, totals);
  }
}

/** Recomputes the nodes of `changedEntries` and their ancestors, each once, children before their parent. */
export function refreshNodes(changedEntries: readonly Entry[]): void {
  for (const start of changedEntries) {
    for (let entry: Entry | null = start; entry && !entry.isStale; entry = entry.parent) {
      entry.isStale = true;
      if (entry.parent) entry.parent.staleChildCount += 1;
    }
  }
  for (const start of changedEntries) {
    for (
      let entry: Entry | null = start;
      entry?.isStale && entry.staleChildCount === 0;
      entry = entry.parent
    ) {
      refreshNode(entry);
      entry.isStale = false;
      if (entry.parent) entry.parent.staleChildCount -= 1;
    }
  }
}

import { reuseIfEqual } from '@/domain/arrays';

import { createListNode, createTaskNode, EMPTY_TOTALS, type Entry, getLeafTotals } from './entry';
import { compareSortKeys } from './rank';
import type { NodeTotals } from './types';

function computeTotals(entry: Entry): NodeTotals {
  let childCount = 0;
  let progressSum = 0;
  let doneChildCount = 0;
  let descendantCount = 0;
  let openDescendantCount = 0;
  let leafCount = 0;
  let doneLeafCount = 0;
  for (const { row, node } of entry.children) {
    if (row.deleted) continue;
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

function refreshMinRanks(entry: Entry): void {
  const isAllDay = entry.kind === 'task' && entry.row.allDay && entry.row.deadline !== null;
  let minAllDayRank = isAllDay ? entry.rank : Infinity;
  let minTimedRank = isAllDay ? Infinity : entry.rank;
  for (const child of entry.children) {
    if (child.row.deleted) continue;
    if (child.minAllDayRank < minAllDayRank) minAllDayRank = child.minAllDayRank;
    if (child.minTimedRank < minTimedRank) minTimedRank = child.minTimedRank;
  }
  entry.minAllDayRank = minAllDayRank;
  entry.minTimedRank = minTimedRank;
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
  const totals = computeTotals(entry);
  refreshMinRanks(entry);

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

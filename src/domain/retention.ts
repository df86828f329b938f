import { millisecondsInDay } from 'date-fns/constants';

import { getNodeRow } from './tree/nodes';
import type { TaskTree, TreeNode } from './tree/types';

export const RETENTION_DAYS = 30;

/** Returns the days until the deleted root `node` is purged, rounded up. It is 0 once the purge is due. */
export function getDaysUntilPurge(node: TreeNode, now: Date): number {
  const { deletedAt } = getNodeRow(node);
  const elapsedMs = deletedAt === null ? 0 : Math.max(0, now.getTime() - Date.parse(deletedAt));
  return Math.max(0, RETENTION_DAYS - Math.floor(elapsedMs / millisecondsInDay));
}

/** Returns the ids of all rows in the subtrees whose purge is due. */
export function getExpiredIds(tree: TaskTree, now: Date): string[] {
  const expiredIds = new Set<string>();
  for (const root of tree.getDeletedRoots()) {
    if (expiredIds.has(root.id) || getDaysUntilPurge(root, now) > 0) continue;
    expiredIds.add(root.id);
    for (const id of tree.getDescendantIds(root.id, { includeDeleted: true })) expiredIds.add(id);
  }
  return [...expiredIds];
}

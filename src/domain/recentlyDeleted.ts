import { getDaysUntilPurge } from './retention';
import type { TaskTree } from './tree/types';

/** Returns the ids of the deleted lists and subtrees that can still be restored, most recently deleted first. */
export function getRestorableIds(tree: TaskTree, now: Date): string[] {
  return tree
    .getDeletedRoots()
    .filter((node) => getDaysUntilPurge(node, now) > 0)
    .map((node) => node.id);
}

/** Returns where `restoreNode` would put `nodeId`. */
export function getRestoreOutcome(
  tree: TaskTree,
  nodeId: string,
): 'originalParent' | 'topLevel' | 'withList' {
  const node = tree.getTaskNode(nodeId);
  if (!node || !tree.isDeleted(node.parentNodeId)) return 'originalParent';
  return tree.isDeleted(tree.getListId(nodeId) ?? nodeId) ? 'withList' : 'topLevel';
}

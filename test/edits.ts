import { randomUUID } from 'node:crypto';

import { applyChanges } from '@/domain/changes';
import { createUndoEdit, type Edit } from '@/domain/edits';
import { getNodeTitle } from '@/domain/tree/nodes';
import type { MutableTaskTree, TaskTree } from '@/domain/tree/types';

export const EDIT_TIME = '2025-06-01T12:00:00.000Z';

/** Applies `edit` to `tree` as the task store does, without storage. The clock stays at EDIT_TIME. */
export function applyEdit(tree: MutableTaskTree, edit: Edit, accountId: string | null = null) {
  const changes = edit({ tree, now: new Date(EDIT_TIME), createId: randomUUID, accountId });
  const undoEdit = createUndoEdit(tree, changes);
  tree.applyRows(applyChanges(tree, changes));
  return { changes, undo: () => applyEdit(tree, undoEdit, accountId).changes };
}

export function getChildTitles(tree: TaskTree, nodeId: string): string[] {
  return tree.getNode(nodeId).childIds.map((id) => getNodeTitle(tree.getNode(id)));
}

/** Returns all lists and their tasks as nodes, in display order, for comparing two trees. */
export function getAllNodes(tree: TaskTree) {
  const listIds = tree
    .getAllRows()
    .lists.map((list) => list.id)
    .sort();
  return listIds
    .flatMap((id) => [id, ...tree.getDescendantIds(id, { includeDeleted: true })])
    .map(tree.getNode);
}

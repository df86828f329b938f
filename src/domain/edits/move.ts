import type { Change } from '@/domain/changes';
import type { TreeNode } from '@/domain/tree/types';
import type { Task } from '@/domain/types';

import { buildTaskChange, getParentFields } from './changeBuilders';
import { allocateSortKeys } from './sortKeys';
import type { EditContext } from './types';

/** The same codes as in the server's push results. */
export type MoveError = 'move_cycle' | 'move_target_missing' | 'move_forbidden';

interface Move {
  taskId: string;
  parentNodeId: string;
}

export function validateMove(
  { tree, accountId }: Pick<EditContext, 'tree' | 'accountId'>,
  { taskId, parentNodeId }: Move,
): MoveError | null {
  if (parentNodeId === taskId || tree.getAncestors(parentNodeId).some(({ id }) => id === taskId))
    return 'move_cycle';
  if (tree.isDeleted(parentNodeId)) return 'move_target_missing';

  const listId = tree.getListId(taskId);
  if (listId === undefined || listId === tree.getListId(parentNodeId)) return null;
  const list = tree.getList(listId);
  return list?.shared && list.ownerId !== accountId ? 'move_forbidden' : null;
}

/** Returns the changes that put `task` at `index` among the children of `parent`, without validation. */
export function buildMoveChanges(
  context: EditContext,
  task: Task,
  parent: TreeNode,
  index: number,
): Change[] {
  const { sortKeys, siblingChanges } = allocateSortKeys(context, {
    parentNodeId: parent.id,
    siblingIds: parent.childIds,
    index,
    count: 1,
  });
  const fields = { ...getParentFields(context.tree, parent), sortKey: sortKeys[0] };
  return [buildTaskChange(context.now, task, fields), ...siblingChanges];
}

/** Makes a task the last child of the list or task `parentNodeId`. */
export function moveTask(context: EditContext, { taskId, parentNodeId }: Move): Change[] {
  const node = context.tree.getTaskNode(taskId);
  if (!node || node.parentNodeId === parentNodeId) return [];
  const parent = context.tree.getNode(parentNodeId);
  const errorCode = validateMove(context, { taskId, parentNodeId });
  if (errorCode || !parent) {
    throw new RangeError(`Cannot move taskId=${taskId} to parentNodeId=${parentNodeId}: ${errorCode}`);
  }
  return buildMoveChanges(context, node.task, parent, parent.childIds.length);
}

/** Puts a task directly after its sibling `afterId`, or first if `afterId` is null. */
export function reorderTask(
  context: EditContext,
  { taskId, afterId }: { taskId: string; afterId: string | null },
): Change[] {
  const node = context.tree.getTaskNode(taskId);
  const parent = node && context.tree.getNode(node.parentNodeId);
  if (!node || !parent) return [];

  const siblingIds = parent.childIds.filter((id) => id !== taskId);
  if (afterId !== null && !siblingIds.includes(afterId)) return [];
  const index = afterId === null ? 0 : siblingIds.indexOf(afterId) + 1;
  if (parent.childIds[index] === taskId) return [];

  const { sortKeys, siblingChanges } = allocateSortKeys(context, {
    parentNodeId: parent.id,
    siblingIds,
    index,
    count: 1,
  });
  return [buildTaskChange(context.now, node.task, { sortKey: sortKeys[0] }), ...siblingChanges];
}

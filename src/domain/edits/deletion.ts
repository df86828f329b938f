import type { Change } from '@/domain/changes';

import { buildDeleteChanges, buildListChange, buildTaskChange } from './changeBuilders';
import { buildMoveChanges } from './move';
import type { EditContext } from './types';

export function deleteList({ tree, now }: EditContext, { listId }: { listId: string }): Change[] {
  return buildDeleteChanges(now, tree.getListNode(listId));
}

export function deleteTask({ tree, now }: EditContext, { taskId }: { taskId: string }): Change[] {
  return buildDeleteChanges(now, tree.getTaskNode(taskId));
}

/**
 * Restores a deleted list or task where it was. A task below another deleted task becomes the first task of its
 * list instead, and a task in a deleted list restores that list too.
 */
export function restoreNode(context: EditContext, { nodeId }: { nodeId: string }): Change[] {
  const { tree, now } = context;
  const node = tree.getNode(nodeId);
  const [root = node, ...ancestors] = tree.getAncestors(nodeId);
  if (!node || root?.kind !== 'list') return [];

  const changes = root.list.deleted ? [buildListChange(now, root.list, { deleted: false })] : [];
  if (node.kind === 'list') return changes;
  if (node.task.deleted) changes.push(buildTaskChange(now, node.task, { deleted: false }));
  const hasDeletedAncestor = ancestors.some((ancestor) => ancestor.kind === 'task' && ancestor.task.deleted);
  return hasDeletedAncestor ? [...changes, ...buildMoveChanges(context, node.task, root, 0)] : changes;
}

import { type Change, getNextTimestamp, type ListFields, type TaskFields } from '@/domain/changes';
import { getNodeRow } from '@/domain/tree/nodes';
import type { TaskTree, TreeNode } from '@/domain/tree/types';
import type { Task, TaskList } from '@/domain/types';

export function buildListChange(now: Date, list: TaskList, fields: Partial<ListFields>): Change {
  const payload = { ...fields, updatedAt: getNextTimestamp(now, list.updatedAt) };
  return { entity: 'list', entityId: list.id, op: 'upsert', payload };
}

export function buildTaskChange(now: Date, task: Task, fields: Partial<TaskFields>): Change {
  const payload = { ...fields, updatedAt: getNextTimestamp(now, task.updatedAt) };
  return { entity: 'task', entityId: task.id, op: 'upsert', payload };
}

/** Returns the change that deletes `node`, or none if it is missing or was deleted itself. */
export function buildDeleteChanges(now: Date, node: TreeNode | undefined): Change[] {
  if (!node || getNodeRow(node).deleted) return [];
  const payload = { updatedAt: getNextTimestamp(now, getNodeRow(node).updatedAt) };
  return [{ entity: node.kind, entityId: node.id, op: 'delete', payload }];
}

/** Returns the fields that put a task directly under `parent`. */
export function getParentFields(tree: TaskTree, parent: TreeNode): Pick<Task, 'listId' | 'parentId'> {
  if (parent.kind === 'list') return { listId: parent.id, parentId: null };
  return { listId: tree.getListId(parent.id) ?? parent.task.listId, parentId: parent.id };
}

import type { Change } from '@/domain/changes';
import type { TaskNode, TaskTree, TreeNode } from '@/domain/tree/types';
import type { Task, TaskList } from '@/domain/types';

import { buildDeleteChanges, buildListChange, buildTaskChange, getParentFields } from './changeBuilders';
import { validateMove } from './move';
import type { Edit, EditContext } from './types';

/** Returns the values that `previousRow` has for the fields that `change` sets. */
function pickPreviousFields<Row extends Task | TaskList>(previousRow: Row, change: Change): Partial<Row> {
  const fieldNames = change.op === 'delete' ? ['deleted'] : Object.keys(change.payload);
  const fields: Partial<Row> = {};
  for (const name of fieldNames as (keyof Row)[]) fields[name] = previousRow[name];
  return fields;
}

/** Moves a task back, unless later edits have made that move invalid. */
function revertMove(context: EditContext, task: Task, previousNode: TaskNode): Change[] {
  const parent = context.tree.getNode(previousNode.parentNodeId);
  if (!parent || validateMove(context, { taskId: task.id, parentNodeId: parent.id })) return [];
  const fields = { ...getParentFields(context.tree, parent), sortKey: previousNode.task.sortKey };
  return [buildTaskChange(context.now, task, fields)];
}

function revertChange(context: EditContext, change: Change, previousNode: TreeNode | undefined): Change[] {
  const { tree, now } = context;
  const isCreateOrRestore = !previousNode || change.payload.deleted === false;
  if (isCreateOrRestore) return buildDeleteChanges(now, tree.getNode(change.entityId));

  if (previousNode.kind === 'list') {
    const list = tree.getList(previousNode.id);
    return list ? [buildListChange(now, list, pickPreviousFields(previousNode.list, change))] : [];
  }
  const task = tree.getTask(previousNode.id);
  if (!task) return [];
  if ('parentId' in change.payload) return revertMove(context, task, previousNode);
  return [buildTaskChange(now, task, pickPreviousFields(previousNode.task, change))];
}

/** True for the create of a task whose parent is created by the same edit, and so is deleted with that parent. */
function isNestedCreate(treeBefore: TaskTree, change: Change): boolean {
  if (change.entity !== 'task') return false;
  const parentNodeId = change.payload.parentId ?? change.payload.listId;
  return (
    parentNodeId !== undefined && !treeBefore.getNode(parentNodeId) && !treeBefore.getNode(change.entityId)
  );
}

/** Returns the edit that reverts `changes`. Call it before `changes` are applied to `treeBefore`. */
export function createUndoEdit(treeBefore: TaskTree, changes: readonly Change[]): Edit {
  const steps = changes
    .filter((change) => !isNestedCreate(treeBefore, change))
    .map((change) => ({ change, previousNode: treeBefore.getNode(change.entityId) }))
    .reverse();
  return (context) =>
    steps.flatMap(({ change, previousNode }) => revertChange(context, change, previousNode));
}

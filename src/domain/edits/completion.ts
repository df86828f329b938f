import type { Change } from '@/domain/changes';

import { buildTaskChange } from './changeBuilders';
import type { EditContext } from './types';

function setTasksDone({ tree, now }: EditContext, taskIds: readonly string[], done: boolean): Change[] {
  const fields = { done, completedAt: done ? now.toISOString() : null };
  const changes: Change[] = [];
  for (const id of taskIds) {
    const task = tree.getTask(id);
    if (task && task.done !== done) changes.push(buildTaskChange(now, task, fields));
  }
  return changes;
}

export function setTaskDone(
  context: EditContext,
  {
    taskId,
    done,
    includeDescendants = false,
  }: { taskId: string; done: boolean; includeDescendants?: boolean },
): Change[] {
  const descendantIds = includeDescendants ? context.tree.getDescendantIds(taskId) : [];
  return setTasksDone(context, [taskId, ...descendantIds], done);
}

/** Reopens every task below the list or task `nodeId`, and that task itself. */
export function uncheckAll(context: EditContext, { nodeId }: { nodeId: string }): Change[] {
  return setTasksDone(context, [nodeId, ...context.tree.getDescendantIds(nodeId)], false);
}

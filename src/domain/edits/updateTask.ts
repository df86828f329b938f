import { type Change, pickChangedFields } from '@/domain/changes';
import type { DeadlineFields } from '@/domain/deadline';
import type { Task } from '@/domain/types';

import { buildTaskChange } from './changeBuilders';
import { parseDeadline, parseNotes, parseTitle } from './parseFields';
import type { EditContext, TaskDetails } from './types';

/** Returns both deadline fields if either changes, because the server merges them as one. */
function getChangedDeadline(
  task: Task,
  { deadline = task.deadline, allDay = task.allDay }: Partial<DeadlineFields>,
): DeadlineFields | null {
  // The server and the app format the same instant differently.
  const isSameInstant = (deadline && Date.parse(deadline)) === (task.deadline && Date.parse(task.deadline));
  return isSameInstant && (allDay === task.allDay || deadline === null)
    ? null
    : parseDeadline(deadline, allDay);
}

/** Writes those of the given fields that differ from the task's. */
export function updateTask(
  { tree, now }: EditContext,
  { taskId, ...details }: Partial<TaskDetails> & { taskId: string },
): Change[] {
  const task = tree.getTask(taskId);
  if (!task) return [];
  const { title, notes, reminderOffsetMin, priority, color } = details;
  const fields = {
    ...pickChangedFields(task, {
      title: title === undefined ? title : parseTitle(title),
      notes: notes === undefined ? notes : parseNotes(notes),
      reminderOffsetMin,
      priority,
      color,
    }),
    ...getChangedDeadline(task, details),
  };
  return Object.keys(fields).length > 0 ? [buildTaskChange(now, task, fields)] : [];
}

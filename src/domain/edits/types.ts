import type { Change } from '@/domain/changes';
import type { TaskTree } from '@/domain/tree/types';
import type { Task } from '@/domain/types';

export interface EditContext {
  tree: TaskTree;
  now: Date;
  createId: () => string;
  /** The account that owns the data on this device; null for a local profile. */
  accountId: string | null;
}

/**
 * A pure function that describes one user action, with at most one move. It returns no changes if its target no
 * longer exists, and throws a RangeError for a value that the matching `validate…` function refuses.
 */
export type Edit = (context: EditContext) => Change[];

/** The fields that the task editor writes. */
export type TaskDetails = Pick<
  Task,
  'title' | 'notes' | 'deadline' | 'allDay' | 'reminderOffsetMin' | 'priority' | 'color'
>;

/** A task to create, with its subtasks. */
export interface TaskDraft extends Partial<TaskDetails>, Partial<Pick<Task, 'done' | 'completedAt'>> {
  title: string;
  children?: readonly TaskDraft[];
}

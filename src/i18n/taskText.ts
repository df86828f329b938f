import { t } from 'i18next';

import { type Deadline, getDeadlineDate, hasDeadline, isOverdue } from '@/domain/deadline';
import { getProgressPercent } from '@/domain/progress';
import { MAX_TITLE_LENGTH, validateTitle } from '@/domain/text';
import type { TaskNode, TreeNode } from '@/domain/tree/types';

import type { Formatter } from './formatter';
import { joinPhrases } from './joinPhrases';

export function formatDeadline(deadline: Deadline, now: Date, formatter: Formatter): string {
  const date = getDeadlineDate(deadline);
  const day = formatter.formatRelativeDay(date, now);
  return deadline.allDay ? day : t('date.dayWithTime', { day, time: formatter.formatTime(date) });
}

export function formatDoneCount(node: TreeNode): string {
  return t('progress.doneCount', { done: node.doneChildCount, total: node.childIds.length });
}

/** Returns the message for an invalid `title`, or null for a valid one. */
export function getTitleErrorMessage(title: string): string | null {
  const error = validateTitle(title);
  if (error === null) return null;
  return error === 'title_blank'
    ? t('validation.titleBlank')
    : t('validation.titleTooLong', { limit: MAX_TITLE_LENGTH });
}

/** Returns what a screen reader says for a task's row. */
export function describeTask(node: TaskNode, depth: number, now: Date, formatter: Formatter): string {
  const { task } = node;
  const deadline = hasDeadline(task) && formatDeadline(task, now, formatter);
  return joinPhrases([
    task.title,
    t(task.done ? 'task.completed' : 'task.open'),
    t('progress.percentDone', { percent: formatter.formatPercent(getProgressPercent(node)) }),
    t('task.depth', { depth }),
    deadline && t(isOverdue(task, now) ? 'task.overdue' : 'task.due', { deadline }),
    task.priority !== 'none' && t(`task.priority.${task.priority}`),
    task.color && t('color.tag', { color: t(`color.${task.color}`) }),
    task.notes && t('task.hasNotes'),
  ]);
}

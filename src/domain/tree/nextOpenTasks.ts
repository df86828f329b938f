import type { Task } from '@/domain/types';

import type { Entry, TaskEntry } from './entry';
import { sortByDeadline } from './rank';

/** One task, or a whole `subtree` whose lowest-ranked task is `task`. */
interface Candidate {
  task: TaskEntry;
  subtree?: Entry;
}

/**
 * Finds the `count` lowest-ranked open tasks whose `isAllDay` equals `allDay`, by best-first search. Each candidate
 * contains at least one task of its rank, so at most `count` candidates are kept.
 */
function findLowestRankedTasks(roots: readonly Entry[], count: number, allDay: boolean): Task[] {
  const nextTaskField = allDay ? 'nextAllDayTask' : 'nextTimedTask';
  const tasks: Task[] = [];
  const candidates: Candidate[] = [];

  // A candidate goes before those of equal rank, so adding in reverse keeps ties in display order.
  function addCandidate(candidate: Candidate): void {
    let index = 0;
    while ((candidates[index]?.task.rank ?? Infinity) < candidate.task.rank) index += 1;
    candidates.splice(index, 0, candidate);
    if (candidates.length > count - tasks.length) candidates.pop();
  }

  function addSubtrees(subtrees: readonly Entry[]): void {
    for (const subtree of [...subtrees].reverse()) {
      const task = subtree[nextTaskField];
      if (task && !subtree.row.deleted) addCandidate({ task, subtree });
    }
  }

  addSubtrees(roots);
  for (let candidate = candidates.shift(); candidate; candidate = candidates.shift()) {
    const { task, subtree } = candidate;
    // The last result needs no other task of its subtree, so a `count` of 1 never descends.
    if (!subtree || tasks.length === count - 1) {
      tasks.push(task.row);
      continue;
    }
    addSubtrees(subtree.children);
    if (subtree.kind === 'task' && !subtree.row.done && subtree.isAllDay === allDay) {
      addCandidate({ task: subtree });
    }
  }
  return tasks;
}

export function findNextOpenTasks(roots: readonly Entry[], count: number): Task[] {
  const tasks = [...findLowestRankedTasks(roots, count, false), ...findLowestRankedTasks(roots, count, true)];
  return sortByDeadline(tasks).slice(0, count);
}

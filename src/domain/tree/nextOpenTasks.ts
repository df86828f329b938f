import type { Task } from '@/domain/types';

import type { Entry } from './entry';
import { sortByDeadline } from './rank';

/** One task, or a subtree whose best task has `rank`. */
type Candidate = { rank: number; task: Task } | { rank: number; subtree: Entry };

/**
 * Finds the `count` best tasks of one kind. Each candidate stands for at least one task of its rank, so only the
 * best `count` candidates are ever expanded.
 */
function findBestTasks(roots: readonly Entry[], count: number, allDay: boolean): Task[] {
  const rankField = allDay ? 'minAllDayRank' : 'minTimedRank';
  const tasks: Task[] = [];
  const candidates: Candidate[] = [];

  // A candidate goes before those of equal rank, so adding in reverse keeps ties in display order.
  function addCandidate(candidate: Candidate): void {
    if (candidate.rank === Infinity) return;
    let index = 0;
    while ((candidates[index]?.rank ?? Infinity) < candidate.rank) index += 1;
    candidates.splice(index, 0, candidate);
    if (candidates.length > count - tasks.length) candidates.pop();
  }

  function addSubtrees(subtrees: readonly Entry[]): void {
    for (const subtree of [...subtrees].reverse()) {
      if (!subtree.row.deleted) addCandidate({ rank: subtree[rankField], subtree });
    }
  }

  addSubtrees(roots);
  for (let best = candidates.shift(); best; best = candidates.shift()) {
    if ('task' in best) {
      tasks.push(best.task);
      continue;
    }
    const entry = best.subtree;
    addSubtrees(entry.children);
    if (entry.kind === 'task' && entry.isAllDay === allDay) {
      addCandidate({ rank: entry.rank, task: entry.row });
    }
  }
  return tasks;
}

export function findNextOpenTasks(roots: readonly Entry[], count: number): Task[] {
  const tasks = [...findBestTasks(roots, count, false), ...findBestTasks(roots, count, true)];
  return sortByDeadline(tasks).slice(0, count);
}

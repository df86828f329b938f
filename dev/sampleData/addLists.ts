import { addDays } from 'date-fns/addDays';
import { set } from 'date-fns/set';

import { createDeadline } from '@/domain/deadline';
import { createLists, type ListDraft, type TaskDraft } from '@/domain/edits';
import type { DataStores } from '@/store/openDataStores';

interface DetailedTaskSeed extends Omit<TaskDraft, 'children'> {
  /** A deadline relative to today. Without `hour` it lasts all day. */
  due?: { dayOffset: number; hour?: number };
  children?: TaskSeed[];
}

/** A task, or just its title. */
export type TaskSeed = DetailedTaskSeed | string;

export interface ListSeed extends Omit<ListDraft, 'children'> {
  children?: TaskSeed[];
}

function createDraft(seed: TaskSeed): TaskDraft {
  if (typeof seed === 'string') return { title: seed };
  const { due, children, ...fields } = seed;
  const draft = { ...fields, children: children?.map(createDraft) };
  if (!due) return draft;

  const date = set(addDays(new Date(), due.dayOffset), {
    hours: due.hour,
    minutes: 0,
    seconds: 0,
    milliseconds: 0,
  });
  return { ...draft, ...createDeadline(date, due.hour === undefined) };
}

export async function addLists(
  { taskStore, writer }: Pick<DataStores, 'taskStore' | 'writer'>,
  lists: ListSeed[],
): Promise<void> {
  const drafts = lists.map((list) => ({ ...list, children: list.children?.map(createDraft) }));
  taskStore.getState().commitEdit((context) => createLists(context, drafts));
  await writer.flush();
}

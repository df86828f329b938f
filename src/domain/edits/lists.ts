import { type Change, getNextTimestamp, pickChangedFields } from '@/domain/changes';
import type { PaletteKey } from '@/domain/types';

import { buildListChange } from './changeBuilders';
import { buildSubtreeCreates } from './createTasks';
import { parseTitle } from './parseFields';
import type { EditContext, TaskDraft } from './types';

export interface ListDraft {
  title: string;
  color?: PaletteKey | null;
  children?: readonly TaskDraft[];
}

/** Creates lists with their tasks. Each gets a later `createdAt` than all lists before it, so it sorts last. */
export function createLists(context: EditContext, drafts: readonly ListDraft[]): Change[] {
  const { tree, now, createId } = context;
  const lastListId = tree.getListIds().at(-1);
  let createdAt = lastListId && tree.getList(lastListId)?.createdAt;

  return drafts.flatMap(({ title, color = null, children = [] }): Change[] => {
    const entityId = createId();
    createdAt = createdAt ? getNextTimestamp(now, createdAt) : now.toISOString();
    const payload = { title: parseTitle(title), color, createdAt, updatedAt: now.toISOString() };
    return [
      { entity: 'list', entityId, op: 'upsert', payload },
      ...buildSubtreeCreates(context, entityId, { parentId: null, drafts: children }),
    ];
  });
}

/** The first change has the new list's id. */
export function createList(context: EditContext, draft: ListDraft): Change[] {
  return createLists(context, [draft]);
}

export function updateList(
  { tree, now }: EditContext,
  { listId, title, color }: { listId: string; title?: string; color?: PaletteKey | null },
): Change[] {
  const list = tree.getList(listId);
  if (!list) return [];
  const fields = pickChangedFields(list, { title: title === undefined ? title : parseTitle(title), color });
  return Object.keys(fields).length > 0 ? [buildListChange(now, list, fields)] : [];
}

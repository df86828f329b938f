import type { Change } from '@/domain/changes';
import { createLists, type EditContext } from '@/domain/edits';

import { getSubtreeItems, nestItems } from './items';

/** Copies a list with its tasks, all reopened, as a private list. The first change has the copy's id. */
export function duplicateList(
  context: EditContext,
  { listId, title }: { listId: string; title: string },
): Change[] {
  if (context.tree.isDeleted(listId)) return [];
  const openItems = getSubtreeItems(context.tree, listId).map((item) => ({ ...item, done: false }));
  return createLists(
    context,
    nestItems(openItems).map((list) => ({ ...list, title })),
  );
}

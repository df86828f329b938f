import { generateNKeysBetween } from 'fractional-indexing';

import type { Change } from '@/domain/changes';
import type { Task } from '@/domain/types';

import { getParentFields } from './changeBuilders';
import { parseDeadline, parseNotes, parseTitle } from './parseFields';
import { allocateSortKeys } from './sortKeys';
import type { EditContext, TaskDraft } from './types';

interface SiblingGroup {
  parentId: string | null;
  drafts: readonly TaskDraft[];
  /** Defaults to the keys for a parent without other children. */
  sortKeys?: readonly string[];
}

/** Returns a create for each draft of `rootGroup` and each of their descendants, level by level. */
export function buildSubtreeCreates(
  { now, createId }: EditContext,
  listId: string,
  rootGroup: SiblingGroup,
): Change[] {
  const updatedAt = now.toISOString();
  const changes: Change[] = [];
  const groups = [rootGroup];
  // The loop also visits the groups that it appends.
  for (const { parentId, drafts, sortKeys = generateNKeysBetween(null, null, drafts.length) } of groups) {
    drafts.forEach((draft, index) => {
      const entityId = createId();
      const { deadline, allDay } = parseDeadline(draft.deadline ?? null, draft.allDay ?? false);
      const payload = {
        listId,
        parentId,
        title: parseTitle(draft.title),
        notes: parseNotes(draft.notes ?? null),
        sortKey: sortKeys[index],
        done: draft.done ?? false,
        completedAt: draft.done ? (draft.completedAt ?? updatedAt) : null,
        deadline,
        allDay,
        reminderOffsetMin: draft.reminderOffsetMin ?? null,
        priority: draft.priority ?? 'none',
        color: draft.color ?? null,
        updatedAt,
      };
      changes.push({ entity: 'task', entityId, op: 'upsert', payload });
      if (draft.children?.length) groups.push({ parentId: entityId, drafts: draft.children });
    });
  }
  return changes;
}

/**
 * Creates `drafts` with all their descendants, at `index` among the parent's children (default: last).
 * The first changes are the creates of `drafts` themselves.
 */
export function createSubtrees(
  context: EditContext,
  { parentNodeId, drafts, index }: { parentNodeId: string; drafts: readonly TaskDraft[]; index?: number },
): Change[] {
  const parent = context.tree.getNode(parentNodeId);
  if (!parent) return [];
  const { listId, parentId } = getParentFields(context.tree, parent);
  const { sortKeys, siblingChanges } = allocateSortKeys(context, {
    parentNodeId,
    siblingIds: parent.childIds,
    index: index ?? parent.childIds.length,
    count: drafts.length,
  });
  return [...buildSubtreeCreates(context, listId, { parentId, drafts, sortKeys }), ...siblingChanges];
}

/** Creates a task as the last child of `parentNodeId`. The first change has the new id. */
export function createTask(
  context: EditContext,
  { parentNodeId, ...draft }: TaskDraft & { parentNodeId: string },
): Change[] {
  return createSubtrees(context, { parentNodeId, drafts: [draft] });
}

type CopyDraft = TaskDraft & { children: TaskDraft[] };

function createOpenCopy(task: Task): CopyDraft {
  return { ...task, done: false, children: [] };
}

/** Copies a task with its subtree, all reopened, directly after the original. The first change has the copy's id. */
export function duplicateTask(context: EditContext, { taskId }: { taskId: string }): Change[] {
  const { tree } = context;
  const original = tree.getTaskNode(taskId);
  const parent = original && tree.getNode(original.parentNodeId);
  if (!original || !parent || tree.isDeleted(taskId)) return [];

  const rootDraft = createOpenCopy(original.task);
  const draftsByOriginalId = new Map([[taskId, rootDraft]]);
  for (const node of tree.getDescendantIds(taskId).flatMap((id) => tree.getTaskNode(id) ?? [])) {
    const draft = createOpenCopy(node.task);
    draftsByOriginalId.set(node.id, draft);
    draftsByOriginalId.get(node.parentNodeId)?.children.push(draft);
  }
  const index = parent.childIds.indexOf(taskId) + 1;
  return createSubtrees(context, { parentNodeId: parent.id, drafts: [rootDraft], index });
}

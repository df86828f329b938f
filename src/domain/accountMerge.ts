import type { Change, Rows } from './changes';
import type { TaskTree } from './tree/types';

interface ReassignedRows {
  /** Each parent comes before its children. */
  rows: Rows;
  newIdsByOldId: ReadonlyMap<string, string>;
}

/** Copies all rows with new ids, as private rows that no server has seen, in the structure that `tree` shows. */
export function reassignIds(tree: TaskTree, createId: () => string): ReassignedRows {
  const newIdsByOldId = new Map<string, string>();
  function getNewId(oldId: string): string {
    const newId = newIdsByOldId.get(oldId) ?? createId();
    newIdsByOldId.set(oldId, newId);
    return newId;
  }

  const oldRows = tree.getAllRows();
  const lists = oldRows.lists.map((list) => ({
    ...list,
    id: getNewId(list.id),
    ownerId: null,
    shared: false,
  }));
  const tasks = oldRows.tasks.map((task) => ({
    ...task,
    id: getNewId(task.id),
    listId: getNewId(tree.getListId(task.id) ?? task.listId),
    parentId: task.parentId !== null && tree.getDepth(task.id) > 1 ? getNewId(task.parentId) : null,
  }));
  return { rows: { lists, tasks }, newIdsByOldId };
}

/** Returns a create for each row, with the row's own `updatedAt`. */
export function buildUploadChanges({ lists, tasks }: Rows): Change[] {
  return [
    ...lists.map(({ id, ownerId, shared, ...payload }): Change => ({
      entity: 'list',
      entityId: id,
      op: 'upsert',
      payload,
    })),
    ...tasks.map(({ id, ...payload }): Change => ({ entity: 'task', entityId: id, op: 'upsert', payload })),
  ];
}

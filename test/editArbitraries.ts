import fc from 'fast-check';

import * as edits from '@/domain/edits';
import type { TaskTree } from '@/domain/tree/types';
import { PRIORITIES } from '@/domain/types';

function pickId(ids: readonly string[], index: number): string {
  return ids[index % ids.length] ?? 'missing';
}

function pickTaskId(tree: TaskTree, index: number): string {
  return pickId(
    tree.getListIds().flatMap((id) => tree.getDescendantIds(id)),
    index,
  );
}

function pickNodeId(tree: TaskTree, index: number): string {
  return pickId(
    tree.getListIds().flatMap((id) => [id, ...tree.getDescendantIds(id)]),
    index,
  );
}

const parametersArbitrary = fc.record({
  index: fc.nat(1000),
  otherIndex: fc.nat(1000),
  done: fc.boolean(),
  includeDescendants: fc.boolean(),
  details: fc.record({
    priority: fc.constantFrom(...PRIORITIES),
    allDay: fc.boolean(),
    deadline: fc.constantFrom(
      null,
      '2025-07-19T00:00:00.000Z',
      '2025-07-20T00:00:00.000Z',
      '2025-07-21T00:00:00.000Z',
    ),
  }),
});

const EDITS = {
  createList: (context) => edits.createList(context, { title: 'List', children: [{ title: 'Task' }] }),
  deleteList: (context, { index }) =>
    edits.deleteList(context, { listId: pickId(context.tree.getListIds(), index) }),
  createTask: (context, { index, details }) =>
    edits.createTask(context, { parentNodeId: pickNodeId(context.tree, index), title: 'Task', ...details }),
  updateTask: (context, { index, details }) =>
    edits.updateTask(context, { taskId: pickTaskId(context.tree, index), ...details }),
  setTaskDone: (context, { index, done, includeDescendants }) =>
    edits.setTaskDone(context, { taskId: pickTaskId(context.tree, index), done, includeDescendants }),
  uncheckAll: (context, { index }) => edits.uncheckAll(context, { nodeId: pickNodeId(context.tree, index) }),
  duplicateTask: (context, { index }) =>
    edits.duplicateTask(context, { taskId: pickTaskId(context.tree, index) }),
  deleteTask: (context, { index }) => edits.deleteTask(context, { taskId: pickTaskId(context.tree, index) }),
  restoreNode(context, { index }) {
    const deletedIds = context.tree.getDeletedRoots().map((node) => node.id);
    return edits.restoreNode(context, { nodeId: pickId(deletedIds, index) });
  },
  moveTask(context, { index, otherIndex }) {
    const move = {
      taskId: pickTaskId(context.tree, index),
      parentNodeId: pickNodeId(context.tree, otherIndex),
    };
    return edits.validateMove(context, move) ? [] : edits.moveTask(context, move);
  },
  reorderTask(context, { index, otherIndex }) {
    const taskId = pickTaskId(context.tree, index);
    const siblingIds = context.tree.getAncestors(taskId).at(-1)?.childIds ?? [];
    return edits.reorderTask(context, {
      taskId,
      afterId: siblingIds[otherIndex % (siblingIds.length + 1)] ?? null,
    });
  },
};

/** Describes any edit. Its targets are indexes into the tree that the edit later runs on. */
export const editStepArbitrary = fc.record({
  name: fc.constantFrom(...Object.keys(EDITS)),
  parameters: parametersArbitrary,
});

export function createEditFromStep({ name, parameters }): edits.Edit {
  return (context) => EDITS[name](context, parameters);
}

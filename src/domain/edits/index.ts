export { setTaskDone, uncheckAll } from './completion';
export { createSubtrees, createTask, duplicateTask } from './createTasks';
export { deleteList, deleteTask, restoreNode } from './deletion';
export { createList, createLists, type ListDraft, updateList } from './lists';
export { type MoveError, moveTask, reorderTask, validateMove } from './move';
export type { Edit, EditContext, TaskDetails, TaskDraft } from './types';
export { createUndoEdit } from './undo';
export { updateTask } from './updateTask';

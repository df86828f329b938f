import type { Rows, RowSource } from '@/domain/changes';
import type { Deadline } from '@/domain/deadline';
import type { Task, TaskList } from '@/domain/types';

/** Values rolled up from a node's undeleted descendants. */
export interface NodeTotals {
  /** From 0 to 1: the mean of the children, or the done state of a task without children. */
  readonly progress: number;
  /** Direct children that are checked or at 100%. */
  readonly doneChildCount: number;
  readonly descendantCount: number;
  readonly openDescendantCount: number;
  /** A task without children is its own single leaf. */
  readonly leafCount: number;
  readonly doneLeafCount: number;
}

interface BaseNode extends NodeTotals {
  readonly id: string;
  /** Undeleted children in display order. The array keeps its reference until it changes. */
  readonly childIds: readonly string[];
}

export interface ListNode extends BaseNode {
  readonly kind: 'list';
  readonly list: TaskList;
}

export interface TaskNode extends BaseNode {
  readonly kind: 'task';
  /** `task.listId` is stale after an ancestor moved. Use `TaskTree.getListId`. */
  readonly task: Task;
  /** The task or list under which the task is shown. */
  readonly parentNodeId: string;
}

export type TreeNode = ListNode | TaskNode;

export type DatedTask = Task & Deadline;

export interface TaskReminder {
  task: DatedTask;
  fireAt: Date;
}

/**
 * An index of all lists and tasks. The index is mutable and its nodes are not: a node keeps its reference until
 * it changes. Methods that return an array build a new one on each call, except `getListIds`.
 */
export interface TaskTree extends RowSource {
  /** Also returns deleted nodes; see `isDeleted`. */
  getNode(id: string): TreeNode | undefined;
  getTaskNode(id: string): TaskNode | undefined;
  getListNode(id: string): ListNode | undefined;
  /** Undeleted lists, oldest first. The array keeps its reference until it changes. */
  getListIds(): readonly string[];
  /** The list, then each ancestor task down to the parent. */
  getAncestors(id: string): TreeNode[];
  /** The list that contains the node; for a list, its own id. */
  getListId(id: string): string | undefined;
  /** The number of ancestors: 0 for a list, 1 for a top-level task. */
  getDepth(id: string): number;
  /** Compares two nodes of equal depth by their order in the outline, older lists first. */
  compareWithinLevel(firstId: string, secondId: string): number;
  /** The greatest `sortKey` among the node's children, deleted ones included. */
  getLastSortKey(id: string): string | null;
  /** True if the node or one of its ancestors is deleted or unknown. */
  isDeleted(id: string): boolean;
  /** Descendants in display order, each parent before its children. */
  getDescendantIds(id: string, options?: { includeDeleted: boolean }): string[];
  /** Nodes that were deleted themselves, most recently deleted first. */
  getDeletedRoots(): TreeNode[];
  /** All lists and their tasks, deleted ones included, each parent before its children. */
  getAllRows(): Rows;
  /** Open tasks whose `getDueTimeMs` is from `start` (default: unbounded) to before `end`, by deadline, then priority. */
  getOpenTasksByDeadline(range: { start?: Date; end: Date }): DatedTask[];
  /** The first `count` reminders of open tasks that fire after `now`, soonest first. */
  getNextReminders(count: number, now: Date): TaskReminder[];
  /** The first `count` open tasks of one list or all: by deadline, undated last, then by priority. */
  getNextOpenTasks(count: number, listId?: string): Task[];
  /** Calls `visit` for each row, deleted or not, whose normalized text contains `term`, until it returns false. */
  visitMatches(term: string, visit: (row: Task | TaskList, matchedField: 'title' | 'notes') => boolean): void;
}

/** Rows to add or replace, and rows to remove. A later row replaces an earlier one with the same id. */
export interface RowUpdate extends Rows {
  removedIds?: readonly string[];
}

export interface MutableTaskTree extends TaskTree {
  applyRows(update: RowUpdate): void;
}

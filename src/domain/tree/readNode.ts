import type { Entry, ListEntry, TaskEntry } from './entry';
import type { ListNode, TaskNode, TreeNode } from './types';

// Nodes are built when they are read, so loading and editing allocate none for the rows that are not shown.

function hasCurrentSubtree(node: TreeNode, { childIds, totals }: Entry): boolean {
  return (
    node.childIds === childIds &&
    node.progress === totals.progress &&
    node.doneChildCount === totals.doneChildCount &&
    node.descendantCount === totals.descendantCount &&
    node.openDescendantCount === totals.openDescendantCount &&
    node.leafCount === totals.leafCount &&
    node.doneLeafCount === totals.doneLeafCount
  );
}

export function readListNode(entry: ListEntry): ListNode {
  const { row: list, lastNode, childIds, totals } = entry;
  if (lastNode?.list === list && hasCurrentSubtree(lastNode, entry)) return lastNode;
  entry.lastNode = { kind: 'list', id: list.id, list, childIds, ...totals };
  return entry.lastNode;
}

export function readTaskNode(entry: TaskEntry): TaskNode {
  const { row: task, lastNode, childIds, totals } = entry;
  const parentNodeId = entry.parent?.row.id ?? task.listId;
  if (
    lastNode?.task === task &&
    lastNode.parentNodeId === parentNodeId &&
    hasCurrentSubtree(lastNode, entry)
  ) {
    return lastNode;
  }
  entry.lastNode = { kind: 'task', id: task.id, task, parentNodeId, childIds, ...totals };
  return entry.lastNode;
}

export function readNode(entry: Entry): TreeNode {
  return entry.kind === 'list' ? readListNode(entry) : readTaskNode(entry);
}

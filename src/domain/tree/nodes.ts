import type { Task, TaskList } from '@/domain/types';

import type { TreeNode } from './types';

export function getNodeRow(node: TreeNode): Task | TaskList {
  return node.kind === 'list' ? node.list : node.task;
}

export function getNodeTitle(node: TreeNode): string {
  return getNodeRow(node).title;
}

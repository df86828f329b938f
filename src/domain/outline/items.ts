import type { TaskTree, TreeNode } from '@/domain/tree/types';

import type { OutlineItem, OutlineNode } from './types';

export function nestItems(items: readonly OutlineItem[]): OutlineNode[] {
  const roots: OutlineNode[] = [];
  const ancestors: { level: number; children: OutlineNode[] }[] = [];
  for (const { level, ...fields } of items) {
    while ((ancestors.at(-1)?.level ?? -Infinity) >= level) ancestors.pop();
    const children: OutlineNode[] = [];
    (ancestors.at(-1)?.children ?? roots).push({ ...fields, children });
    ancestors.push({ level, children });
  }
  return roots;
}

/** Returns `nodes` and their descendants in display order. The level of an item is its depth, from 0. */
export function flattenNodes(nodes: readonly OutlineNode[]): OutlineItem[] {
  const items: OutlineItem[] = [];
  const stack = nodes.map((node) => ({ node, level: 0 })).reverse();
  for (let entry = stack.pop(); entry; entry = stack.pop()) {
    const { children, ...fields } = entry.node;
    items.push({ ...fields, level: entry.level });
    for (const node of [...children].reverse()) stack.push({ node, level: entry.level + 1 });
  }
  return items;
}

function createItem(node: TreeNode, level: number): OutlineItem {
  if (node.kind === 'task') return { ...node.task, level };
  return { title: node.list.title, color: node.list.color, done: false, isList: true, level };
}

/** Returns the list or task `rootId` at level 0, then its undeleted descendants in display order. */
export function getSubtreeItems(tree: TaskTree, rootId: string): OutlineItem[] {
  const rootDepth = tree.getDepth(rootId);
  return [rootId, ...tree.getDescendantIds(rootId)]
    .flatMap((id) => tree.getNode(id) ?? [])
    .map((node) => createItem(node, tree.getDepth(node.id) - rootDepth));
}

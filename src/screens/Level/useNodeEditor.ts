import type { TreeNode } from '@/domain/tree/types';

import { useListEditor } from '../ListEditor/useListEditor';
import { useTaskEditor } from '../TaskEditor/useTaskEditor';

export function useNodeEditor(): (node: TreeNode) => void {
  const openListEditor = useListEditor();
  const openTaskEditor = useTaskEditor();
  return (node) => (node.kind === 'list' ? openListEditor(node.list) : openTaskEditor(node.id));
}

import { useTranslation } from 'react-i18next';

import { restoreNode } from '@/domain/edits';
import { getRestoreOutcome } from '@/domain/recentlyDeleted';
import { getNodeTitle } from '@/domain/tree/nodes';
import type { TreeNode } from '@/domain/tree/types';
import { useRuntime } from '@/hooks/useRuntime';
import { useShowMessage } from '@/hooks/useSnackbar';
import { shortenTitle } from '@/i18n/shortenTitle';

/** Returns the function that restores a deleted list or task and says where it went, with Undo. */
export function useRestoreNode(): (node: TreeNode) => void {
  const { t } = useTranslation();
  const { taskStore, services } = useRuntime();
  const showMessage = useShowMessage();

  return (node) => {
    const { tree, commitEdit } = taskStore.getState();
    const [listNode = node] = tree.getAncestors(node.id);
    const message = t(`recentlyDeleted.restored.${getRestoreOutcome(tree, node.id)}`, {
      title: shortenTitle(getNodeTitle(node)),
      list: shortenTitle(getNodeTitle(listNode)),
    });
    const { undo } = commitEdit((context) => restoreNode(context, { nodeId: node.id }));
    services.haptics.playEffect('success');
    showMessage(message, undo);
  };
}

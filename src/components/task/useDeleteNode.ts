import { useTranslation } from 'react-i18next';

import { deleteList, deleteTask } from '@/domain/edits';
import { isListOwner } from '@/domain/sharing';
import { getNodeTitle } from '@/domain/tree/nodes';
import type { TaskList } from '@/domain/types';
import { useLevelNavigation } from '@/hooks/useLevelNavigation';
import { useRuntime } from '@/hooks/useRuntime';
import { useShowMessage } from '@/hooks/useSnackbar';
import { shortenTitle } from '@/i18n/shortenTitle';

import { useConfirm } from '../sheet/useConfirm';

/** Returns the function that deletes a task or a list, with Undo. It resolves with true if it deleted. */
export function useDeleteNode(): (nodeId: string) => Promise<boolean> {
  const { t } = useTranslation();
  const { taskStore, services } = useRuntime();
  const { leaveLevel } = useLevelNavigation();
  const confirmAction = useConfirm();
  const showMessage = useShowMessage();

  async function confirmSharedListDeletion(list: TaskList): Promise<boolean> {
    if (!isListOwner(list, taskStore.getState().accountId)) {
      showMessage(t('listEditor.onlyOwnerDeletes'));
      return false;
    }
    return confirmAction({
      title: t('listEditor.deleteSharedTitle', { title: shortenTitle(list.title) }),
      message: t('listEditor.deleteSharedMessage'),
      confirmLabel: t('listEditor.delete'),
    });
  }

  return async (nodeId) => {
    const { tree, commitEdit } = taskStore.getState();
    const node = tree.getNode(nodeId);
    if (!node || tree.isDeleted(nodeId)) return false;
    const isList = node.kind === 'list';
    if (isList && node.list.shared && !(await confirmSharedListDeletion(node.list))) return false;

    leaveLevel(nodeId);
    const { undo } = commitEdit((context) =>
      isList ? deleteList(context, { listId: nodeId }) : deleteTask(context, { taskId: nodeId }),
    );
    const title = shortenTitle(getNodeTitle(node));
    const count = node.descendantCount;
    const countKey = isList ? 'undo.deletedWithTasks' : 'undo.deletedWithSubtasks';
    services.haptics.playEffect('warning');
    showMessage(count > 0 ? t(countKey, { title, count }) : t('undo.deleted', { title }), undo);
    return true;
  };
}

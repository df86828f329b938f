import { useTranslation } from 'react-i18next';

import { duplicateTask, uncheckAll } from '@/domain/edits';
import { duplicateList } from '@/domain/outline/duplicateList';
import { formatPlainText } from '@/domain/outline/formatText';
import { getSubtreeItems } from '@/domain/outline/items';
import { validateTitle } from '@/domain/text';
import type { TreeNode } from '@/domain/tree/types';
import type { Task, TaskList } from '@/domain/types';
import { useLevelNavigation } from '@/hooks/useLevelNavigation';
import { useRuntime } from '@/hooks/useRuntime';
import { useShowMessage } from '@/hooks/useSnackbar';
import { shortenTitle } from '@/i18n/shortenTitle';

interface LevelActions {
  /** Copies `node` and shows the copy. */
  duplicateNode(node: TreeNode): void;
  uncheckSubtree(nodeId: string): void;
  shareAsText(nodeId: string): Promise<void>;
}

export function useLevelActions(): LevelActions {
  const { t } = useTranslation();
  const { taskStore, services } = useRuntime();
  const { openLevel, revealTask, leaveLevel } = useLevelNavigation();
  const showMessage = useShowMessage();
  const { commitEdit } = taskStore.getState();

  function copyTask({ id, title }: Task): void {
    const { changes, undo } = commitEdit((context) => duplicateTask(context, { taskId: id }));
    const copyId = changes[0]?.entityId;
    if (!copyId) return;
    revealTask(copyId);
    showMessage(t('levelMenu.duplicated', { title: shortenTitle(title) }), undo);
  }

  function copyList({ id, title }: TaskList): void {
    // This title is stored, so it must not get the direction isolates of displayed text.
    const copyTitle = t('levelMenu.copyTitle', { title, interpolation: { escapeValue: false } });
    const { changes, undo } = commitEdit((context) =>
      duplicateList(context, { listId: id, title: validateTitle(copyTitle) === null ? copyTitle : title }),
    );
    const copyId = changes[0]?.entityId;
    if (!copyId) return;
    openLevel(copyId);
    showMessage(t('levelMenu.duplicated', { title: shortenTitle(title) }), () => {
      leaveLevel(copyId);
      undo();
    });
  }

  return {
    duplicateNode: (node) => (node.kind === 'list' ? copyList(node.list) : copyTask(node.task)),

    uncheckSubtree(nodeId) {
      const { changes, undo } = commitEdit((context) => uncheckAll(context, { nodeId }));
      showMessage(t('levelMenu.unchecked', { count: changes.length }), undo);
    },

    async shareAsText(nodeId) {
      const text = formatPlainText(getSubtreeItems(taskStore.getState().tree, nodeId));
      await services.textSharing.shareText(text).catch(() => showMessage(t('levelMenu.shareFailed')));
    },
  };
}

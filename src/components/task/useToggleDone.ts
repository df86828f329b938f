import { useTranslation } from 'react-i18next';

import { setTaskDone } from '@/domain/edits';
import { useRuntime } from '@/hooks/useRuntime';
import { useShowMessage } from '@/hooks/useSnackbar';
import { shortenTitle } from '@/i18n/shortenTitle';

import { useQuestion } from '../sheet/useQuestion';

/** Returns the function that completes or reopens a task, with Undo. It asks first about open subtasks. */
export function useToggleDone(): (taskId: string) => Promise<void> {
  const { t } = useTranslation();
  const { taskStore, services } = useRuntime();
  const askQuestion = useQuestion();
  const showMessage = useShowMessage();
  const { commitEdit } = taskStore.getState();

  function reopenTask(taskId: string, title: string): void {
    const { undo } = commitEdit((context) => setTaskDone(context, { taskId, done: false }));
    showMessage(t('undo.reopened', { title }), undo);
  }

  function completeTask(taskId: string, title: string, includeDescendants: boolean): void {
    const { changes, undo } = commitEdit((context) =>
      setTaskDone(context, { taskId, done: true, includeDescendants }),
    );
    const count = changes.filter((change) => change.entityId !== taskId).length;
    services.haptics.playEffect('success');
    showMessage(
      count > 0 ? t('undo.completedWithSubtasks', { title, count }) : t('undo.completed', { title }),
      undo,
    );
  }

  return async (taskId) => {
    const node = taskStore.getState().tree.getTaskNode(taskId);
    if (!node) return;
    const title = shortenTitle(node.task.title);
    if (node.task.done) return reopenTask(taskId, title);
    if (node.openDescendantCount === 0) return completeTask(taskId, title, false);

    const includeDescendants = await askQuestion({
      title: t('completeAll.title'),
      message: t('completeAll.message', { title, count: node.openDescendantCount }),
      answers: [
        { value: true, label: t('completeAll.yes') },
        { value: false, label: t('completeAll.no'), variant: 'outline' },
      ],
    });
    if (includeDescendants !== undefined) completeTask(taskId, title, includeDescendants);
  };
}

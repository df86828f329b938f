import { t } from 'i18next';

import { setTaskDone } from '@/domain/edits';
import { shortenTitle } from '@/i18n/shortenTitle';
import { findOpenTask } from '@/reconcilers/reminderPlan';
import type { Services } from '@/services/types';

import { getRuntime } from './createRuntime';

/** Registers the work that the system can start without the UI. Call it while the entry module loads. */
export function registerBackgroundTasks(services: Services): void {
  async function refreshDevice(): Promise<void> {
    const { reconcileLoop, syncStore, writer } = await getRuntime(services);
    // The system can end the task during a slow sync, so the local data is reconciled first.
    await reconcileLoop.runNow();
    await syncStore.getState().syncNow();
    await reconcileLoop.runNow();
    await writer.flush();
  }

  async function completeTask(taskId: string): Promise<void> {
    const { taskStore, snackbarStore } = await getRuntime(services);
    const { tree, commitEdit } = taskStore.getState();
    const task = findOpenTask(tree, taskId);
    if (task) {
      const { undo } = commitEdit((context) => setTaskDone(context, { taskId, done: true }));
      snackbarStore.getState().showMessage(t('undo.completed', { title: shortenTitle(task.title) }), undo);
    }
    await refreshDevice();
  }

  services.backgroundTasks.setPeriodicTask(refreshDevice);
  services.notifications.setCompleteHandler(completeTask);
  services.widget.registerRenderer(refreshDevice);
}

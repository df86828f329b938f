import { setTaskDone } from '@/domain/edits';
import { findOpenTask } from '@/reconcilers/reminderPlan';
import type { Services } from '@/services/types';

import { getRuntime } from './createRuntime';

/** Registers the work that the system can start without the UI. Call it while the entry module loads. */
export function registerBackgroundTasks(services: Services): void {
  async function reconcileDevice(): Promise<void> {
    const { reconcileLoop, writer } = await getRuntime(services);
    await reconcileLoop.runNow();
    await writer.flush();
  }

  async function completeTask(taskId: string): Promise<void> {
    const { tree, commitEdit } = (await getRuntime(services)).taskStore.getState();
    if (findOpenTask(tree, taskId)) commitEdit((context) => setTaskDone(context, { taskId, done: true }));
    await reconcileDevice();
  }

  services.backgroundTasks.setPeriodicTask(reconcileDevice);
  services.notifications.setCompleteHandler(completeTask);
  services.widget.registerRenderer(reconcileDevice);
}

import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

const PERIODIC_TASK_NAME = 'periodic-refresh';
const MINIMUM_INTERVAL_MIN = 60;

export interface BackgroundTasks {
  /** Runs `task` at most hourly, when the system chooses. Call it once, while the entry module loads. */
  setPeriodicTask(task: () => Promise<void>): void;
}

export function createBackgroundTasks(): BackgroundTasks {
  return {
    setPeriodicTask(task) {
      defineTask(PERIODIC_TASK_NAME, () =>
        task().then(
          () => BackgroundTaskResult.Success,
          () => BackgroundTaskResult.Failed,
        ),
      );
      void registerTaskAsync(PERIODIC_TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MIN });
    },
  };
}

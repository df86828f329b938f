import type { BackgroundTasks } from '@/services/backgroundTasks';

import type { FakeFactory } from './types';

interface FakeBackgroundTasks extends BackgroundTasks {
  /** Runs the periodic task, as the system would. */
  runPeriodicTask(): Promise<void>;
}

export const createFakeBackgroundTasks: FakeFactory<FakeBackgroundTasks> = () => {
  let periodicTask: (() => Promise<void>) | undefined;
  return {
    setPeriodicTask(task) {
      periodicTask = task;
    },
    runPeriodicTask: async () => periodicTask?.(),
  };
};

import { registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import { createBackgroundTasks } from './backgroundTasks';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 'success', Failed: 'failure' },
  registerTaskAsync: jest.fn(),
}));

test('registers the task that it defines, with an hourly interval', () => {
  createBackgroundTasks().setPeriodicTask(jest.fn());

  expect(registerTaskAsync).toHaveBeenLastCalledWith(defineTask.mock.lastCall[0], { minimumInterval: 60 });
});

test.each([
  ['success', () => Promise.resolve()],
  ['failure', () => Promise.reject(new Error('Storage failure'))],
])('reports %s to the system', async (expectedResult, task) => {
  createBackgroundTasks().setPeriodicTask(task);
  const [, runTask] = defineTask.mock.lastCall;

  expect(await runTask()).toBe(expectedResult);
});

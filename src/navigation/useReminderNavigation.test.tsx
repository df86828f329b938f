import { act, screen } from '@testing-library/react-native';

import { registerBackgroundTasks } from '@/runtime/registerBackgroundTasks';
import { signInTestUser } from '@test/account';
import { finishTransitions, press, renderApp } from '@test/renderApp';

const TREE = { Home: { Kitchen: { Paint: {} } } };

async function respondToReminder(services, taskId, action) {
  registerBackgroundTasks(services);
  await act(() => services.notifications.sendResponse(taskId, action));
  await finishTransitions();
}

test('opens the level of a tapped reminder', async () => {
  const { services } = await renderApp({ tree: TREE });

  await respondToReminder(services, 'Paint', 'Open');

  expect(screen.getByRole('checkbox', { name: 'Paint' })).toBeOnTheScreen();
});

test('opens the level of the reminder that launched the app', async () => {
  await renderApp({
    tree: TREE,
    prepareServices({ notifications }) {
      jest.spyOn(notifications, 'subscribeToOpen').mockImplementationOnce((listener) => {
        listener('Paint');
        return jest.fn();
      });
    },
  });

  expect(screen.getByRole('checkbox', { name: 'Paint' })).toBeOnTheScreen();
});

test('completes the task from its reminder, with Undo', async () => {
  const { services, runtime } = await renderApp({ tree: TREE });
  const { tree } = runtime.taskStore.getState();

  await respondToReminder(services, 'Paint', 'Complete');
  expect(tree.getTask('Paint').done).toBe(true);

  await press('Undo');
  expect(tree.getTask('Paint').done).toBe(false);
});

test('syncs in the periodic background task', async () => {
  const { services } = await renderApp({ prepareRuntime: signInTestUser });
  registerBackgroundTasks(services);
  const pullCount = services.network.getRequests('GET /sync/pull').length;

  await act(() => services.backgroundTasks.runPeriodicTask());

  expect(services.network.getRequests('GET /sync/pull')).toHaveLength(pullCount + 1);
});

import { render, screen } from '@testing-library/react-native';

import { createApp } from '@/App';
import * as taskText from '@/i18n/taskText';
import { createTestServices, finishTransitions, press, renderApp } from '@test/renderApp';
import { openLevel, queryRow } from '@test/rows';

// Both failures are logged on purpose.
beforeEach(() => console.error.mockImplementation(() => undefined));

async function renderFailedStartup() {
  const { services } = await createTestServices();
  jest.useFakeTimers();
  jest.spyOn(services, 'openDatabase').mockRejectedValueOnce(new Error('disk I/O error'));
  const App = createApp(services);
  render(<App />);
  await finishTransitions();
}

async function renderCrashedLevel() {
  await renderApp({ tree: { Flat: { Paint: {} } } });
  const describeTask = jest.spyOn(taskText, 'describeTask').mockImplementation(() => {
    throw new Error('render failure');
  });
  await openLevel('Flat');
  describeTask.mockRestore();
}

test('a storage failure shows the recovery screen', async () => {
  await renderFailedStartup();

  expect(screen.getByText('Your lists couldn’t be opened')).toBeOnTheScreen();
});

test('a retry after a storage failure starts the app', async () => {
  await renderFailedStartup();

  await press('Try again');

  expect(screen.queryByText('Your lists couldn’t be opened')).toBeNull();
});

test('a render crash shows the recovery screen', async () => {
  await renderCrashedLevel();

  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
});

test('a retry after a render crash shows the same lists', async () => {
  await renderCrashedLevel();

  await press('Try again');

  expect(queryRow('Flat')).toBeOnTheScreen();
});

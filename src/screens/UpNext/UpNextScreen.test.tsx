import { screen } from '@testing-library/react-native';

import { createDeadline } from '@/domain/deadline';
import { advanceTime, press, renderApp } from '@test/renderApp';
import { getTaskTitles, queryRow, swipeRow } from '@test/rows';

const createDueTask = (day) => ({ $: createDeadline(new Date(2027, 11, day), true) });
const TREE = {
  Home: { Kitchen: { Tile: createDueTask(18), Paint: createDueTask(14) } },
  Trip: { Pack: createDueTask(15) },
};

async function renderUpNext(tree = TREE) {
  await renderApp({ tree });
  await press(/^Up next/);
}

test('Home counts overdue tasks and those due today', async () => {
  await renderApp({ tree: TREE });

  expect(screen.getByRole('button', { name: 'Up next, 1 overdue, 1 today' })).toBeOnTheScreen();
});

test('a task becomes overdue when its time passes', async () => {
  await renderApp({ tree: { Home: { Call: { $: createDeadline(new Date(2027, 11, 15, 12), false) } } } });

  await advanceTime(90_000);

  expect(screen.getByRole('button', { name: 'Up next, 1 overdue' })).toBeOnTheScreen();
});

test('lists the tasks of all lists by deadline', async () => {
  await renderUpNext();

  expect(getTaskTitles()).toEqual(['Paint', 'Pack', 'Tile']);
});

test('a row names its path', async () => {
  await renderUpNext();

  expect(queryRow('Paint')).toHaveAccessibleName(/Home › Kitchen$/);
});

test('completing the last task of a section removes the section', async () => {
  await renderUpNext();

  await swipeRow('Paint', [100]);
  await advanceTime(500);

  expect(screen.queryByRole('heading', { name: 'Overdue' })).toBeNull();
});

test('shows an empty state when nothing is due', async () => {
  await renderUpNext({ Home: { Paint: {} } });

  expect(screen.getByText('Nothing due soon')).toBeOnTheScreen();
});

import { screen } from '@testing-library/react-native';
import { subDays } from 'date-fns/subDays';

import { getChildTitles } from '@test/edits';
import { press, renderApp } from '@test/renderApp';

const NOW = new Date(2027, 11, 15, 12);

/** `ageDaysById` gives the rows to delete, and how many days ago. */
async function renderRecentlyDeleted(ageDaysById) {
  const { runtime } = await renderApp({
    now: NOW,
    tree: { Home: { Kitchen: { Measure: {}, Paint: { Sand: {}, Prime: {} }, Tile: {} } } },
    prepareRuntime: ({ taskStore }) =>
      taskStore.getState().commitChanges(
        Object.entries(ageDaysById).map(([entityId, ageDays]) => ({
          entity: entityId === 'Home' ? 'list' : 'task',
          entityId,
          op: 'delete',
          payload: { updatedAt: subDays(NOW, ageDays).toISOString() },
        })),
      ),
  });
  await press('Settings');
  await press('Recently deleted');
  return runtime.taskStore.getState().tree;
}

test('shows the path, size and days left of a deleted subtree', async () => {
  await renderRecentlyDeleted({ Paint: 2 });

  for (const text of ['Home › Kitchen', '2 subtasks', '28 days left'])
    expect(screen.getByText(text)).toBeOnTheScreen();
});

test('omits what was deleted 30 days ago', async () => {
  await renderRecentlyDeleted({ Paint: 30 });

  expect(screen.getByText('Nothing to restore')).toBeOnTheScreen();
});

test('restores a task at its earlier position', async () => {
  const tree = await renderRecentlyDeleted({ Paint: 2 });

  await press('Restore “Paint”');

  expect(getChildTitles(tree, 'Kitchen')).toEqual(['Measure', 'Paint', 'Tile']);
});

test('restores a task to the top level when its parent is deleted too', async () => {
  const tree = await renderRecentlyDeleted({ Paint: 2, Kitchen: 1 });

  await press('Restore “Paint”');

  expect(getChildTitles(tree, 'Home')).toEqual(['Paint']);
  expect(screen.getByText('Restored “Paint” to the top level of “Home”')).toBeOnTheScreen();
});

test('says when restoring a task also restores its list', async () => {
  await renderRecentlyDeleted({ Paint: 2, Home: 1 });

  await press('Restore “Paint”');

  expect(screen.getByText('Restored “Paint” and its list “Home”')).toBeOnTheScreen();
});

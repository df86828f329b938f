import { screen } from '@testing-library/react-native';

import { advanceTime, finishTransitions, press, renderApp } from '@test/renderApp';
import { getTaskTitles, openLevel, queryRow, swipeRow } from '@test/rows';

const DONE = { $: { done: true } };
const DELETE_SWIPE = [-200];

async function renderLevel() {
  const app = await renderApp({
    tree: { Home: { Measure: {}, Paint: { Sand: DONE, Prime: {} }, Tile: {} } },
  });
  await openLevel('Home');
  return app;
}

const queryUndoButton = () => screen.queryByRole('button', { name: 'Undo' });

test('the snackbar names the deleted task and counts its subtasks', async () => {
  await renderLevel();

  await swipeRow('Paint', DELETE_SWIPE);

  expect(screen.getByText('Deleted “Paint” and 2 subtasks')).toBeOnTheScreen();
});

test('Undo restores a subtree at its position, with its progress', async () => {
  await renderLevel();
  await swipeRow('Paint', DELETE_SWIPE);

  await press('Undo');

  expect(getTaskTitles()).toEqual(['Measure', 'Paint', 'Tile']);
  expect(queryRow('Paint, Open, 50% done')).toBeOnTheScreen();
});

test('Undo after "complete all" gives each subtask its earlier state', async () => {
  await renderLevel();
  await press('Paint', 'checkbox');
  await press('Yes, complete all');

  await press('Undo');

  expect(queryRow('Paint, Open, 50% done')).toBeOnTheScreen();
});

test('several deletes undo newest first', async () => {
  await renderLevel();
  await swipeRow('Measure', DELETE_SWIPE);
  await swipeRow('Tile', DELETE_SWIPE);

  await press('Undo');

  expect(getTaskTitles()).toEqual(['Paint', 'Tile']);
  expect(screen.getByText('Deleted “Measure”')).toBeOnTheScreen();
});

test('the snackbar survives navigation', async () => {
  await renderLevel();
  await swipeRow('Tile', DELETE_SWIPE);

  await press('Back');

  expect(queryUndoButton()).toBeOnTheScreen();
});

test('the snackbar disappears after 5 seconds', async () => {
  await renderLevel();
  await swipeRow('Tile', DELETE_SWIPE);

  await advanceTime(5_000);
  await finishTransitions();

  expect(queryUndoButton()).toBeNull();
});

test('the screen reader announces the snackbar', async () => {
  const { services } = await renderLevel();

  await swipeRow('Tile', DELETE_SWIPE);

  expect(services.screenReader.announcements).toContain(
    'Deleted “Tile”. Undo is at the bottom of the screen.',
  );
});

test('a delete is stored while its Undo is still offered', async () => {
  const { storage } = await renderLevel();
  await swipeRow('Paint', DELETE_SWIPE);

  const { taskStore } = await storage.openStores();

  expect(taskStore.getState().tree.getNode('Home').childIds).toEqual(['Measure', 'Tile']);
});

test('deleting the open level returns to its parent and offers Undo', async () => {
  await renderLevel();
  await openLevel('Paint');
  await press('Edit task');

  await press('Delete task');

  expect(getTaskTitles()).toEqual(['Measure', 'Tile']);
  expect(queryUndoButton()).toBeOnTheScreen();
});

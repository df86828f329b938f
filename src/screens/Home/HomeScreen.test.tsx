import { screen } from '@testing-library/react-native';

import { enterText, press, renderApp } from '@test/renderApp';
import { queryRow, runRowAction, swipeRow } from '@test/rows';

const tree = { Flat: { Paint: { $: { done: true } }, Tile: {} }, Trip: {} };

test('without lists, Home invites the first', async () => {
  await renderApp();

  expect(screen.getByText('No lists yet — add your first')).toBeOnTheScreen();
});

test('a card reads its progress, count and next task', async () => {
  await renderApp({ tree });

  expect(queryRow('Flat')).toHaveAccessibleName('Flat, 50% done, 1 of 2 done, Next: Tile');
});

test('a new list starts at 0%', async () => {
  await renderApp();
  await press('New list');
  await enterText('List name', 'Garden');

  await press('Create list');

  expect(queryRow('Garden, 0% done')).toBeOnTheScreen();
});

test('a blank list name is refused', async () => {
  await renderApp();
  await press('New list');

  await press('Create list');

  expect(screen.getByText('Enter a title.')).toBeOnTheScreen();
});

test('the list editor saves the name and the color', async () => {
  const { runtime } = await renderApp({ tree });
  await runRowAction('Trip', 'edit');
  await enterText('List name', 'Lisbon');
  await press('Amber', 'radio');

  await press('Save');

  expect(runtime.taskStore.getState().tree.getList('Trip')).toMatchObject({
    title: 'Lisbon',
    color: 'amber',
  });
});

test('moving a list stores the order in the settings', async () => {
  const { runtime } = await renderApp({ tree });

  await runRowAction('Trip', 'moveUp');

  expect(runtime.settingsStore.getState().settings.listOrder).toEqual(['Trip', 'Flat']);
});

test('Undo brings back a deleted list with its tasks', async () => {
  await renderApp({ tree });
  await swipeRow('Flat', [-200]);
  expect(queryRow('Flat')).toBeNull();

  await press('Undo');

  expect(queryRow('Flat, 50% done')).toBeOnTheScreen();
});

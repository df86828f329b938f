import { screen } from '@testing-library/react-native';

import { press, renderApp } from '@test/renderApp';
import { getTaskTitles, openLevel, queryRow } from '@test/rows';

async function renderMenu(...path) {
  const app = await renderApp({
    tree: { Trip: { Pack: { Socks: { $: { done: true } }, Hat: {} }, Book: {} } },
  });
  await openLevel(...path);
  await press('More actions');
  return app;
}

test('Duplicate shows a reopened copy after the task', async () => {
  await renderMenu('Trip', 'Pack');

  await press(/^Duplicate/);

  expect(getTaskTitles()).toEqual(['Pack', 'Pack', 'Book']);
  expect(queryRow('Pack, Open, 0% done')).toBeOnTheScreen();
});

test('Duplicate opens the copy of a list', async () => {
  await renderMenu('Trip');

  await press(/^Duplicate/);

  expect(screen.getByPlaceholderText('Add to Trip (copy)')).toBeOnTheScreen();
});

test('Uncheck all reopens tasks at every depth', async () => {
  await renderMenu('Trip');

  await press('Uncheck all');

  expect(queryRow('Pack, Open, 0% done')).toBeOnTheScreen();
});

test('Uncheck all is absent when nothing is checked', async () => {
  await renderMenu('Trip', 'Book');

  expect(screen.queryByRole('button', { name: 'Uncheck all' })).toBeNull();
});

test('Hide completed hides checked rows', async () => {
  await renderMenu('Trip', 'Pack');

  await press('Hide completed');

  expect(getTaskTitles()).toEqual(['Hat']);
});

test('Share as text shares the subtree of the level', async () => {
  const { services } = await renderMenu('Trip', 'Pack');

  await press('Share as text');

  expect(services.textSharing.sharedTexts).toEqual(['☐ Pack\n    ☑ Socks\n    ☐ Hat']);
});

test('Export list exports the list that contains the level', async () => {
  const { services } = await renderMenu('Trip', 'Pack');

  await press('Export list');
  await press(/^OPML/);

  expect(services.files.sharedFiles).toMatchObject([
    { name: 'Trip.opml', text: expect.stringContaining('Book') },
  ]);
});

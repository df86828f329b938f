import { screen, within } from '@testing-library/react-native';

import { enterText, finishTransitions, press, renderApp } from '@test/renderApp';
import { getTaskTitles, queryRow } from '@test/rows';

const TREE = {
  Flat: {
    Kitchen: { Café: {}, Tiles: { $: { notes: 'Hand-painted' } } },
    Carpet: { $: { deleted: true } },
  },
};

async function searchFor(query, tree = TREE) {
  await renderApp({ tree });
  await press('Search');
  await enterText('Search tasks and notes', query);
  await finishTransitions();
}

test('results ignore case and accents', async () => {
  await searchFor('CAFE');

  expect(getTaskTitles()).toEqual(['Café']);
});

test('results exclude deleted tasks', async () => {
  await searchFor('Ca');

  expect(getTaskTitles()).toEqual(['Café']);
});

test('a result shows its path', async () => {
  await searchFor('cafe');

  expect(screen.getByText('Flat › Kitchen')).toBeOnTheScreen();
});

test('a match in the notes shows an excerpt', async () => {
  await searchFor('paint');

  expect(within(queryRow('Tiles')).getByText('Hand-painted')).toBeOnTheScreen();
});

test('a result opens its level with the row highlighted', async () => {
  await searchFor('cafe');

  await press(/^Café, /);

  expect(within(queryRow('Café')).getByTestId('row-highlight')).toBeOnTheScreen();
});

test('a list result opens the list', async () => {
  await searchFor('flat');

  await press('Flat, List');

  expect(getTaskTitles()).toEqual(['Kitchen']);
});

test('a search whose result was opened can be repeated from the recent searches', async () => {
  await searchFor('cafe');
  for (const name of [/^Café, /, 'Lists', 'Search']) await press(name);

  await press('cafe');

  expect(getTaskTitles()).toEqual(['Café']);
});

test('without results the screen names the query', async () => {
  await searchFor('zebra');

  expect(screen.getByText('Nothing matches “zebra”')).toBeOnTheScreen();
});

test('the screen says when the results were capped', async () => {
  const boxes = Object.fromEntries(Array.from({ length: 201 }, (_, index) => [`Box ${index}`, {}]));

  await searchFor('box', { Flat: boxes });

  expect(screen.getByText(/Showing the first 200 results/)).toBeOnTheScreen();
});

import { screen, within } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';

import { press, renderApp } from '@test/renderApp';
import { getTaskTitles, openLevel, queryRow, swipeRow } from '@test/rows';

const DONE = { $: { done: true } };

async function renderLevel() {
  const app = await renderApp({
    tree: { Home: { Measure: DONE, Paint: { Sand: DONE, Prime: {} }, Tile: {} } },
  });
  await openLevel('Home');
  return app;
}

const getCheckbox = (name) => screen.getByRole('checkbox', { name });

test('a swipe to the right completes a task', async () => {
  await renderLevel();

  await swipeRow('Tile', [100]);

  expect(getCheckbox('Tile')).toBeChecked();
});

test('a swipe to the right reopens a completed task', async () => {
  await renderLevel();

  await swipeRow('Measure', [100]);

  expect(getCheckbox('Measure')).not.toBeChecked();
});

describe('the leading panel', () => {
  const HIDDEN = { includeHiddenElements: true };
  const getPanel = () => screen.getByTestId('swipe-leading-armed', HIDDEN);

  test('still says Complete after it completed the task', async () => {
    await renderLevel();

    await swipeRow('Tile', [100]);

    expect(within(getPanel()).getByText('Complete', HIDDEN)).toBeOnTheScreen();
  });

  test('says Reopen on the next swipe', async () => {
    await renderLevel();
    await swipeRow('Tile', [100]);

    await swipeRow('Tile', [40]);

    expect(within(getPanel()).getByText('Reopen', HIDDEN)).toBeOnTheScreen();
  });
});

test('a long swipe to the left deletes a task', async () => {
  await renderLevel();

  await swipeRow('Tile', [-160]);

  expect(getTaskTitles()).toEqual(['Measure', 'Paint']);
});

test('the distance that completes is too short to delete', async () => {
  await renderLevel();

  await swipeRow('Tile', [-100]);

  expect(queryRow('Tile')).toBeOnTheScreen();
});

test('moving back before the release cancels the swipe', async () => {
  await renderLevel();

  await swipeRow('Tile', [120, 40]);

  expect(getCheckbox('Tile')).not.toBeChecked();
});

test('a swipe that the system cancels runs no action', async () => {
  await renderLevel();

  await swipeRow('Tile', [-200], State.CANCELLED);

  expect(queryRow('Tile')).toBeOnTheScreen();
});

test.each([
  [
    [90, 100, 120],
    ['light', 'success'],
  ],
  [
    [-150, -160, -200],
    ['light', 'warning'],
  ],
])('a swipe through %j plays the haptics %j', async (offsets, expectedEffects) => {
  const { services } = await renderLevel();

  await swipeRow('Tile', offsets);

  expect(services.haptics.playedEffects).toEqual(expectedEffects);
});

describe('completing a parent with open subtasks', () => {
  test.each([
    ['Yes, complete all', 'Completed, 100% done'],
    ['No, only this task', 'Completed, 50% done'],
    ['Cancel', 'Open, 50% done'],
  ])('"%s" leaves it as "%s"', async (answer, expectedStatus) => {
    await renderLevel();
    await swipeRow('Paint', [100]);

    await press(answer);

    expect(queryRow(`Paint, ${expectedStatus}`)).toBeOnTheScreen();
  });

  test('its checkbox asks the same question', async () => {
    await renderLevel();

    await press('Paint', 'checkbox');

    expect(screen.getByText('“Paint” still has 1 open subtask.')).toBeOnTheScreen();
  });
});

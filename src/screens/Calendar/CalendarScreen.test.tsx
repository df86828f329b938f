import { act, screen } from '@testing-library/react-native';
import { t } from 'i18next';

import { createErrorResponse, simulateTimeout } from '@test/fakeNetwork';
import { finishTransitions, press, renderApp } from '@test/renderApp';
import { getTaskTitles, openLevel, swipeRow } from '@test/rows';

const CHRISTMAS = { date: '2027-12-25', localName: '1. Weihnachtstag', name: 'Christmas Day' };

const buildDueTask = (day) => ({ $: { deadline: `2027-12-${day}T00:00:00.000Z`, allDay: true } });
const TREE = { Trip: { Pack: buildDueTask(15), Travel: { 'Check in': buildDueTask(25) } } };

async function renderCalendar({
  tree = TREE,
  preferences,
  response = [CHRISTMAS],
  isConnected = true,
  isRtl = false,
} = {}) {
  const app = await renderApp({
    tree,
    prepareServices({ deviceLocale, layoutDirection, network }) {
      deviceLocale.setPreferences(preferences);
      layoutDirection.isRtl = isRtl;
      network.setRoute('GET /holidays', response);
      network.setConnected(isConnected);
    },
  });
  await press(t('home.calendar'));
  return app;
}

test('opens on today’s tasks', async () => {
  await renderCalendar();

  expect(screen.getByLabelText('Wednesday, December 15, Today, 1 task due, Selected')).toBeOnTheScreen();
  expect(getTaskTitles()).toEqual(['Pack']);
});

test('a day lists its holidays, and its tasks with their paths', async () => {
  await renderCalendar();

  await press('Saturday, December 25, Holiday: 1. Weihnachtstag, 1 task due');

  expect(screen.getByText('Christmas Day')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Check in, .*Trip › Travel$/ })).toBeOnTheScreen();
});

test('a task opens its level', async () => {
  await renderCalendar();

  await openLevel('Pack');

  expect(getTaskTitles()).toEqual(['Pack', 'Travel']);
});

test('completing the last task empties the day', async () => {
  await renderCalendar();

  await press('Pack', 'checkbox');

  expect(screen.getByText('Nothing due')).toBeOnTheScreen();
});

test('renders only the first rows of a day with 2,000 tasks', async () => {
  const tasks = Array.from({ length: 2000 }, (_, index) => [`Task ${index}`, buildDueTask(15)]);

  await renderCalendar({ tree: { Trip: Object.fromEntries(tasks) } });

  expect(screen.getByLabelText(/December 15, Today, 2,000 tasks due/)).toBeOnTheScreen();
  expect(getTaskTitles().length).toBeLessThan(30);
});

test('an arrow announces the new month', async () => {
  const { services } = await renderCalendar();

  await press('Previous month');

  expect(services.screenReader.announcements).toContain('November 2027');
});

test.each([
  ['en-US', -80, /2028/],
  ['en-US', 80, /November/],
  ['en-US', 30, /December 2027/],
  ['ar-EG', 80, /2028/],
])('in %s, a swipe of %i points shows %s', async (languageTag, offset, name) => {
  await renderCalendar({ preferences: { languageTags: [languageTag] }, isRtl: languageTag === 'ar-EG' });

  await swipeRow('month', [offset]);

  expect(screen.getAllByRole('heading')[0]).toHaveTextContent(name);
});

test('Today returns from another month', async () => {
  await renderCalendar();
  await press('Next month');

  await press('Go to today');

  expect(getTaskTitles()).toEqual(['Pack']);
});

test('shows the tasks while the holidays load', async () => {
  await renderCalendar({ response: simulateTimeout });

  expect(screen.getByText('Loading holidays…')).toBeOnTheScreen();
  expect(getTaskTitles()).toEqual(['Pack']);
});

test('offline without a cache, shows the tasks and a notice', async () => {
  await renderCalendar({ isConnected: false });

  expect(screen.getByText(/You’re offline, so only tasks are shown/)).toBeOnTheScreen();
  expect(getTaskTitles()).toEqual(['Pack']);
});

test('loads the holidays when the connection returns', async () => {
  const { services } = await renderCalendar({ isConnected: false });

  act(() => services.network.setConnected(true));
  await finishTransitions();

  expect(screen.getByText('1. Weihnachtstag')).toBeOnTheScreen();
});

test('retries after a server error', async () => {
  const { services } = await renderCalendar({ response: createErrorResponse(503) });
  services.network.setRoute('GET /holidays', [CHRISTMAS]);

  await press('Try again');

  expect(screen.getByText('1. Weihnachtstag')).toBeOnTheScreen();
});

test('offers the 32 countries in an unsupported region', async () => {
  await renderCalendar({ preferences: { regionCode: 'NZ' } });

  await press('Holiday country: Choose country');

  expect(screen.getAllByRole('radio')).toHaveLength(32);
});

import { createDeadline } from '@/domain/deadline';
import { setTaskDone, updateTask } from '@/domain/edits';
import { PALETTES } from '@/theme/colors';
import { buildDueTask, startDevice, waitForReconcile } from '@test/reconcilers';

const TREE = {
  Home: {
    $: { color: 'rose' },
    Undated: {},
    Urgent: { $: { priority: 'high' } },
    Tomorrow: buildDueTask(24 * 60),
    Soon: buildDueTask(60),
    Overdue: buildDueTask(-60),
  },
};

function getRows({ widget }, date = new Date()) {
  return widget.getTimeline().findLast(({ startMs }) => startMs <= date.getTime()).content.rows;
}

test('shows the 4 next open tasks by deadline, then by priority', async () => {
  const device = await startDevice(TREE);

  expect(getRows(device).map(({ title, dueLabel }) => [title, dueLabel])).toEqual([
    ['Overdue', 'Late'],
    ['Soon', '13:00'],
    ['Tomorrow', 'Thu'],
    ['Urgent', ''],
  ]);
});

test('gives a row the link of its task', async () => {
  const device = await startDevice(TREE);

  expect(getRows(device)[0].url).toBe('stepwell://task/Overdue');
});

test('gives a row the color of its list', async () => {
  const device = await startDevice(TREE);

  expect(getRows(device)[0].dotColor).toEqual({
    light: PALETTES.light.rose.main,
    dark: PALETTES.dark.rose.main,
  });
});

test.each([
  ['2029', new Date(2028, 6, 20)],
  ['Jul 20', new Date(2029, 6, 13, 23, 59)],
  ['Fri', new Date(2029, 6, 19, 23, 59)],
  ['Today', new Date(2029, 6, 20)],
  ['Today', new Date(2029, 6, 20, 23, 59)],
  ['Late', new Date(2029, 6, 21)],
])('labels an all-day deadline on 20 July 2029 "%s" at %s, without the app', async (expectedLabel, date) => {
  const device = await startDevice({ Home: { Paint: { $: createDeadline(new Date(2029, 6, 20), true) } } });

  expect(getRows(device, date)[0].dueLabel).toBe(expectedLabel);
});

test('replaces a completed task with the next one', async () => {
  const device = await startDevice(TREE);

  await device.applyEdit(setTaskDone, { taskId: 'Overdue', done: true });

  expect(getRows(device).map(({ title }) => title)).toEqual(['Soon', 'Tomorrow', 'Urgent', 'Undated']);
});

test('does not redraw after an edit to a task that it does not show', async () => {
  const device = await startDevice(TREE);
  const timeline = device.widget.getTimeline();

  await device.applyEdit(updateTask, { taskId: 'Undated', title: 'Renamed' });

  expect(device.widget.getTimeline()).toBe(timeline);
});

test('follows the 24-hour setting of the device', async () => {
  const device = await startDevice(TREE);

  device.deviceLocale.setPreferences({ uses24HourClock: false });
  await waitForReconcile();

  expect(getRows(device)[1].dueLabel).toMatch(/^1:00\sPM$/);
});

test('is empty after sign-out', async () => {
  const device = await startDevice(TREE);

  await device.syncStorage.clearAccountData();
  await waitForReconcile();

  expect(getRows(device)).toEqual([]);
});

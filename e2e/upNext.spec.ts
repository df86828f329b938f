import { expect, test } from './support/fixtures';

const LISTS = [
  {
    title: 'Thesis',
    children: [
      'Write the abstract',
      {
        title: 'Chapter 3',
        children: [
          { title: 'Rerun survey', due: { dayOffset: -2 } },
          { title: 'Method', done: true },
        ],
      },
    ],
  },
  { title: 'Trip', children: [{ title: 'Pack', due: { dayOffset: 3 } }] },
];

test.beforeEach(({ device }) => device.launch({ lists: LISTS }));

test('a list card names its most urgent task at any depth', async ({ device }) => {
  await expect(device.getRow('Thesis')).toContainText('Next: Rerun survey');
});

test('the header of a nested level counts its leaves', async ({ device }) => {
  await device.openLevel('Thesis');

  await expect(device.page.getByText('1 of 3 steps in all')).toBeVisible();
});

test('a swipe in Up next completes an overdue task, and Undo brings it back', async ({ device }) => {
  await device.tapButton('Up next, 1 overdue');

  await device.touch.swipeRight(device.getRow('Rerun survey'));
  await expect.poll(() => device.getTaskTitles()).toEqual(['Pack']);

  await device.tapButton('Undo');
  await expect.poll(() => device.getTaskTitles()).toEqual(['Rerun survey', 'Pack']);
});

test('a row in Up next opens the level that contains it', async ({ device }) => {
  await device.getRow('Up next').tap();

  await device.getRow('Rerun survey').tap();

  await expect.poll(() => device.getTaskTitles()).toEqual(['Rerun survey', 'Method']);
});

import { buildTree } from '@test/factories';

import { getAdjacentMonthDay, getMonthWeeks, getTaskIdsByDay } from './calendarMonth';
import { createDeadline } from './deadline';

const JULY = new Date(2027, 6, 1);

const buildDueTask = (date) => ({ $: createDeadline(date, false) });

test.each([
  [0, [27, 28, 29, 30, 1, 2, 3]],
  [1, [28, 29, 30, 1, 2, 3, 4]],
  [6, [26, 27, 28, 29, 30, 1, 2]],
])('starts the first week on weekday %i', (firstWeekday, expectedDays) => {
  const [firstWeek] = getMonthWeeks(JULY, firstWeekday);

  expect(firstWeek.map((date) => date.getDate())).toEqual(expectedDays);
});

test.each([
  [4, new Date(2027, 1, 1)],
  [6, new Date(2027, 4, 1)],
])('covers a month with %i weeks', (weekCount, month) => {
  expect(getMonthWeeks(month, 1)).toHaveLength(weekCount);
});

test('puts an all-day deadline on its date in any time zone', () => {
  const tree = buildTree({ Home: { Paint: { $: { deadline: '2027-07-20T00:00:00.000Z', allDay: true } } } });

  expect([...getTaskIdsByDay(tree, JULY)]).toEqual([[20, ['Paint']]]);
});

test('groups timed deadlines by local day, within the month only', () => {
  const tree = buildTree({
    Home: {
      June: buildDueTask(new Date(2027, 5, 30, 23, 59)),
      Noon: buildDueTask(new Date(2027, 6, 1, 12)),
      Midnight: buildDueTask(new Date(2027, 6, 1)),
      Last: buildDueTask(new Date(2027, 6, 31, 23, 59)),
      August: buildDueTask(new Date(2027, 7, 1)),
    },
  });

  expect(Object.fromEntries(getTaskIdsByDay(tree, JULY))).toEqual({ 1: ['Midnight', 'Noon'], 31: ['Last'] });
});

describe('getAdjacentMonthDay', () => {
  const today = new Date(2027, 6, 20);

  test('selects the first of a shorter month', () => {
    expect(getAdjacentMonthDay(new Date(2027, 0, 31), 1, today)).toEqual(new Date(2027, 1, 1));
  });

  test('selects today in its month', () => {
    expect(getAdjacentMonthDay(new Date(2027, 7, 1), -1, today)).toBe(today);
  });

  test.each([
    [-1, new Date(2000, 0, 1)],
    [1, new Date(2100, 11, 1)],
  ])('returns null for monthOffset=%i at the end of the supported years', (monthOffset, date) => {
    expect(getAdjacentMonthDay(date, monthOffset, today)).toBeNull();
  });
});

import {
  createDeadline,
  getDayKey,
  getDeadlineDate,
  getReminderDate,
  isOverdue,
  validateDeadline,
} from './deadline';

const JULY_20 = { deadline: '2025-07-20T00:00:00.000Z', allDay: true };

test.each([0, 23])(
  'stores an all-day deadline picked at hour %i as midnight UTC of its local day',
  (hour) => {
    expect(createDeadline(new Date(2025, 6, 20, hour), true)).toEqual(JULY_20);
  },
);

test('shows an all-day deadline on its own date in the local time zone', () => {
  expect(getDayKey(getDeadlineDate(JULY_20))).toBe('2025-07-20');
});

test('keeps the instant of a deadline with a time', () => {
  const date = new Date(2025, 6, 20, 8, 30);

  expect(getDeadlineDate(createDeadline(date, false))).toEqual(date);
});

test('makes an all-day task overdue only after its local day', () => {
  expect(isOverdue(JULY_20, new Date(2025, 6, 20, 23, 59))).toBe(false);
  expect(isOverdue(JULY_20, new Date(2025, 6, 21))).toBe(true);
});

test('never reports a done task as overdue', () => {
  expect(isOverdue({ ...JULY_20, done: true }, new Date(2026, 0))).toBe(false);
});

test.each([
  [1999, 'deadline_out_of_range'],
  [2000, null],
  [2100, null],
  [2101, 'deadline_out_of_range'],
])('validates the year %i as %s', (year, expected) => {
  expect(validateDeadline(createDeadline(new Date(year, 0, 1), false))).toBe(expected);
});

test('counts a reminder back from the time of the deadline', () => {
  const task = { ...createDeadline(new Date(2025, 6, 20, 15), false), reminderOffsetMin: 5 };

  expect(getReminderDate(task)).toEqual(new Date(2025, 6, 20, 14, 55));
});

test('counts an all-day reminder back from 09:00 local time', () => {
  expect(getReminderDate({ ...JULY_20, reminderOffsetMin: 30 })).toEqual(new Date(2025, 6, 20, 8, 30));
});

import { parseDeadlineText } from './deadlineText';

test.each([
  '2027-07-20',
  '2027/7/20',
  '20.07.2027',
  '20/07/2027',
  '7/20/2027',
  'Jul 20, 2027',
  '20 july 2027',
])('reads "%s" as an all-day deadline', (text) => {
  expect(parseDeadlineText(text)).toEqual({ deadline: '2027-07-20T00:00:00.000Z', allDay: true });
});

test.each(['2027-07-20 15:30', '2027-07-20T15:30:00', 'Jul 20 2027 at 3:30 pm'])(
  'reads "%s" as a local time',
  (text) => {
    expect(parseDeadlineText(text)).toEqual({
      deadline: new Date(2027, 6, 20, 15, 30).toISOString(),
      allDay: false,
    });
  },
);

test('applies a UTC offset', () => {
  expect(parseDeadlineText('2027-07-20T15:30+02:00').deadline).toBe('2027-07-20T13:30:00.000Z');
});

test.each(['01/02/2027', '2027-02-30', '1999-12-31', 'Jul 20', 'every day'])(
  'returns null for "%s"',
  (text) => {
    expect(parseDeadlineText(text)).toBeNull();
  },
);

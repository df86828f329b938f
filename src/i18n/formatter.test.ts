import '.';

import { getFormatter } from './formatter';

const CHRISTMAS_EVENING = new Date(2027, 11, 25, 18, 5);

const createFormatter = (language, regionCode, uses24HourClock = true) =>
  getFormatter(language, { regionCode, uses24HourClock });

test.each([
  ['en', 'US', 'December 25, 2027'],
  ['en', 'GB', '25 December 2027'],
  ['de', 'US', '25. Dezember 2027'],
  ['ja', null, '2027年12月25日'],
  ['ar', 'SA', '25 ديسمبر 2027'],
])('formats a Gregorian date in %s for the region %s', (language, regionCode, expected) => {
  expect(createFormatter(language, regionCode).formatDate(CHRISTMAS_EVENING, 'long')).toBe(expected);
});

test.each([
  ['de', 'DE', '1.234.567'],
  ['en', 'IN', '12,34,567'],
  ['ar', 'EG', '1,234,567'],
])('formats a number in %s for the region %s', (language, regionCode, expected) => {
  expect(createFormatter(language, regionCode).formatNumber(1_234_567)).toBe(expected);
});

test('uses Latin digits where Intl ignores the numbering system', () => {
  const regionalFormat = new Intl.NumberFormat('ar-KW');
  const constructor = jest.spyOn(Intl, 'NumberFormat').mockReturnValue(regionalFormat);

  const formatter = createFormatter('ar', 'KW');
  constructor.mockRestore();

  expect(regionalFormat.format(905)).toBe('٩٠٥');
  expect(formatter.formatNumber(905)).toBe('905');
});

test('puts the percent sign first in Turkish', () => {
  expect(createFormatter('tr', 'TR').formatPercent(29)).toBe('%29');
});

test.each([
  [true, /^18:05$/],
  [false, /^6:05\sPM$/],
])('formats a time with uses24HourClock=%s', (uses24HourClock, expected) => {
  expect(createFormatter('en', 'US', uses24HourClock).formatTime(CHRISTMAS_EVENING)).toMatch(expected);
});

test.each([
  [new Date(2027, 11, 26), 'Yesterday'],
  [new Date(2027, 11, 25, 23, 59), 'Today'],
  [new Date(2027, 11, 24), 'Tomorrow'],
  [new Date(2027, 11, 19), 'Sat'],
  [new Date(2027, 11, 18), 'Dec 25'],
  [new Date(2026, 11, 25), 'Dec 25, 2027'],
])('on %j, names 25 December 2027 "%s"', (now, expected) => {
  expect(createFormatter('en', 'US').formatRelativeDay(CHRISTMAS_EVENING, now)).toBe(expected);
});

test('constructs each date format once', () => {
  const constructor = jest.spyOn(Intl, 'DateTimeFormat');

  createFormatter('fr', 'CA').formatDate(new Date(2027, 0, 1), 'medium');
  createFormatter('fr', 'CA').formatDate(new Date(2027, 6, 1), 'medium');

  expect(constructor).toHaveBeenCalledTimes(1);
  constructor.mockRestore();
});

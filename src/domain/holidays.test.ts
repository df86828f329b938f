import { getGridName, needsEnglishNames, resolveHolidayCountry } from './holidays';

test.each([
  ['JP', 'DE', 'JP'],
  [null, 'DE', 'DE'],
  [null, 'NZ', null],
  [null, null, null],
])('the setting %s in the region %s gives the country %s', (countrySetting, regionCode, expected) => {
  expect(resolveHolidayCountry(countrySetting, regionCode)).toBe(expected);
});

test.each([
  ['AT', 'de', false],
  ['JP', 'de', true],
  ['DE', 'en', true],
])('needsEnglishNames(%s, %s) is %s', (country, language, expected) => {
  expect(needsEnglishNames(country, language)).toBe(expected);
});

test.each([
  ['1. Weihnachtstag', true, '1. Weihnachtstag'],
  ['क्रिसमस', true, 'Christmas Day'],
  ['क्रिसमस', false, 'क्रिसमस'],
])('the grid name of %s with needsEnglishName=%s is %s', (localName, needsEnglishName, expected) => {
  expect(getGridName({ localName, name: 'Christmas Day' }, needsEnglishName)).toBe(expected);
});

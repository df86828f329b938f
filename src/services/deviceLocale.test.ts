import { getCalendars, getLocales } from 'expo-localization';
import { AppState } from 'react-native';

import { createDeviceLocale } from './deviceLocale';

jest.mock('expo-localization', () => ({
  ...jest.requireActual('expo-localization'),
  getCalendars: jest.fn(),
  getLocales: jest.fn(),
}));

const returnToForeground = () => AppState.addEventListener.mock.lastCall[1]('active');

beforeEach(() => {
  getLocales.mockReturnValue([{ languageTag: 'ar-EG', regionCode: 'EG' }, { languageTag: 'en-US' }]);
  getCalendars.mockReturnValue([{ uses24hourClock: false, firstWeekday: 7, timeZone: 'Africa/Cairo' }]);
});

test('reads the preferences, with Saturday as weekday 6', () => {
  expect(createDeviceLocale().getPreferences()).toEqual({
    languageTags: ['ar-EG', 'en-US'],
    regionCode: 'EG',
    uses24HourClock: false,
    firstWeekday: 6,
    timeZone: 'Africa/Cairo',
  });
});

test('reports a change made while the app was in the background', () => {
  const deviceLocale = createDeviceLocale();
  const listener = jest.fn();
  deviceLocale.subscribe(listener);

  getCalendars.mockReturnValue([{ uses24hourClock: true, firstWeekday: 7 }]);
  returnToForeground();

  expect(listener).toHaveBeenCalledTimes(1);
  expect(deviceLocale.getPreferences().uses24HourClock).toBe(true);
});

test('keeps the reference of unchanged preferences', () => {
  const deviceLocale = createDeviceLocale();
  const preferences = deviceLocale.getPreferences();

  returnToForeground();

  expect(deviceLocale.getPreferences()).toBe(preferences);
});

test('keeps launchTimeZone when the time zone changes', () => {
  const deviceLocale = createDeviceLocale();

  getCalendars.mockReturnValue([{ timeZone: 'Asia/Tokyo' }]);
  returnToForeground();

  expect(deviceLocale.getPreferences().timeZone).toBe('Asia/Tokyo');
  expect(deviceLocale.launchTimeZone).toBe('Africa/Cairo');
});

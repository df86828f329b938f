import { NavigationBar } from 'expo-navigation-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance, Platform } from 'react-native';

import { SAMPLE_DYNAMIC_COLORS } from '@test/dynamicColors';

import { createAppearance } from './appearance';

jest.mock('@pchmn/expo-material3-theme', () => ({ getMaterial3Theme: jest.fn() }));
jest.mock('expo-navigation-bar', () => ({ NavigationBar: { setStyle: jest.fn() } }));
jest.mock('expo-system-ui', () => ({ setBackgroundColorAsync: jest.fn() }));

const BLACK_THEME = { followsSystem: false, isDark: true, backgroundColor: '#000000' };

const materialTheme = jest.requireMock('@pchmn/expo-material3-theme');
const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');

beforeEach(() => jest.clearAllMocks());

test.each([
  [true, SAMPLE_DYNAMIC_COLORS.purple],
  [false, null],
])('reads the dynamic colors with isDynamicThemeSupported=%s', (isSupported, expected) => {
  materialTheme.isDynamicThemeSupported = isSupported;
  materialTheme.getMaterial3Theme.mockReturnValue(SAMPLE_DYNAMIC_COLORS.purple);

  expect(createAppearance().getDynamicColors()).toBe(expected);
});

test.each([
  [false, 'dark'],
  [true, 'unspecified'],
])('with followsSystem=%s, sets the native color scheme to %s', (followsSystem, expected) => {
  createAppearance().applyTheme({ ...BLACK_THEME, followsSystem });

  expect(setColorScheme).toHaveBeenCalledWith(expected);
});

test('sets the background of the root view', () => {
  createAppearance().applyTheme(BLACK_THEME);

  expect(setBackgroundColorAsync).toHaveBeenCalledWith('#000000');
});

test('gives a dark theme light navigation buttons, on Android only', () => {
  createAppearance().applyTheme(BLACK_THEME);

  expect(NavigationBar.setStyle.mock.calls).toEqual(Platform.select({ android: [['light']], ios: [] }));
});

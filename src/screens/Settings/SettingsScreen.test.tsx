import { act, screen } from '@testing-library/react-native';

import { PALETTES, SURFACES } from '@/theme/colors';
import { SAMPLE_DYNAMIC_COLORS } from '@test/dynamicColors';
import { enterText, press, renderApp } from '@test/renderApp';

async function renderSettings({ settings = {}, dynamicColors = null } = {}) {
  const app = await renderApp({
    prepareServices: ({ appearance }) => appearance.setDynamicColors(dynamicColors),
    prepareRuntime: ({ settingsStore }) => settingsStore.getState().updateSettings(settings),
  });
  await press('Settings');
  return { ...app, getSettings: () => app.runtime.settingsStore.getState().settings };
}

/** Opens a sheet and returns its Cancel label, which has the accent color. */
async function showAccentedText() {
  await press('Language, English');
  return screen.getByText('Cancel');
}

test('a theme applies at once, to the system’s views too', async () => {
  const { services } = await renderSettings();

  await press('Pitch-black', 'radio');

  expect(screen.getByText('Appearance')).toHaveStyle({ color: SURFACES.black.text });
  expect(services.appearance.appliedTheme).toEqual({
    followsSystem: false,
    isDark: true,
    backgroundColor: '#000000',
  });
});

test('dynamic colors follow the wallpaper', async () => {
  const { services } = await renderSettings({ dynamicColors: SAMPLE_DYNAMIC_COLORS.purple });
  await press(/^Dynamic colors/, 'switch');

  act(() => services.appearance.setDynamicColors(SAMPLE_DYNAMIC_COLORS.red));

  expect(await showAccentedText()).toHaveStyle({ color: SAMPLE_DYNAMIC_COLORS.red.light.primary });
});

test('choosing an accent replaces the dynamic colors', async () => {
  await renderSettings({ settings: { dynamicColor: true }, dynamicColors: SAMPLE_DYNAMIC_COLORS.purple });

  await press('Rose', 'radio');

  expect(await showAccentedText()).toHaveStyle({ color: PALETTES.light.rose.main });
});

describe('on a device without dynamic colors', () => {
  test('the switch is off and disabled, and says why', async () => {
    await renderSettings({ settings: { dynamicColor: true } });

    expect(screen.getByRole('switch', { name: /Needs Android 12 or later/, checked: false })).toBeDisabled();
  });

  test('choosing an accent keeps dynamic colors on for other devices', async () => {
    const { getSettings } = await renderSettings({ settings: { dynamicColor: true } });

    await press('Rose', 'radio');

    expect(getSettings()).toMatchObject({ accent: 'rose', dynamicColor: true });
  });
});

test('the language can return to the device’s', async () => {
  const { getSettings } = await renderSettings({ settings: { language: 'en' } });

  await press('Language, English');
  await press('Device default, English', 'radio');

  expect(getSettings().language).toBeNull();
});

test('the holiday country can be searched without accents', async () => {
  await renderSettings();
  await press('Holidays, United States');

  await enterText('Search countries', 'turk');
  await press(/./, 'radio');

  expect(screen.getByRole('button', { name: 'Holidays, Türkiye' })).toBeOnTheScreen();
});

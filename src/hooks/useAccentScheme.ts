import { useMemo, useSyncExternalStore } from 'react';

import type { DynamicColors } from '@/services/appearance';
import { type AccentScheme, getPaletteScheme } from '@/theme/createTheme';
import { getDynamicScheme } from '@/theme/dynamicScheme';

import { useServices } from './useRuntime';
import { useSettingsStore } from './useSettingsStore';

/** Returns the wallpaper's colors, or null on a device that has none. */
export function useDynamicColors(): DynamicColors | null {
  const { appearance } = useServices();
  return useSyncExternalStore(appearance.subscribe, appearance.getDynamicColors);
}

export function useAccentScheme(): AccentScheme {
  const accent = useSettingsStore((state) => state.settings.accent);
  const prefersDynamicColors = useSettingsStore((state) => state.settings.dynamicColor);
  const dynamicColors = useDynamicColors();

  return useMemo(
    () =>
      prefersDynamicColors && dynamicColors ? getDynamicScheme(dynamicColors) : getPaletteScheme(accent),
    [accent, prefersDynamicColors, dynamicColors],
  );
}

import { useMemo } from 'react';

import { type AccentScheme, getPaletteScheme } from '@/theme/createTheme';

import { useSettingsStore } from './useSettingsStore';

export function useAccentScheme(): AccentScheme {
  const accent = useSettingsStore((state) => state.settings.accent);
  return useMemo(() => getPaletteScheme(accent), [accent]);
}

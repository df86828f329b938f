import type { DynamicColors } from '@/services/appearance';

import type { AccentScheme } from './createTheme';

/** Material fixes the lightness of each color role, so the contrast holds for every wallpaper. */
export function getDynamicScheme({ light, dark }: DynamicColors): AccentScheme {
  return {
    light: { main: light.primary, tint: light.primaryContainer, onTint: light.onPrimaryContainer },
    // The dark `primaryContainer` is too light behind secondary text and control outlines.
    dark: { main: dark.primary, tint: dark.onPrimary, onTint: dark.onPrimaryContainer },
  };
}

import type { PaletteKey } from '@/domain/types';

import {
  type AccentColors,
  type Palette,
  PALETTES,
  type SurfaceColors,
  SURFACES,
  type ThemeName,
} from './colors';

export interface Theme {
  isDark: boolean;
  isRtl: boolean;
  colors: SurfaceColors;
  palette: Palette;
  accent: AccentColors;
  /** The accent for content on `colors.inverse`. */
  inverseAccent: string;
}

export interface AccentScheme {
  light: AccentColors;
  dark: AccentColors;
}

export function getPaletteScheme(key: PaletteKey): AccentScheme {
  return { light: PALETTES.light[key], dark: PALETTES.dark[key] };
}

export function createTheme(name: ThemeName, accentScheme: AccentScheme, isRtl: boolean): Theme {
  const isDark = name !== 'light';
  return {
    isDark,
    isRtl,
    colors: SURFACES[name],
    palette: isDark ? PALETTES.dark : PALETTES.light,
    accent: isDark ? accentScheme.dark : accentScheme.light,
    inverseAccent: isDark ? accentScheme.light.main : accentScheme.dark.main,
  };
}

import { createContext, type ReactElement, type ReactNode, useContext, useMemo } from 'react';

import type { PaletteKey } from '@/domain/types';

import { createTheme, getPaletteScheme, type Theme } from './createTheme';

export const ThemeContext = createContext<Theme>(createTheme('light', getPaletteScheme('teal'), false));

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

interface AccentProviderProps {
  color: PaletteKey | null;
  children: ReactNode;
}

/** Makes `color` the accent of `children`. A null `color` keeps the current accent. */
export function AccentProvider({ color, children }: AccentProviderProps): ReactElement {
  const theme = useTheme();
  const accentedTheme = useMemo(
    () => (color ? { ...theme, accent: theme.palette[color] } : theme),
    [theme, color],
  );
  return <ThemeContext value={accentedTheme}>{children}</ThemeContext>;
}

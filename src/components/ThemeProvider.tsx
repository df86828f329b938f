import { StatusBar } from 'expo-status-bar';
import { type ReactElement, type ReactNode, useLayoutEffect, useMemo } from 'react';
import { useColorScheme } from 'react-native';

import { DEFAULT_SETTINGS, type ThemeSetting } from '@/domain/settings';
import { useAccentScheme } from '@/hooks/useAccentScheme';
import { useServices } from '@/hooks/useRuntime';
import { useSettingsStore } from '@/hooks/useSettingsStore';
import { type AccentScheme, createTheme, getPaletteScheme } from '@/theme/createTheme';
import { ThemeContext, useTheme } from '@/theme/ThemeContext';

const DEFAULT_ACCENT_SCHEME = getPaletteScheme(DEFAULT_SETTINGS.accent);

interface ThemeProviderProps {
  themeSetting?: ThemeSetting;
  accentScheme?: AccentScheme;
  isRtl: boolean;
  children: ReactNode;
}

export function ThemeProvider({
  themeSetting = 'system',
  accentScheme = DEFAULT_ACCENT_SCHEME,
  isRtl,
  children,
}: ThemeProviderProps): ReactElement {
  const systemThemeName = useColorScheme() === 'dark' ? 'dark' : 'light';
  const themeName = themeSetting === 'system' ? systemThemeName : themeSetting;
  const theme = useMemo(() => createTheme(themeName, accentScheme, isRtl), [themeName, accentScheme, isRtl]);

  return (
    <ThemeContext value={theme}>
      <StatusBar style={theme.isDark ? 'light' : 'dark'} />
      {children}
    </ThemeContext>
  );
}

/** Applies the theme to the system's own views. The layout effect runs before the splash screen hides. */
function SystemThemeBinding({ followsSystem }: { followsSystem: boolean }): null {
  const { appearance } = useServices();
  const { isDark, colors } = useTheme();

  useLayoutEffect(
    () => appearance.applyTheme({ followsSystem, isDark, backgroundColor: colors.background }),
    [appearance, followsSystem, isDark, colors.background],
  );
  return null;
}

/** Provides the theme that the user's settings select. */
export function SettingsThemeProvider({ children }: { children: ReactNode }): ReactElement {
  const themeSetting = useSettingsStore((state) => state.settings.theme);
  const accentScheme = useAccentScheme();
  const { layoutDirection } = useServices();

  return (
    <ThemeProvider themeSetting={themeSetting} accentScheme={accentScheme} isRtl={layoutDirection.isRtl}>
      <SystemThemeBinding followsSystem={themeSetting === 'system'} />
      {children}
    </ThemeProvider>
  );
}

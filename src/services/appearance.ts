import {
  getMaterial3Theme,
  isDynamicThemeSupported,
  type Material3Scheme,
} from '@pchmn/expo-material3-theme';
import { NavigationBar } from 'expo-navigation-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance as NativeAppearance, Platform } from 'react-native';

import { createSystemValue } from './createSystemValue';

/** The Material 3 colors that Android derives from the wallpaper. */
export interface DynamicColors {
  light: Pick<Material3Scheme, 'primary' | 'primaryContainer' | 'onPrimaryContainer'>;
  dark: Pick<Material3Scheme, 'primary' | 'onPrimary' | 'onPrimaryContainer'>;
}

export interface SystemTheme {
  followsSystem: boolean;
  isDark: boolean;
  backgroundColor: string;
}

export interface Appearance {
  /** Null on iOS and before Android 12. The result keeps its reference until the colors change. */
  getDynamicColors(): DynamicColors | null;
  /** Calls `listener` when the dynamic colors change. Returns the unsubscribe function. */
  subscribe(listener: () => void): () => void;
  /** Applies `theme` to what the system draws: root view, navigation bar, keyboard, pickers and dialogs. */
  applyTheme(theme: SystemTheme): void;
}

export function createAppearance(): Appearance {
  const { getValue, subscribe } = createSystemValue(() =>
    isDynamicThemeSupported ? getMaterial3Theme() : null,
  );

  return {
    getDynamicColors: getValue,
    subscribe,
    applyTheme({ followsSystem, isDark, backgroundColor }) {
      const colorScheme = isDark ? 'dark' : 'light';
      NativeAppearance.setColorScheme(followsSystem ? 'unspecified' : colorScheme);
      // The native module stores this color and applies it on the next launch, before the first frame.
      void setBackgroundColorAsync(backgroundColor);
      // The style is the color of the buttons, not of the bar.
      if (Platform.OS === 'android') NavigationBar.setStyle(isDark ? 'light' : 'dark');
    },
  };
}

import type { Appearance, DynamicColors, SystemTheme } from '@/services/appearance';

import { createEmitter } from './createEmitter';
import type { FakeFactory } from './types';

interface FakeAppearance extends Appearance {
  appliedTheme: SystemTheme | null;
  /** Imitates a wallpaper change. Null, the default, is a device without dynamic colors. */
  setDynamicColors(colors: DynamicColors | null): void;
}

export const createFakeAppearance: FakeFactory<FakeAppearance> = () => {
  const { subscribe, emit } = createEmitter<void>();
  let dynamicColors: DynamicColors | null = null;

  const fake: FakeAppearance = {
    appliedTheme: null,
    subscribe,
    getDynamicColors: () => dynamicColors,
    setDynamicColors(colors) {
      dynamicColors = colors;
      emit();
    },
    applyTheme(theme) {
      fake.appliedTheme = theme;
    },
  };
  return fake;
};

import type { HapticEffect, Haptics } from '@/services/haptics';

import type { FakeFactory } from './types';

interface FakeHaptics extends Haptics {
  playedEffects: HapticEffect[];
}

export const createFakeHaptics: FakeFactory<FakeHaptics> = () => {
  const playedEffects: HapticEffect[] = [];
  return { playedEffects, playEffect: (effect) => void playedEffects.push(effect) };
};

import type { ScreenReader } from '@/services/screenReader';

import type { FakeFactory } from './types';

interface FakeScreenReader extends ScreenReader {
  isOn: boolean;
  announcements: string[];
  focusTarget: unknown;
}

export const createFakeScreenReader: FakeFactory<FakeScreenReader> = () => {
  const fake: FakeScreenReader = {
    isOn: false,
    announcements: [],
    focusTarget: null,
    isEnabled: () => fake.isOn,
    announceMessage: (message) => void fake.announcements.push(message),
    moveFocus(target) {
      fake.focusTarget = target;
    },
  };
  return fake;
};

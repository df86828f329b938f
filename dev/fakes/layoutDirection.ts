import type { LayoutDirection } from '@/services/layoutDirection';

import type { FakeFactory } from './types';

export const DIRECTION_STORAGE_KEY = 'fake.layoutDirection';

interface FakeLayoutDirection extends LayoutDirection {
  /** The direction of each requested reload. */
  reloads: ('ltr' | 'rtl')[];
}

export const createFakeLayoutDirection: FakeFactory<FakeLayoutDirection> = ({ systemStorage }) => {
  const reloads: FakeLayoutDirection['reloads'] = [];

  return {
    reloads,
    isRtl: systemStorage.getItem(DIRECTION_STORAGE_KEY) === 'rtl',
    reloadWithDirection(isRtl) {
      const direction = isRtl ? 'rtl' : 'ltr';
      systemStorage.setItem(DIRECTION_STORAGE_KEY, direction);
      reloads.push(direction);
      // Jest has no page to reload.
      if (typeof document !== 'undefined') document.location.reload();
      return Promise.resolve();
    },
  };
};

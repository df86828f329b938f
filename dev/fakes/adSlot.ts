import type { Ad, AdSlot } from '@/services/adSlot';

import type { FakeFactory } from './types';

interface FakeAdSlot extends AdSlot {
  /** The result of the next requests. */
  ad: Ad | null;
  requestCount: number;
}

export const createFakeAdSlot: FakeFactory<FakeAdSlot> = () => {
  const adSlot: FakeAdSlot = {
    ad: null,
    requestCount: 0,
    loadAd() {
      adSlot.requestCount += 1;
      return Promise.resolve(adSlot.ad);
    },
  };
  return adSlot;
};

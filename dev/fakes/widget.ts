import type { Widget } from '@/services/widget';
import type { WidgetEntry } from '@/widgets/types';

import type { FakeFactory } from './types';

interface FakeWidget extends Widget {
  getTimeline(): WidgetEntry[];
}

export const createFakeWidget: FakeFactory<FakeWidget> = () => {
  let timeline: WidgetEntry[] = [];
  return {
    getTimeline: () => timeline,
    setTimeline(entries) {
      timeline = entries;
      return Promise.resolve();
    },
    registerRenderer: () => undefined,
  };
};

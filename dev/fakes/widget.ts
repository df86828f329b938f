import type { Widget } from '@/services/widget';
import type { WidgetEntry } from '@/widgets/types';

import type { FakeFactory } from './types';

interface FakeWidget extends Widget {
  getTimeline(): WidgetEntry[];
  /** Covers the browser page with the widget, light and dark. */
  showPreview(): Promise<void>;
}

export const createFakeWidget: FakeFactory<FakeWidget> = () => {
  let timeline: WidgetEntry[] = [];
  return {
    getTimeline: () => timeline,
    async showPreview() {
      const { showWidgetPreview } = await import('../browser/showWidgetPreview');
      if (timeline[0]) showWidgetPreview(timeline[0].content);
    },
    setTimeline(entries) {
      timeline = entries;
      return Promise.resolve();
    },
    registerRenderer: () => undefined,
  };
};

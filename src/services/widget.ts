import AsyncStorage from '@react-native-async-storage/async-storage';
import { createWidget as createExpoWidget } from 'expo-widgets';
import { Platform } from 'react-native';
import { registerWidgetTaskHandler, requestWidgetUpdate } from 'react-native-android-widget';

import { findSupportedLanguage, isRtlLanguage } from '@/domain/language';
import { renderAndroidWidget } from '@/widgets/AndroidWidget';
import { IosWidget } from '@/widgets/IosWidget';
import { WIDGET_NAME, type WidgetContent, type WidgetEntry } from '@/widgets/types';

import type { DeviceLocale } from './deviceLocale';

const TIMELINE_KEY = 'widgetTimeline';

export interface Widget {
  /** Stores `entries`, which are in ascending order, and redraws the widget. */
  setTimeline(entries: WidgetEntry[]): Promise<void>;
  /**
   * Lets the system redraw the widget while the app is stopped. `createTimeline` runs if none is stored yet.
   * Call it once, while the entry module loads.
   */
  registerRenderer(createTimeline: () => Promise<void>): void;
}

function createIosWidget(deviceLocale: DeviceLocale): Widget {
  const widget = createExpoWidget(WIDGET_NAME, IosWidget);
  return {
    setTimeline(entries) {
      const isSystemRtl = isRtlLanguage(findSupportedLanguage(deviceLocale.getPreferences().languageTags));
      widget.updateTimeline(
        entries.map(({ startMs, content }) => ({
          date: new Date(startMs),
          props: { ...content, isSystemRtl },
        })),
      );
      return Promise.resolve();
    },
    // The widget extension draws the timeline in its own process.
    registerRenderer: () => undefined,
  };
}

async function readCurrentContent(): Promise<WidgetContent | undefined> {
  const entries = JSON.parse((await AsyncStorage.getItem(TIMELINE_KEY)) ?? '[]') as WidgetEntry[];
  const startedEntries = entries.filter(({ startMs }) => startMs <= Date.now());
  return (startedEntries.at(-1) ?? entries[0])?.content;
}

function createAndroidWidget(): Widget {
  return {
    async setTimeline(entries) {
      await AsyncStorage.setItem(TIMELINE_KEY, JSON.stringify(entries));
      const content = entries[0]?.content;
      if (!content) return;
      await requestWidgetUpdate({
        widgetName: WIDGET_NAME,
        renderWidget: () => renderAndroidWidget(content),
      });
    },

    registerRenderer(createTimeline) {
      registerWidgetTaskHandler(async ({ renderWidget }) => {
        const content = await readCurrentContent();
        if (content) renderWidget(renderAndroidWidget(content));
        else await createTimeline();
      });
    },
  };
}

export function createWidget(deviceLocale: DeviceLocale): Widget {
  return Platform.OS === 'ios' ? createIosWidget(deviceLocale) : createAndroidWidget();
}

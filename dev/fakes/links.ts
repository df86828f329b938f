import type { Links } from '@/services/links';

import { createEmitter } from './createEmitter';
import type { FakeFactory } from './types';

interface FakeLinks extends Links {
  /** The URLs that the app opened. The system settings are "app-settings:". */
  openedUrls: string[];
  /** Delivers `url` to the app, as a tap on a link would. */
  receiveUrl(url: string): void;
}

export const createFakeLinks: FakeFactory<FakeLinks> = () => {
  const { subscribe, emit } = createEmitter<string>();
  const openedUrls: string[] = [];

  function openUrl(url: string): Promise<void> {
    openedUrls.push(url);
    return Promise.resolve();
  }

  return {
    openedUrls,
    subscribe,
    receiveUrl: emit,
    openUrl,
    openSystemSettings: () => openUrl('app-settings:'),
  };
};

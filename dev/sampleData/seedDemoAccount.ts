import type { Runtime } from '@/runtime/createRuntime';

import { addLists } from './addLists';
import { SAMPLE_LISTS } from './sampleLists';

/** The display name that the dev server derives from the ID token `test-demo`. */
const DEMO_DISPLAY_NAME = 'Demo';

/** Adds the sample lists to the demo account, unless its first sync on this device brings one of them. */
export function seedDemoAccount(runtime: Runtime): void {
  const { accountStore, syncStore, taskStore } = runtime;

  syncStore.subscribe(({ lastSyncedAt }, previous) => {
    const isFirstSync = lastSyncedAt !== null && previous.lastSyncedAt === null;
    if (!isFirstSync || accountStore.getState().user?.displayName !== DEMO_DISPLAY_NAME) return;

    const { lists } = taskStore.getState().tree.getAllRows();
    const hasSampleList = lists.some((list) => SAMPLE_LISTS.some(({ title }) => title === list.title));
    if (!hasSampleList) void addLists(runtime, SAMPLE_LISTS);
  });
}

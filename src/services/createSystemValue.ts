import { createStore } from 'zustand/vanilla';

import { createAppState } from './appState';

interface SystemValue<Value> {
  getValue(): Value;
  subscribe(listener: () => void): () => void;
}

/**
 * Caches a system setting, which the user can change only outside the app. `readValue` runs again on each return
 * to the foreground, and the value keeps its reference until its JSON differs.
 */
export function createSystemValue<Value>(readValue: () => Value): SystemValue<Value> {
  const store = createStore(readValue);

  createAppState().subscribe((isForeground) => {
    if (!isForeground) return;
    const value = readValue();
    if (JSON.stringify(value) !== JSON.stringify(store.getState())) store.setState(value, true);
  });

  return { getValue: store.getState, subscribe: store.subscribe };
}

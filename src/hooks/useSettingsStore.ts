import { useStore } from 'zustand';

import type { SettingsState } from '@/store/settingsStore';

import { useRuntime } from './useRuntime';

export function useSettingsStore<Value>(selector: (state: SettingsState) => Value): Value {
  return useStore(useRuntime().settingsStore, selector);
}

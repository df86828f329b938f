import { useStore } from 'zustand';

import type { SyncState } from '@/store/syncStore';

import { useRuntime } from './useRuntime';

export function useSyncStore<Value>(selector: (state: SyncState) => Value): Value {
  return useStore(useRuntime().syncStore, selector);
}

import { useStore } from 'zustand';

import type { AccountState } from '@/store/accountStore';

import { useRuntime } from './useRuntime';

export function useAccountStore<Value>(selector: (state: AccountState) => Value): Value {
  return useStore(useRuntime().accountStore, selector);
}

import { useStore } from 'zustand';

import type { Entitlement } from '@/domain/entitlement';

import { useRuntime } from './useRuntime';

export function useEntitlement(): Entitlement | null {
  return useStore(useRuntime().entitlementStore, (state) => state.entitlement);
}

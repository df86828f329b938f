import { createStore, type StoreApi } from 'zustand/vanilla';

import type { PermissionSource, PermissionState } from '@/services/permission';

interface PermissionStoreState {
  /** Null until it has been read. */
  permission: PermissionState | null;
  /** Reads the permission again, since the user can change it in the system settings. Resolves with true if granted. */
  refreshPermission: () => Promise<boolean>;
  /** Resolves with true if granted. */
  requestPermission: () => Promise<boolean>;
}

export type PermissionStore = StoreApi<PermissionStoreState>;

export function createPermissionStore(source: PermissionSource): PermissionStore {
  return createStore<PermissionStoreState>((set, get) => ({
    permission: null,

    async refreshPermission() {
      const permission = await source.getPermission();
      // Android allows a second prompt after one refusal, which still counts as a denial here.
      if (permission !== 'undetermined' || get().permission !== 'denied') set({ permission });
      return permission === 'granted';
    },

    async requestPermission() {
      const permission = await source.requestPermission();
      set({ permission });
      return permission === 'granted';
    },
  }));
}

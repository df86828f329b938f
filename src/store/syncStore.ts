import { createStore, type StoreApi } from 'zustand/vanilla';

import { isNetworkFailure, isServerFailure } from '@/api/ApiError';
import type { ApiClient } from '@/api/client';
import type { Timestamp } from '@/domain/types';
import type { Services } from '@/services/types';
import { type Rejection, runSync } from '@/sync/runSync';
import { createSyncScheduler } from '@/sync/syncScheduler';
import { startSyncTriggers, type SyncServices } from '@/sync/syncTriggers';

import type { DataStores } from './openDataStores';
import type { SessionStore } from './sessionStore';

const LAST_SYNCED_AT_KEY = 'lastSyncedAt';

export interface SyncState {
  /** The device has no connection, or the last sync got no response or a 5xx. Also set for a local profile. */
  isOffline: boolean;
  isSyncing: boolean;
  /** The last sync failed, for any reason, and will be retried. */
  hasFailed: boolean;
  /** Null until the data on the device has been synced once. */
  lastSyncedAt: Timestamp | null;
  /** The changes that the server rejected and that the user has not been told about. */
  rejections: Rejection[];
  /** Pushes every earlier edit, then pulls. Resolves with false if that failed or nobody is signed in. */
  syncNow(): Promise<boolean>;
  /** Syncs automatically whenever a user is signed in. Returns the function that stops it. */
  startAutoSync(): () => void;
  /** Calls `listener` when the entitlement changed, or may have while the WebSocket was closed. */
  subscribeToEntitlementChanges(listener: () => void): () => void;
  clearRejections(): void;
}

export type SyncStore = StoreApi<SyncState>;

interface SyncStoreDependencies extends Pick<DataStores, 'syncStorage' | 'writer'> {
  services: SyncServices & Pick<Services, 'keyValueStorage'>;
  api: ApiClient;
  sessionStore: SessionStore;
}

export async function openSyncStore(dependencies: SyncStoreDependencies): Promise<SyncStore> {
  const { services, api, sessionStore, syncStorage, writer } = dependencies;
  const storedSyncTime = await services.keyValueStorage.getItem(LAST_SYNCED_AT_KEY);
  const entitlementListeners = new Set<() => void>();
  let isConnected = true;

  return createStore<SyncState>((set, get) => {
    function addRejections(rejections: Rejection[]): void {
      set({ rejections: [...get().rejections, ...rejections] });
    }

    const scheduler = createSyncScheduler(async (signal) => {
      set({ isSyncing: true });
      try {
        await runSync({ api, syncStorage, signal, onRejections: addRejections });
        const lastSyncedAt = new Date().toISOString();
        writer.enqueue({ pairs: [[LAST_SYNCED_AT_KEY, lastSyncedAt]] });
        set({ isSyncing: false, isOffline: false, hasFailed: false, lastSyncedAt });
      } catch (error) {
        const isOffline = isNetworkFailure(error) || isServerFailure(error);
        set(signal.aborted ? { isSyncing: false } : { isSyncing: false, isOffline, hasFailed: true });
        throw error;
      }
    });

    // A run must not continue after a sign-in or a sign-out.
    sessionStore.subscribe(() => {
      scheduler.cancelSync();
      set({ isOffline: !isConnected, hasFailed: false, rejections: [] });
      if (syncStorage.getCursor() === null) set({ lastSyncedAt: null });
    });

    function startSessionTriggers(): (() => void) | undefined {
      const { session } = sessionStore.getState();
      if (!session) return undefined;
      const onEntitlementChanged = (): void => entitlementListeners.forEach((listener) => listener());
      return startSyncTriggers({ services, session, syncStorage, scheduler, onEntitlementChanged });
    }

    return {
      isOffline: false,
      isSyncing: false,
      hasFailed: false,
      lastSyncedAt: syncStorage.getCursor() === null ? null : storedSyncTime,
      rejections: [],

      syncNow: () => (sessionStore.getState().session ? scheduler.syncNow() : Promise.resolve(false)),

      startAutoSync() {
        const unsubscribeFromNetwork = services.network.subscribe((isNowConnected) => {
          if (isNowConnected !== isConnected) set({ isOffline: !isNowConnected });
          isConnected = isNowConnected;
        });
        let stopTriggers = startSessionTriggers();
        const unsubscribeFromSession = sessionStore.subscribe(() => {
          stopTriggers?.();
          stopTriggers = startSessionTriggers();
        });

        return () => {
          unsubscribeFromNetwork();
          unsubscribeFromSession();
          stopTriggers?.();
          scheduler.cancelSync();
        };
      },

      subscribeToEntitlementChanges(listener) {
        entitlementListeners.add(listener);
        return () => void entitlementListeners.delete(listener);
      },

      clearRejections: () => set({ rejections: [] }),
    };
  });
}

import type { Session } from '@/api/session';
import type { SyncStorage } from '@/db/syncStorage';
import type { Services } from '@/services/types';

import type { SyncScheduler } from './syncScheduler';
import { connectSyncSocket } from './syncSocket';

export interface SyncServices extends Pick<Services, 'appState' | 'network'> {
  config: { apiUrl: string };
}

interface SyncTriggerOptions {
  services: SyncServices;
  session: Session;
  syncStorage: SyncStorage;
  scheduler: SyncScheduler;
  onEntitlementChanged(): void;
}

/**
 * Syncs now, after an edit, on a WebSocket message, on reconnect and on foreground. The WebSocket is open only
 * in the foreground. Returns the function that stops all of it.
 */
export function startSyncTriggers({
  services: { appState, config, network },
  session,
  syncStorage,
  scheduler,
  onEntitlementChanged,
}: SyncTriggerOptions): () => void {
  let isForeground = true;
  let isConnected = true;
  let closeSocket: (() => void) | undefined;

  function resumeSync(): void {
    void scheduler.syncNow();
    closeSocket?.();
    if (!isForeground) return;
    closeSocket = connectSyncSocket({
      apiUrl: config.apiUrl,
      network,
      session,
      onConnected() {
        void scheduler.syncNow();
        onEntitlementChanged();
      },
      // The requests show whether the server is down, and poll on a network that blocks WebSockets.
      onConnectionFailed() {
        scheduler.requestSync();
        onEntitlementChanged();
      },
      onDataChanged: scheduler.requestSync,
      onEntitlementChanged,
    });
  }

  function handleAppState(isNowForeground: boolean): void {
    isForeground = isNowForeground;
    if (isForeground) resumeSync();
    else closeSocket?.();
  }

  function handleConnectivity(isNowConnected: boolean): void {
    if (isNowConnected === isConnected) return;
    isConnected = isNowConnected;
    // A request on the lost connection would block the next run until its timeout.
    scheduler.cancelSync();
    resumeSync();
  }

  resumeSync();
  const unsubscribeFunctions = [
    syncStorage.subscribeToQueuedChanges(scheduler.requestSync),
    appState.subscribe(handleAppState),
    network.subscribe(handleConnectivity),
  ];

  return () => {
    unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
    closeSocket?.();
  };
}

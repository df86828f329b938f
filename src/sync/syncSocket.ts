import type { Session } from '@/api/session';
import type { Network, Socket } from '@/services/network';

import { getRetryDelayMs } from './backoff';

const UNAUTHORIZED_CLOSE_CODE = 4401;

interface SyncSocketOptions {
  apiUrl: string;
  network: Network;
  session: Session;
  /** The server accepted the access token. Messages sent before this moment were missed. */
  onConnected(): void;
  /** The connection broke or could not be opened. */
  onConnectionFailed(): void;
  onDataChanged(): void;
  onEntitlementChanged(): void;
}

/** Keeps a WebSocket to the server open, reconnecting with backoff. Returns the function that closes it. */
export function connectSyncSocket(options: SyncSocketOptions): () => void {
  const { apiUrl, network, session } = options;
  const url = `${apiUrl.replace(/^http/, 'ws')}/sync/socket`;
  let socket: Socket;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;
  let isClosed = false;

  function scheduleReconnect(): void {
    if (isClosed) return;
    failureCount += 1;
    reconnectTimer = setTimeout(openSocket, getRetryDelayMs(failureCount));
  }

  function openSocket(): void {
    const accessToken = session.getAccessToken();
    let isAuthenticated = false;

    socket = network.openSocket(url, {
      onOpen: () => socket.send(JSON.stringify({ accessToken })),

      onMessage(text) {
        if (!isAuthenticated) {
          isAuthenticated = true;
          failureCount = 0;
          options.onConnected();
        } else if ((JSON.parse(text) as { topic?: string }).topic === 'entitlement') {
          options.onEntitlementChanged();
        } else {
          options.onDataChanged();
        }
      },

      onClose(code) {
        if (code === UNAUTHORIZED_CLOSE_CODE) {
          session.replaceAccessToken(accessToken).then(scheduleReconnect, scheduleReconnect);
        } else {
          options.onConnectionFailed();
          scheduleReconnect();
        }
      },
    });
  }

  openSocket();
  return () => {
    isClosed = true;
    clearTimeout(reconnectTimer);
    socket.close();
  };
}

import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';

import type { HttpAdapter } from '@/api/client';

export interface SocketListeners {
  onOpen(): void;
  onMessage(text: string): void;
  /** Also called when the connection could not be opened. */
  onClose(code: number): void;
}

export interface Socket {
  send(text: string): void;
  /** Closes the connection. No listener is called afterward. */
  close(): void;
}

export interface Network {
  httpAdapter: HttpAdapter;
  openSocket(url: string, listeners: SocketListeners): Socket;
  /** Calls `listener` with the current connectivity and after each change. Returns the unsubscribe function. */
  subscribe(listener: (isConnected: boolean) => void): () => void;
}

function openSocket(url: string, listeners: SocketListeners): Socket {
  const socket = new WebSocket(url);
  socket.onopen = () => listeners.onOpen();
  socket.onmessage = (event: MessageEvent<string>) => listeners.onMessage(event.data);
  socket.onclose = (event) => listeners.onClose(event.code);
  return {
    send: (text) => socket.send(text),
    close() {
      socket.onopen = socket.onmessage = socket.onclose = null;
      socket.close();
    },
  };
}

function subscribeToConnectivity(listener: (isConnected: boolean) => void): () => void {
  let needsInitialState = true;

  function reportState({ isConnected = true }: NetworkState): void {
    needsInitialState = false;
    listener(isConnected);
  }

  const subscription = addNetworkStateListener(reportState);
  getNetworkStateAsync().then(
    (state) => needsInitialState && reportState(state),
    // Without an initial state, the first request shows whether the server is reachable.
    () => undefined,
  );
  return () => {
    needsInitialState = false;
    subscription.remove();
  };
}

export function createNetwork(): Network {
  return { httpAdapter: 'xhr', openSocket, subscribe: subscribeToConnectivity };
}

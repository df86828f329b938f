import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';

import { createNetwork } from './network';

jest.mock('expo-network', () => ({
  addNetworkStateListener: jest.fn(() => ({ remove: jest.fn() })),
  getNetworkStateAsync: jest.fn(async () => ({ isConnected: false })),
}));

function openSocket() {
  const nativeSocket = { send: jest.fn(), close: () => nativeSocket.onclose?.({ code: 1000 }) };
  globalThis.WebSocket = jest.fn(() => nativeSocket);
  const listeners = { onOpen: jest.fn(), onMessage: jest.fn(), onClose: jest.fn() };
  const socket = createNetwork().openSocket('wss://api.stepwell.example/sync/socket', listeners);
  return { nativeSocket, listeners, socket };
}

test('reports the initial connectivity, then each change', async () => {
  const listener = jest.fn();
  createNetwork().subscribe(listener);
  await getNetworkStateAsync();

  addNetworkStateListener.mock.lastCall[0]({ isConnected: true });

  expect(listener.mock.calls).toEqual([[false], [true]]);
});

test('ignores an initial connectivity that arrives after a change', async () => {
  const listener = jest.fn();
  createNetwork().subscribe(listener);

  addNetworkStateListener.mock.lastCall[0]({ isConnected: true });
  await getNetworkStateAsync();

  expect(listener.mock.calls).toEqual([[true]]);
});

test('a socket forwards messages', () => {
  const { nativeSocket, listeners } = openSocket();

  nativeSocket.onmessage({ data: '{}' });

  expect(listeners.onMessage).toHaveBeenCalledWith('{}');
});

test('a socket forwards the close code', () => {
  const { nativeSocket, listeners } = openSocket();

  nativeSocket.onclose({ code: 4401 });

  expect(listeners.onClose).toHaveBeenCalledWith(4401);
});

test('a socket that the app closes reports no close event', () => {
  const { socket, listeners } = openSocket();

  socket.close();

  expect(listeners.onClose).not.toHaveBeenCalled();
});

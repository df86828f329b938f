import { openAccountStores } from '@/runtime/accountStores';

import { signInTestUser } from './account';
import { createFakeEnvironment, TEST_CONFIG } from './environment';
import { createFakeNetwork } from './fakeNetwork';
import { createTestStorage } from './storage';
import { createFakeAppState } from '../dev/fakes/appState';
import { createFakeIdentity } from '../dev/fakes/identity';
import { createFakeSecureStorage } from '../dev/fakes/secureStorage';

export const flushPromises = () => jest.advanceTimersByTimeAsync(0);

/** Keeps the requests for `route` pending. The returned function resolves them with `body` and restores the route. */
export function deferRoute(network, route) {
  let resolveResponse;
  const response = new Promise((resolve) => (resolveResponse = resolve));
  network.setRoute(route, () => response);
  return async (body) => {
    network.restoreRoute(route);
    resolveResponse(body);
    await flushPromises();
  };
}

/** Opens the data, account and sync stores on `storage`, as an app start does. */
export async function openDevice({ storage, services }) {
  const dataStores = await storage.openStores();
  const keyValueStorage = { getItem: async (key) => storage.values.get(key) ?? null };
  const accountStores = await openAccountStores({
    ...dataStores,
    services: { ...services, keyValueStorage },
  });
  return { ...dataStores, ...accountStores, storage, services, network: services.network };
}

/** Returns a local profile without UI, on fake timers and a fake network. */
export async function createLocalDevice() {
  const storage = await createTestStorage();
  jest.useFakeTimers();
  const environment = createFakeEnvironment();
  const services = {
    config: TEST_CONFIG,
    appState: createFakeAppState(environment),
    identity: createFakeIdentity(environment),
    secureStorage: createFakeSecureStorage(environment),
    network: createFakeNetwork(),
  };
  return openDevice({ storage, services });
}

export async function createSignedInDevice() {
  const device = await createLocalDevice();
  await signInTestUser(device);
  return device;
}

export async function createSyncingDevice() {
  const device = await createSignedInDevice();
  device.syncStore.getState().startAutoSync();
  await flushPromises();
  device.network.clearRequests();
  return device;
}

export function getListTitles({ taskStore }) {
  const { tree } = taskStore.getState();
  return tree.getListIds().map((id) => tree.getList(id).title);
}

export function getPushedTitles({ network }) {
  return network
    .getRequests('POST /sync/push')
    .flatMap(({ body }) => body.map(({ payload }) => payload.title));
}

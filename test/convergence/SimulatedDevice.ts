import axios from 'axios';
import { randomUUID } from 'node:crypto';

import { openAccountStores } from '@/runtime/accountStores';
import { createMemoryStorage } from '@test/createMemoryStorage';

import { createFakeIdentity } from '../../dev/fakes/identity';
import { createFakeSecureStorage } from '../../dev/fakes/secureStorage';
import { dropConnection } from '../fakeNetwork';
import { createTestStorage } from '../storage';

const sendHttpRequest = axios.getAdapter('http');

/** The app's real stores, storage and sync code, on a connection to a real server that a test can break. */
export class SimulatedDevice {
  isOnline = true;
  /** Runs when the server has answered and before the app sees the answer. A rejection loses the response. */
  interceptResponse = null;
  /** Receives the body of every pull. */
  onPullResponse = null;

  /** Starts a device with a local profile. `idToken` is the account that `signIn` uses. */
  static async start({ apiUrl, idToken, clockOffsetMs = 0, createId = randomUUID }) {
    const device = new SimulatedDevice();
    const environment = { systemStorage: createMemoryStorage() };
    device.idToken = idToken;
    device.storage = await createTestStorage();
    device.storeOptions = { createId, getNow: () => new Date(Date.now() + clockOffsetMs) };
    device.services = {
      config: { apiUrl },
      identity: createFakeIdentity(environment),
      secureStorage: createFakeSecureStorage(environment),
      keyValueStorage: { getItem: async (key) => device.storage.values.get(key) ?? null },
      network: { httpAdapter: (config) => device.sendRequest(config) },
    };
    await device.restart();
    return device;
  }

  get tree() {
    return this.stores.taskStore.getState().tree;
  }

  get userId() {
    return this.stores.accountStore.getState().user.id;
  }

  async sendRequest(config) {
    if (!this.isOnline) return dropConnection();
    const response = await sendHttpRequest({ ...config, proxy: false });
    if (config.url === '/sync/pull') this.onPullResponse?.(JSON.parse(response.data));
    await this.interceptResponse?.(config.url);
    return response;
  }

  async restart() {
    const dataStores = await this.storage.openStores(this.storeOptions);
    this.stores = { ...dataStores, ...(await openAccountStores({ ...dataStores, services: this.services })) };
    this.lastEdit = null;
  }

  signIn() {
    this.services.identity.setNextIdToken(this.idToken);
    return this.stores.accountStore.getState().signIn('google');
  }

  commitEdit(edit) {
    this.lastEdit = this.stores.taskStore.getState().commitEdit(edit);
    return this.lastEdit.changes;
  }

  async syncNow(interceptResponse = null) {
    this.interceptResponse = interceptResponse;
    const hasSynced = await this.stores.syncStore.getState().syncNow();
    this.interceptResponse = null;
    return hasSynced;
  }

  /** Runs `operation`, kills the app after `writeCount` writes or else at the end, and restarts it. */
  async killDuring(writeCount, operation) {
    const { writer } = this.stores;
    const kill = this.storage.killAfterWrites(writeCount);
    await Promise.race([kill, Promise.resolve(operation()).then(writer.flush)]);
    await this.restart();
  }
}

/** Brings `devices` online, and syncs them until each has the changes of all. */
export async function syncDevices(...devices) {
  for (const device of [...devices, ...devices.slice(0, -1)]) {
    device.isOnline = true;
    expect(await device.syncNow()).toBe(true);
  }
}

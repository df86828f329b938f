import type { AccountStores } from './accountStores';
import type { CoreStores } from './coreStores';

export type DeviceStores = object;

export function openDeviceStores(_stores: CoreStores & AccountStores): Promise<DeviceStores> {
  return Promise.resolve({});
}

export function startReconcilers(_stores: CoreStores & AccountStores): () => void {
  return () => undefined;
}

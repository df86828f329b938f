import type { Services } from '@/services/types';
import { createHolidayStore, type HolidayStore } from '@/store/holidayStore';

import { type AccountStores, openAccountStores, startSync } from './accountStores';
import { bindLanguage } from './bindLanguage';
import { type CoreStores, openCoreStores } from './coreStores';
import { type DeviceStores, openDeviceStores, startReconcilers } from './deviceStores';
import { openPremiumStores, type PremiumStores, startPremium } from './premiumStores';

/** The app without its UI. The screens and the background tasks share one instance. */
export interface Runtime extends CoreStores, AccountStores, PremiumStores, DeviceStores {
  holidayStore: HolidayStore;
}

async function createRuntime(services: Services): Promise<Runtime> {
  const coreStores = await openCoreStores(services);
  bindLanguage(coreStores);
  const stores = { ...coreStores, ...(await openAccountStores(coreStores)) };

  return {
    ...stores,
    ...(await openPremiumStores(stores)),
    ...(await openDeviceStores(stores)),
    holidayStore: createHolidayStore(stores),
  };
}

const runtimesByServices = new WeakMap<Services, Promise<Runtime>>();

/** Returns the one runtime for `services`, so a process never has two writers. A failed start can be retried. */
export function getRuntime(services: Services): Promise<Runtime> {
  const runtime = runtimesByServices.get(services) ?? createRuntime(services);
  runtimesByServices.set(services, runtime);
  runtime.catch(() => runtimesByServices.delete(services));
  return runtime;
}

/** Starts the work that continues while the UI is mounted. Returns the function that stops it. */
export function startRuntime(runtime: Runtime): () => void {
  const stopFunctions = [
    startSync(runtime),
    startPremium(runtime),
    startReconcilers(runtime),
    runtime.snackbarStore.getState().dismissAll,
  ];
  return () => stopFunctions.forEach((stop) => stop());
}

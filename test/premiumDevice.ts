import { randomUUID } from 'node:crypto';

import { openAccountStores } from '@/runtime/accountStores';
import { openCoreStores } from '@/runtime/coreStores';
import { openPremiumStores, startPremium } from '@/runtime/premiumStores';

import { signInTestUser } from './account';
import { flushPromises } from './accountDevice';
import { createFakeNetwork } from './fakeNetwork';
import { setEntitlementRoutes } from './premium';
import { createTestStorage } from './storage';
import { createFakeAppState } from '../dev/fakes/appState';
import { createFakeBilling } from '../dev/fakes/billing';
import { createMemoryStorage } from '../dev/fakes/createMemoryStorage';
import { createFakeIdentity } from '../dev/fakes/identity';
import { createFakeSecureStorage } from '../dev/fakes/secureStorage';

/** Starts the account, sharing and Premium stores without a UI, on fake timers and signed in as TEST_USER. */
export async function startPremiumDevice(serverEntitlement) {
  const storage = await createTestStorage();
  jest.useFakeTimers({ now: new Date(2027, 11, 15, 12) });
  const showPrompt = jest.fn(async ({ choices }) => choices[0]);
  const environment = { showPrompt, systemStorage: createMemoryStorage() };
  const network = createFakeNetwork();
  const billing = createFakeBilling(environment);
  const services = {
    config: { apiUrl: 'https://api.stepwell.example' },
    createId: randomUUID,
    appState: createFakeAppState(environment),
    identity: createFakeIdentity(environment),
    secureStorage: createFakeSecureStorage(environment),
    billing,
    network,
  };
  let stopFunctions = [];

  const device = {
    storage,
    network,
    billing,
    showPrompt,

    async restart() {
      stopFunctions.forEach((stop) => stop());
      const { database, keyValueStorage } = storage.connect();
      Object.assign(
        device,
        await openCoreStores({ ...services, keyValueStorage, openDatabase: async () => database }),
      );
      Object.assign(device, await openAccountStores({ ...device }));
      Object.assign(device, await openPremiumStores(device));
      stopFunctions = [device.syncStore.getState().startAutoSync(), startPremium({ ...device })];
      await flushPromises();
    },

    async switchAccount(idToken) {
      await device.accountStore.getState().signOut();
      await signInTestUser(device, idToken);
      await flushPromises();
    },

    isPremium: () => device.entitlementStore.getState().entitlement?.premium ?? false,

    purchasePlan(storeOutcome = 'Buy') {
      showPrompt.mockResolvedValueOnce(storeOutcome);
      return device.purchaseStore.getState().purchasePlan('stepwell.premium.yearly');
    },

    restorePurchases(storeOutcome = 'Unchanged') {
      showPrompt.mockResolvedValueOnce(storeOutcome);
      return device.purchaseStore.getState().restorePurchases();
    },
  };

  setEntitlementRoutes(network, serverEntitlement);
  await device.restart();
  await signInTestUser(device);
  await flushPromises();
  return device;
}

import { randomUUID } from 'node:crypto';

import { openAccountStores } from '@/runtime/accountStores';
import { openCoreStores } from '@/runtime/coreStores';
import { openPremiumStores, startPremium } from '@/runtime/premiumStores';

import { signInTestUser } from './account';
import { flushPromises } from './accountDevice';
import { createFakeEnvironment, TEST_CONFIG, TEST_NOW } from './environment';
import { createFakeNetwork } from './fakeNetwork';
import { setEntitlementRoutes } from './premium';
import { connectStorageServices, createTestStorage } from './storage';
import { createFakeAppState } from '../dev/fakes/appState';
import { createFakeBilling } from '../dev/fakes/billing';
import { createFakeIdentity } from '../dev/fakes/identity';
import { createFakeSecureStorage } from '../dev/fakes/secureStorage';

/** Starts the account, sharing and Premium stores without a UI, on fake timers and signed in as TEST_USER. */
export async function startPremiumDevice(serverEntitlement) {
  const storage = await createTestStorage();
  jest.useFakeTimers({ now: TEST_NOW });
  const environment = createFakeEnvironment();
  const { showPrompt } = environment;
  const network = createFakeNetwork();
  const billing = createFakeBilling(environment);
  const services = {
    config: TEST_CONFIG,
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
      Object.assign(device, await openCoreStores({ ...services, ...connectStorageServices(storage) }));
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

import { randomUUID } from 'node:crypto';

import { signIn } from './account';
import { setPermission } from './deviceFeatures';

async function signInWithPremium(device) {
  await signIn(device);
  const receipt = `fake:${randomUUID()}:stepwell.premium.yearly:active:${Date.UTC(2099, 0)}`;
  await device.page.evaluate(
    async (body) => {
      const { api, entitlementStore } = await window.stepwell.getRuntime();
      await api.post('/entitlement/verify', body);
      await entitlementStore.getState().refreshEntitlement();
    },
    { receipt },
  );
}

/** Launches a Premium account and opens voice entry in the level "Kitchen". */
export async function openVoiceEntry(device, { permission = 'granted', settings } = {}) {
  await device.launch({
    lists: [{ title: 'New flat', children: [{ title: 'Kitchen', children: ['Paint', 'Order worktop'] }] }],
    settings,
  });
  await signInWithPremium(device);
  await setPermission(device, 'speech', permission);
  await device.openLevel('New flat', 'Kitchen');
  await device.tapButton('Add by voice');
}

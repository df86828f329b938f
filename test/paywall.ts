import { signInTestUser } from './account';
import { setEntitlementRoutes } from './premium';
import { press, renderApp } from './renderApp';

export const AD = /^Ad, /;
export const SUBSCRIBE = 'Subscribe for $19.99 a year';

export function renderSignedIn(serverEntitlement) {
  return renderApp({
    prepareServices: ({ network }) => setEntitlementRoutes(network, serverEntitlement),
    prepareRuntime: signInTestUser,
  });
}

export async function openPaywall() {
  const device = await renderSignedIn();
  await press(AD);
  return device;
}

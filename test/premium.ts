import { NO_ENTITLEMENT } from './defaultRoutes';

export const VERIFY_ROUTE = 'POST /entitlement/verify';

export function buildEntitlement(fields = {}) {
  return {
    premium: true,
    status: 'active',
    productId: 'stepwell.premium.yearly',
    expiresAt: new Date(2028, 2, 4, 12).toISOString(),
    willRenew: true,
    store: 'app_store',
    ...fields,
  };
}

/** Makes `network` accept the fake store's receipts. */
export function setEntitlementRoutes(network, initialEntitlement = NO_ENTITLEMENT) {
  let entitlement = initialEntitlement;
  network.setRoute('GET /entitlement', () => entitlement);
  network.setRoute(VERIFY_ROUTE, ({ body }) => {
    const [, , productId, status, expiresAtMs] = body.receipt.split(':');
    const premium = status === 'active' || status === 'grace';
    const expiresAt = new Date(Number(expiresAtMs)).toISOString();
    entitlement = buildEntitlement({ premium, status, productId, expiresAt, willRenew: premium });
    return entitlement;
  });
}

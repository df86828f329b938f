import { TEST_USER } from './account';
import { buildPullResponse } from './defaultRoutes';
import { buildList, buildMembership } from './factories';

export const VERIFY_ROUTE = 'POST /entitlement/verify';

export const NO_ENTITLEMENT = {
  premium: false,
  status: 'none',
  productId: null,
  expiresAt: null,
  willRenew: false,
  store: null,
};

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

/** Returns a pull response with the shared list `title`. The first of `memberNames` owns it. */
export function buildSharedListPull(title, memberNames = [TEST_USER.displayName]) {
  const memberships = memberNames.map((displayName, index) =>
    buildMembership({
      listId: title,
      userId: `user-${displayName.toLowerCase()}`,
      role: index === 0 ? 'owner' : 'editor',
      displayName,
    }),
  );
  const list = buildList({ id: title, title, ownerId: memberships[0].userId, shared: true });
  return buildPullResponse({ lists: [list], memberships });
}

export function buildListRemovalPull(listId) {
  return buildPullResponse({ tombstones: [{ entity: 'list', entityId: listId }] });
}

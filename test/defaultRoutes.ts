import { buildUser } from './account';
import { buildPullPage } from './factories';

export const NO_ENTITLEMENT = {
  premium: false,
  status: 'none',
  productId: null,
  expiresAt: null,
  willRenew: false,
  store: null,
  source: null,
};

export function buildPullResponse(overrides = {}) {
  return {
    ...buildPullPage(),
    cursor: { since: '2027-01-01T00:00:00.000001Z', afterId: 'last-row' },
    hasMore: false,
    ...overrides,
  };
}

/** Returns a push route that gives each change the rejection `code`; null applies it. */
export function createPushRoute(code = null) {
  return ({ body }) => ({
    results: body.map(({ id }) => ({ id, status: code ? 'rejected' : 'applied', code })),
  });
}

/** Returns the routes of a server that accepts every change and has no data. */
export function createDefaultRoutes() {
  let tokenCount = 0;

  function issueTokens() {
    tokenCount += 1;
    return { accessToken: `access-${tokenCount}`, refreshToken: `refresh-${tokenCount}` };
  }

  const createSignInRoute =
    (authProvider) =>
    ({ body }) => ({ ...issueTokens(), user: { ...buildUser(body.idToken), authProvider } });

  return {
    'POST /auth/google': createSignInRoute('google'),
    'POST /auth/apple': createSignInRoute('apple'),
    'POST /auth/refresh': issueTokens,
    'POST /auth/sign-out': null,
    'DELETE /account': null,
    'POST /sync/push': createPushRoute(),
    'GET /sync/pull': buildPullResponse(),
    'GET /holidays': [],
    'GET /entitlement': NO_ENTITLEMENT,
  };
}

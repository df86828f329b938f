import { openAuthSessionAsync } from 'expo-web-browser';
import { createHash } from 'node:crypto';

import { createIdentity } from './identity';

jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock('expo-crypto', () => {
  const crypto = jest.requireActual('node:crypto');
  return {
    CryptoDigestAlgorithm: { SHA256: 'SHA-256' },
    randomUUID: crypto.randomUUID,
    digestStringAsync: async (algorithm, text) => crypto.createHash(algorithm).update(text).digest('hex'),
  };
});

const identity = createIdentity({
  apiUrl: 'https://api.stepwell.example',
  googleClientId: 'google-client',
  appleClientId: 'apple-client',
});

/** Signs in against a browser that returns `fragment` together with the request's `state`. */
async function runSignIn(provider, fragment = { id_token: 'id-token' }) {
  let authorizationUrl;
  openAuthSessionAsync.mockImplementation(async (url, returnUrl) => {
    authorizationUrl = new URL(url);
    const parameters = new URLSearchParams({
      state: authorizationUrl.searchParams.get('state'),
      ...fragment,
    });
    return { type: 'success', url: `${returnUrl}#${parameters}` };
  });
  const result = await identity.authenticateUser(provider);
  return { result, host: authorizationUrl.host, query: Object.fromEntries(authorizationUrl.searchParams) };
}

test.each([
  [
    'google',
    'accounts.google.com',
    { client_id: 'google-client', response_type: 'id_token', scope: 'openid profile email' },
  ],
  [
    'apple',
    'appleid.apple.com',
    { client_id: 'apple-client', response_type: 'code id_token', scope: 'name email' },
  ],
])(
  '%s posts its response to the server, which returns to the app',
  async (provider, expectedHost, expectedQuery) => {
    const { host, query } = await runSignIn(provider);

    expect(host).toBe(expectedHost);
    expect(query).toMatchObject({
      ...expectedQuery,
      response_mode: 'form_post',
      redirect_uri: 'https://api.stepwell.example/auth/callback',
    });
    expect(openAuthSessionAsync).toHaveBeenLastCalledWith(expect.any(String), 'stepwell://auth');
  },
);

test('percent-encodes the space between scopes', async () => {
  await runSignIn('apple');

  const [authorizationUrl] = openAuthSessionAsync.mock.lastCall;
  expect(authorizationUrl).toContain('scope=name%20email');
});

test('the provider gets the SHA-256 of the nonce that the server gets', async () => {
  const { result, query } = await runSignIn('google');

  expect(query.nonce).toBe(createHash('sha256').update(result.proof.nonce).digest('hex'));
});

test('returns the authorization code and the name that Apple sends', async () => {
  const user = JSON.stringify({ name: { firstName: 'Zoë', lastName: 'O’Neil & Co' } });

  const { result } = await runSignIn('apple', { id_token: 'id-token', code: 'code', user });

  expect(result.proof).toMatchObject({
    idToken: 'id-token',
    authorizationCode: 'code',
    displayName: 'Zoë O’Neil & Co',
  });
});

test.each([
  [{ id_token: 'id-token', state: 'other-state' }, 'refused'],
  [{ error: 'invalid_request' }, 'refused'],
  [{}, 'refused'],
  [{ error: 'access_denied' }, 'cancelled'],
  [{ error: 'user_cancelled_authorize' }, 'cancelled'],
])('the response %j is %s', async (fragment, type) => {
  const { result } = await runSignIn('google', fragment);

  expect(result).toEqual({ type });
});

test.each(['cancel', 'dismiss'])('the browser result "%s" cancels', async (type) => {
  openAuthSessionAsync.mockResolvedValue({ type });

  expect(await identity.authenticateUser('apple')).toEqual({ type: 'cancelled' });
});

import {
  createLocalDevice,
  createSignedInDevice,
  deferRoute,
  flushPromises,
  openDevice,
} from '@test/accountDevice';
import { createErrorResponse, dropConnection, simulateTimeout } from '@test/fakeNetwork';

/** Returns a device whose first access token the route `GET /echo` refuses. It echoes any other. */
async function createDeviceWithExpiredToken() {
  const device = await createSignedInDevice();
  device.network.setRoute('GET /echo', ({ authorization }) =>
    authorization === 'Bearer access-1' ? createErrorResponse(401) : { authorization },
  );
  return device;
}

const getError = (request) => request.catch((error) => error);

test('sends the access token as a Bearer token', async () => {
  const { api, network } = await createSignedInDevice();
  network.setRoute('GET /echo', ({ authorization }) => ({ authorization }));

  expect(await api.get('/echo')).toEqual({ authorization: 'Bearer access-1' });
});

test('sends nothing without a session', async () => {
  const { api, network } = await createLocalDevice();

  await expect(api.get('/entitlement')).rejects.toMatchObject({ code: 'signed_out' });
  expect(network.getRequests()).toEqual([]);
});

test.each([
  [{ status: 402, code: 'shared_list_limit' }, createErrorResponse(402, 'shared_list_limit')],
  [{ status: 429, retryAfterMs: 30_000 }, createErrorResponse(429, 'throttled', { 'retry-after': '30' })],
  [
    { status: 502, code: 'unknown' },
    Object.assign(createErrorResponse(502), { data: '<h1>Bad Gateway</h1>' }),
  ],
  [{ status: null, code: 'network' }, dropConnection],
  [{ status: null, code: 'timeout' }, simulateTimeout],
])('rejects with %j', async (expectedError, response) => {
  const { api, network } = await createSignedInDevice();
  network.setRoute('GET /echo', response);

  const error = getError(api.get('/echo'));
  await jest.advanceTimersByTimeAsync(15_000);

  expect(await error).toMatchObject(expectedError);
});

test('concurrent requests share one token refresh', async () => {
  const { api, network } = await createDeviceWithExpiredToken();

  const bodies = await Promise.all([api.get('/echo'), api.get('/echo')]);

  expect(bodies).toEqual([{ authorization: 'Bearer access-2' }, { authorization: 'Bearer access-2' }]);
  expect(network.getRequests('POST /auth/refresh')).toHaveLength(1);
});

test('a request is retried only once', async () => {
  const { api, network } = await createSignedInDevice();
  network.setRoute('GET /echo', createErrorResponse(401));

  await expect(api.get('/echo')).rejects.toMatchObject({ status: 401 });
  expect(network.getRequests('GET /echo')).toHaveLength(2);
});

test('refreshed tokens survive a restart', async () => {
  const device = await createDeviceWithExpiredToken();
  await device.api.get('/echo');

  const { api } = await openDevice(device);

  expect(await api.get('/echo')).toEqual({ authorization: 'Bearer access-2' });
});

test('a refresh token that could not be stored is never used', async () => {
  const { api, network, services } = await createDeviceWithExpiredToken();
  jest.spyOn(services.secureStorage, 'setItem').mockRejectedValueOnce(new Error('Keychain failure'));
  await getError(api.get('/echo'));

  await api.get('/echo');

  const sentTokens = network.getRequests('POST /auth/refresh').map(({ body }) => body.refreshToken);
  expect(sentTokens).toEqual(['refresh-1', 'refresh-1']);
});

test.each([
  ['a network error', dropConnection],
  ['a 503', createErrorResponse(503)],
  ['a 429', createErrorResponse(429)],
])('%s during a refresh keeps the session', async (_, response) => {
  const { api, network, accountStore } = await createDeviceWithExpiredToken();
  network.setRoute('POST /auth/refresh', response);

  await expect(api.get('/echo')).rejects.toThrow();

  expect(accountStore.getState().user).not.toBeNull();
});

test('a response that arrives after sign-out is discarded', async () => {
  const { api, network, accountStore } = await createSignedInDevice();
  const sendResponse = deferRoute(network, 'GET /entitlement');
  const error = getError(api.get('/entitlement'));

  await accountStore.getState().signOut();
  await sendResponse({ premium: true });

  expect(await error).toMatchObject({ code: 'signed_out' });
});

test('a refresh that is refused after an account switch leaves the new session alone', async () => {
  const { api, network, accountStore } = await createDeviceWithExpiredToken();
  const sendResponse = deferRoute(network, 'POST /auth/refresh');
  void getError(api.get('/echo'));
  await flushPromises();
  await accountStore.getState().signOut();
  await accountStore.getState().signIn('apple');

  await sendResponse(createErrorResponse(401));

  expect(accountStore.getState().user).toMatchObject({ authProvider: 'apple' });
});

import { createPublicClient } from '@/api/client';
import { createErrorResponse, createFakeNetwork, dropConnection } from '@test/fakeNetwork';
import { createTestStorage } from '@test/storage';

import { createHolidayStore, selectHolidayYear } from './holidayStore';

const QUERY = { country: 'DE', year: 2027 };
const CHRISTMAS = { date: '2027-12-25', localName: '1. Weihnachtstag', name: 'Christmas Day' };
const LOADED_YEAR = { status: 'loaded', holidays: [CHRISTMAS] };

let storage;
let network;

beforeEach(async () => {
  storage = await createTestStorage();
  network = createFakeNetwork();
  network.setRoute('GET /holidays', [CHRISTMAS]);
  jest.useFakeTimers({ now: new Date(2027, 0, 1) });
});

afterEach(() => jest.useRealTimers());

async function openStore() {
  const publicClient = createPublicClient('https://api.stepwell.example', network.httpAdapter);
  return createHolidayStore({ ...(await storage.openStores()), publicClient });
}

async function loadYear(store, query = QUERY) {
  await store.getState().loadHolidays(query);
  return selectHolidayYear(store.getState(), query);
}

test('requests each country and year once', async () => {
  const store = await openStore();
  const queries = [QUERY, { country: 'DE', year: 2028 }, { country: 'FR', year: 2027 }];

  await Promise.all([...queries, ...queries].map((query) => loadYear(store, query)));

  expect(network.getRequests().map(({ params }) => params)).toEqual(queries);
});

test('reads the cache after a restart, without a request', async () => {
  await loadYear(await openStore());

  expect(await loadYear(await openStore())).toEqual(LOADED_YEAR);
  expect(network.getRequests()).toHaveLength(1);
});

test('replaces a cache that is 30 days old', async () => {
  await loadYear(await openStore());
  jest.setSystemTime(new Date(2027, 0, 31));
  network.setRoute('GET /holidays', []);

  expect(await loadYear(await openStore())).toEqual({ status: 'loaded', holidays: [] });
});

test('keeps an old cache while offline', async () => {
  await loadYear(await openStore());
  jest.setSystemTime(new Date(2027, 6, 1));
  network.setConnected(false);

  expect(await loadYear(await openStore())).toEqual(LOADED_YEAR);
});

test.each([
  ['offline', dropConnection],
  ['failed', createErrorResponse(503)],
])('reports "%s" without a cache', async (status, response) => {
  network.setRoute('GET /holidays', response);

  expect(await loadYear(await openStore())).toEqual({ status, holidays: [] });
});

test('keeps fetched holidays when the cache write fails', async () => {
  const store = await openStore();
  storage.failWrites();

  expect(await loadYear(store)).toEqual(LOADED_YEAR);
});

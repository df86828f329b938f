import { startServer } from '../server';

/** Runs a server for the tests of one file. The result has its `apiUrl` once the tests start. */
export function setUpServer(databaseSuffix) {
  const server = {};
  beforeAll(async () => void Object.assign(server, await startServer(databaseSuffix)));
  afterAll(() => server.stop?.());

  // Retry timers never fire, so a device syncs only when a test tells it to.
  beforeEach(() => void jest.useFakeTimers({ doNotFake: ['Date', 'nextTick', 'setImmediate'] }));
  afterEach(() => void jest.useRealTimers());
  return server;
}

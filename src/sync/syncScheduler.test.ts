import { ApiError } from '@/api/ApiError';

import { createSyncScheduler } from './syncScheduler';

const RUN_DURATION_MS = 100;

/** Returns a scheduler whose runs fail with `error`, and the second at which each run started. */
function createFailingScheduler(error = new Error('Offline')) {
  const startSeconds = [];
  const scheduler = createSyncScheduler(() => {
    startSeconds.push(Date.now() / 1000);
    return Promise.reject(error);
  });
  return { scheduler, startSeconds };
}

const createSlowRun = () => jest.fn(() => new Promise((resolve) => setTimeout(resolve, RUN_DURATION_MS)));

beforeEach(() => void jest.useFakeTimers({ now: 0 }));

test('the retry delay doubles from 2 s up to 5 min', async () => {
  const { scheduler, startSeconds } = createFailingScheduler();

  scheduler.requestSync();
  await jest.advanceTimersByTimeAsync(1_110_000);

  const delays = startSeconds.slice(1).map((second, index) => second - startSeconds[index]);
  expect(delays).toEqual([2, 4, 8, 16, 32, 64, 128, 256, 300, 300]);
});

test('a 429 is retried after its Retry-After', async () => {
  const error = new ApiError({ status: 429, code: 'throttled', retryAfterMs: 30_000 });
  const { scheduler, startSeconds } = createFailingScheduler(error);

  scheduler.requestSync();
  await jest.advanceTimersByTimeAsync(30_000);

  expect(startSeconds).toEqual([0, 30]);
});

test('requestSync waits for the scheduled retry', async () => {
  const { scheduler, startSeconds } = createFailingScheduler();
  await scheduler.syncNow();

  scheduler.requestSync();
  await jest.advanceTimersByTimeAsync(2000);

  expect(startSeconds).toEqual([0, 2]);
});

test('syncNow resets the backoff', async () => {
  const { scheduler, startSeconds } = createFailingScheduler();
  scheduler.requestSync();
  await jest.advanceTimersByTimeAsync(7000);

  await scheduler.syncNow();
  await jest.advanceTimersByTimeAsync(8000);

  expect(startSeconds).toEqual([0, 2, 6, 7, 9, 13]);
});

test('requests during a run share one later run', async () => {
  const runSync = createSlowRun();
  const scheduler = createSyncScheduler(runSync);
  scheduler.requestSync();
  await jest.advanceTimersByTimeAsync(1);

  scheduler.requestSync();
  scheduler.requestSync();
  await jest.runAllTimersAsync();

  expect(runSync).toHaveBeenCalledTimes(2);
});

test('syncNow during a run resolves after the next run', async () => {
  const scheduler = createSyncScheduler(createSlowRun());
  scheduler.requestSync();
  await jest.advanceTimersByTimeAsync(1);

  const endTimeMs = scheduler.syncNow().then(() => Date.now());
  await jest.runAllTimersAsync();

  expect(await endTimeMs).toBe(2 * RUN_DURATION_MS);
});

test('cancelSync drops the scheduled retry', async () => {
  const { scheduler, startSeconds } = createFailingScheduler();
  await scheduler.syncNow();

  scheduler.cancelSync();
  await jest.runAllTimersAsync();

  expect(startSeconds).toEqual([0]);
});

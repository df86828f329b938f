import { createReconcileLoop } from './reconcileLoop';

const createReconciler = (reconcile = async () => undefined) => ({
  reconcile: jest.fn(reconcile),
  onFailure: jest.fn(),
});
const createFailingReconciler = () => createReconciler(() => Promise.reject(new Error('Native failure')));

beforeEach(() => {
  jest.useFakeTimers();
});

test('joins a burst of requests into one run', async () => {
  const reconciler = createReconciler();
  const loop = createReconcileLoop([reconciler]);

  loop.scheduleRun();
  loop.scheduleRun();
  await jest.runAllTimersAsync();

  expect(reconciler.reconcile).toHaveBeenCalledTimes(1);
});

test('does not start a run while another is in progress', async () => {
  const reconciler = createReconciler(() => new Promise(() => undefined));
  const loop = createReconcileLoop([reconciler]);

  loop.runNow();
  loop.runNow();
  await jest.runAllTimersAsync();

  expect(reconciler.reconcile).toHaveBeenCalledTimes(1);
});

test('runs the other reconcilers after one fails', async () => {
  const reconciler = createReconciler();

  await createReconcileLoop([createFailingReconciler(), reconciler]).runNow();

  expect(reconciler.reconcile).toHaveBeenCalledTimes(1);
});

test('reports consecutive failures once', async () => {
  const reconciler = createFailingReconciler();
  const loop = createReconcileLoop([reconciler]);

  await loop.runNow();
  await loop.runNow();

  expect(reconciler.onFailure).toHaveBeenCalledTimes(1);
});

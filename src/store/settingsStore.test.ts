import { DEFAULT_SETTINGS } from '@/domain/settings';
import { buildPullPage } from '@test/factories';
import { createTestStorage } from '@test/storage';

let storage;
let stores;

const getState = () => stores.settingsStore.getState();

beforeEach(async () => {
  storage = await createTestStorage();
  stores = await storage.openStores();
  await stores.syncStorage.mergeIntoAccount('user');
});

test('keeps both kinds of settings across a restart', async () => {
  getState().updateSettings({ theme: 'black' });
  getState().updateDeviceSettings({ hideCompleted: true });
  await stores.syncStorage.acknowledgePushBatch(await stores.syncStorage.readPushBatch());

  stores = await storage.openStores();

  expect(getState()).toMatchObject({ settings: { theme: 'black' }, deviceSettings: { hideCompleted: true } });
});

test('queues only the settings that changed', async () => {
  getState().updateSettings({ theme: 'dark', accent: DEFAULT_SETTINGS.accent });

  const [change] = await stores.syncStorage.readPushBatch();

  expect(change).toMatchObject({ entity: 'settings', entityId: 'user' });
  expect(change.payload).toEqual({ theme: 'dark', updatedAt: expect.any(String) });
});

test('never queues device settings', () => {
  getState().updateDeviceSettings({ calendarSyncOn: true });

  expect(stores.syncStorage.getUnsentCount()).toBe(0);
});

test('applies unsent settings on top of pulled ones', async () => {
  getState().updateSettings({ theme: 'dark' });
  const settings = { ...DEFAULT_SETTINGS, theme: 'light', accent: 'rose', updatedAt: '2025-06-01T00:00:00Z' };

  await stores.syncStorage.applyPullPage(buildPullPage({ settings }));

  expect(getState().settings).toEqual({ ...DEFAULT_SETTINGS, theme: 'dark', accent: 'rose' });
});

test('recovers a setting from the queue after a kill', async () => {
  getState().updateSettings({ language: 'tr' });
  await storage.killAfterWrites(1);

  stores = await storage.openStores();

  expect(getState().settings.language).toBe('tr');
});

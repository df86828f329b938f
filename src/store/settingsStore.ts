import { createStore, type StoreApi } from 'zustand/vanilla';

import {
  getLaterTimestamp,
  getNextTimestamp,
  pickChangedFields,
  type SettingsChange,
} from '@/domain/changes';
import {
  DEFAULT_DEVICE_SETTINGS,
  DEFAULT_SETTINGS,
  type DeviceSettings,
  type Settings,
} from '@/domain/settings';
import type { Timestamp } from '@/domain/types';

import type { StoreDependencies } from './storeDependencies';
import type { TaskStore } from './taskStore';

const SETTINGS_KEY = 'settings';
const DEVICE_SETTINGS_KEY = 'deviceSettings';

/** The `updatedAt` of settings that must lose against any value that an account already has. */
export const OLDEST_TIMESTAMP: Timestamp = '2000-01-01T00:00:00.000Z';

type SettingsPayload = SettingsChange['payload'];

export interface SettingsState {
  settings: Settings;
  settingsUpdatedAt: Timestamp;
  deviceSettings: DeviceSettings;
  /** Call it after the task store has loaded the account id and the queue. */
  loadSettings: () => Promise<void>;
  updateSettings: (partial: Partial<Settings>) => void;
  updateDeviceSettings: (partial: Partial<DeviceSettings>) => void;
  /** Stores `payload` without queueing it, with the unsent settings changes applied on top. */
  storeSettings: (payload: SettingsPayload) => void;
}

export type SettingsStore = StoreApi<SettingsState>;

export function buildSettingsChange(accountId: string, payload: SettingsPayload): SettingsChange {
  return { entity: 'settings', entityId: accountId, op: 'upsert', payload };
}

export function createSettingsStore(
  { keyValueStorage, writer, changeQueue, getNow }: StoreDependencies,
  taskStore: TaskStore,
): SettingsStore {
  async function readObject<Value>(key: string): Promise<Partial<Value>> {
    return JSON.parse((await keyValueStorage.getItem(key)) ?? '{}') as Partial<Value>;
  }

  function applyUnsentChanges(base: SettingsPayload): SettingsPayload {
    const { accountId } = taskStore.getState();
    return (accountId === null ? [] : changeQueue.getEntityChanges(accountId))
      .filter((change) => change.entity === 'settings')
      .reduce(
        (result, { payload }) => ({
          ...result,
          ...payload,
          updatedAt: getLaterTimestamp(result.updatedAt, payload.updatedAt),
        }),
        base,
      );
  }

  return createStore<SettingsState>((set, get) => ({
    settings: DEFAULT_SETTINGS,
    settingsUpdatedAt: OLDEST_TIMESTAMP,
    deviceSettings: DEFAULT_DEVICE_SETTINGS,

    async loadSettings() {
      const stored = await readObject<SettingsPayload>(SETTINGS_KEY);
      const deviceSettings = {
        ...DEFAULT_DEVICE_SETTINGS,
        ...(await readObject<DeviceSettings>(DEVICE_SETTINGS_KEY)),
      };
      const { updatedAt, ...fields } = applyUnsentChanges({ updatedAt: OLDEST_TIMESTAMP, ...stored });
      set({ settings: { ...DEFAULT_SETTINGS, ...fields }, settingsUpdatedAt: updatedAt, deviceSettings });
    },

    updateSettings(partial) {
      const fields = pickChangedFields(get().settings, partial);
      if (Object.keys(fields).length === 0) return;
      const now = getNow();
      const payload = { ...fields, updatedAt: getNextTimestamp(now, get().settingsUpdatedAt) };

      const { accountId } = taskStore.getState();
      if (accountId !== null) {
        writer.enqueue({ pairs: changeQueue.appendChanges([buildSettingsChange(accountId, payload)], now) });
        taskStore.setState({ unsentCount: changeQueue.getChangeCount() });
      }
      get().storeSettings(payload);
    },

    updateDeviceSettings(partial) {
      const deviceSettings = { ...get().deviceSettings, ...partial };
      writer.enqueue({ pairs: [[DEVICE_SETTINGS_KEY, JSON.stringify(deviceSettings)]] });
      set({ deviceSettings });
    },

    storeSettings(payload) {
      const { updatedAt, ...fields } = applyUnsentChanges(payload);
      const settings = { ...get().settings, ...fields };
      writer.enqueue({ pairs: [[SETTINGS_KEY, JSON.stringify({ ...settings, updatedAt })]] });
      set({ settings, settingsUpdatedAt: updatedAt });
    },
  }));
}

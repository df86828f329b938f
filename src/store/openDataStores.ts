import { createChangeQueue } from '@/db/changeQueue';
import { migrateDatabase } from '@/db/migrations';
import { readCursor } from '@/db/syncStateRepository';
import type { SyncStorage } from '@/db/syncStorage';
import type { Database, KeyValueStorage } from '@/db/types';
import { createWriter, type Writer } from '@/db/writer';

import { createSyncStorage } from './createSyncStorage';
import { createSettingsStore, type SettingsStore } from './settingsStore';
import { createTaskStore, type TaskStore } from './taskStore';

export interface DataStoreOptions {
  database: Database;
  keyValueStorage: KeyValueStorage;
  createId: () => string;
  getNow?: () => Date;
}

export interface DataStores {
  taskStore: TaskStore;
  settingsStore: SettingsStore;
  syncStorage: SyncStorage;
  /** For reads. Write through `writer`. */
  database: Database;
  writer: Writer;
}

/** Migrates the database and loads all data. If that fails, it rejects and resets nothing. */
export async function openDataStores({
  database,
  keyValueStorage,
  createId,
  getNow = () => new Date(),
}: DataStoreOptions): Promise<DataStores> {
  await migrateDatabase(database);

  const writer = createWriter({ database, keyValueStorage });
  const changeQueue = createChangeQueue({ keyValueStorage, createId });
  const dependencies = { database, keyValueStorage, writer, changeQueue, createId, getNow };
  const taskStore = createTaskStore(dependencies);
  const settingsStore = createSettingsStore(dependencies, taskStore);
  const syncStorage = createSyncStorage(
    { ...dependencies, taskStore, settingsStore },
    await readCursor(database),
  );

  try {
    await taskStore.getState().loadTasks();
    await settingsStore.getState().loadSettings();
  } catch (error) {
    // A retry from this writer could overwrite what the next attempt stores.
    writer.close();
    throw error;
  }
  return { taskStore, settingsStore, syncStorage, database, writer };
}

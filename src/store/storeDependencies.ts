import type { ChangeQueue } from '@/db/changeQueue';
import type { Database, KeyValueStorage } from '@/db/types';
import type { Writer } from '@/db/writer';

/** What the task store, the settings store and the sync storage share. */
export interface StoreDependencies {
  database: Database;
  keyValueStorage: KeyValueStorage;
  writer: Writer;
  changeQueue: ChangeQueue;
  createId: () => string;
  getNow: () => Date;
}

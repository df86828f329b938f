import type { KeyValueStorage } from '@/db/types';

interface StoredValue<Value> {
  read(): Promise<Value | null>;
  /** Also resolves if the write fails, so that a full disk cannot block the caller. */
  write(value: Value): Promise<void>;
}

/** A JSON value under `key`, for data that the server or the app store can deliver again. */
export function createStoredValue<Value>(storage: KeyValueStorage, key: string): StoredValue<Value> {
  return {
    async read() {
      const json = await storage.getItem(key);
      return json === null ? null : (JSON.parse(json) as Value);
    },
    write: (value) => storage.multiSet([[key, JSON.stringify(value)]]).catch(() => undefined),
  };
}

import { randomUUID } from 'node:crypto';
import initSqlJs, { type Database as SqlJsDatabase } from 'sql.js';

import type { Database, KeyValueStorage, SqlValue } from '@/db/types';
import { type DataStoreOptions, type DataStores, openDataStores } from '@/store/openDataStores';

type WriteTarget = 'database' | 'keyValueStorage';

export interface StorageConnection {
  database: Database;
  keyValueStorage: KeyValueStorage;
}

/** The disk of one device: real SQLite and a key-value map, both in memory. */
export interface TestStorage {
  /** The stored key-value pairs. */
  values: Map<string, string>;
  /** Starts an app process. This kills the previous one: its transaction rolls back and its calls never settle. */
  connect(): StorageConnection;
  /** Opens the stores on a new connection, as an app start does. */
  openStores(options?: Partial<Pick<DataStoreOptions, 'createId' | 'getNow'>>): Promise<DataStores>;
  /** Makes writes to `target` (default: both) reject as on a full disk, until `restoreWrites`. */
  failWrites(target?: WriteTarget): void;
  restoreWrites(): void;
  /** Lets `writeCount` more statements or key-value writes succeed, and resolves when the next kills the process. */
  killAfterWrites(writeCount: number): Promise<void>;
}

function queryRows<Row>(sqlite: SqlJsDatabase, sql: string, parameters: SqlValue[]): Row[] {
  const statement = sqlite.prepare(sql, parameters);
  try {
    const rows: Row[] = [];
    while (statement.step()) rows.push(statement.getAsObject() as Row);
    return rows;
  } finally {
    statement.free();
  }
}

export async function createTestStorage(): Promise<TestStorage> {
  const sqlite = new (await initSqlJs()).Database();
  const values = new Map<string, string>();
  let failingTargets: WriteTarget[] = [];
  let runningProcessId = 0;
  let scheduledKill: { remainingWriteCount: number; onKilled: () => void } | null = null;

  function killProcess(): void {
    runningProcessId += 1;
    scheduledKill = null;
    // The savepoint opens a transaction if there is none, so ROLLBACK always has one to end.
    sqlite.run('SAVEPOINT kill; ROLLBACK');
  }

  function connect(): StorageConnection {
    killProcess();
    const processId = runningProcessId;

    function runWhileAlive<Result>(operation: () => Result): Promise<Result> {
      return new Promise((resolve) => {
        if (processId === runningProcessId) resolve(operation());
      });
    }

    function runWrite(target: WriteTarget, operation: () => unknown): Promise<void> {
      if (processId === runningProcessId && scheduledKill && scheduledKill.remainingWriteCount-- === 0) {
        scheduledKill.onKilled();
        killProcess();
      }
      return runWhileAlive(() => {
        if (failingTargets.includes(target)) throw new Error('database or disk is full');
        operation();
      });
    }

    return {
      database: {
        execute: (sql) =>
          sql === 'ROLLBACK'
            ? runWhileAlive(() => void sqlite.run(sql))
            : runWrite('database', () => sqlite.run(sql)),
        run: (sql, parameters) => runWrite('database', () => sqlite.run(sql, parameters)),
        query: (sql, parameters = []) => runWhileAlive(() => queryRows(sqlite, sql, parameters)),
      },
      keyValueStorage: {
        getItem: (key) => runWhileAlive(() => values.get(key) ?? null),
        getAllKeys: () => runWhileAlive(() => [...values.keys()]),
        multiGet: (keys) => runWhileAlive(() => keys.map((key) => [key, values.get(key) ?? null] as const)),
        multiSet: (pairs) =>
          runWrite('keyValueStorage', () => pairs.forEach(([key, value]) => values.set(key, value))),
        multiRemove: (keys) => runWrite('keyValueStorage', () => keys.forEach((key) => values.delete(key))),
      },
    };
  }

  return {
    values,
    connect,
    openStores: (options) => openDataStores({ ...connect(), createId: randomUUID, ...options }),
    failWrites(target) {
      failingTargets = target ? [target] : ['database', 'keyValueStorage'];
    },
    restoreWrites() {
      failingTargets = [];
    },
    killAfterWrites: (writeCount) =>
      new Promise((onKilled) => {
        scheduledKill = { remainingWriteCount: writeCount, onKilled };
      }),
  };
}

/** Starts an app process on `storage`, and returns its two storage services. */
export function connectStorageServices(storage: TestStorage) {
  const { database, keyValueStorage } = storage.connect();
  return { keyValueStorage, openDatabase: async () => database };
}

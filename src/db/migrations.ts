import { runInTransaction } from './transaction';
import type { Database } from './types';

// The migration at index n leads to schema version n + 1. Append new ones; never edit a released one.
// There are no foreign keys, because a pull can deliver a child before its parent.
const MIGRATIONS = [
  `
  CREATE TABLE lists (
    id TEXT PRIMARY KEY NOT NULL,
    owner_id TEXT,
    title TEXT NOT NULL,
    color TEXT,
    shared INTEGER NOT NULL,
    created_at TEXT NOT NULL,
    updated_at TEXT NOT NULL,
    deleted INTEGER NOT NULL,
    deleted_at TEXT
  );
  CREATE TABLE tasks (
    id TEXT PRIMARY KEY NOT NULL,
    list_id TEXT NOT NULL,
    parent_id TEXT,
    title TEXT NOT NULL,
    notes TEXT,
    sort_key TEXT NOT NULL,
    done INTEGER NOT NULL,
    completed_at TEXT,
    deadline TEXT,
    all_day INTEGER NOT NULL,
    reminder_offset_min INTEGER,
    priority TEXT NOT NULL,
    color TEXT,
    updated_at TEXT NOT NULL,
    deleted INTEGER NOT NULL,
    deleted_at TEXT
  );
  CREATE TABLE memberships (
    list_id TEXT NOT NULL,
    user_id TEXT NOT NULL,
    role TEXT NOT NULL,
    display_name TEXT,
    joined_at TEXT NOT NULL,
    PRIMARY KEY (list_id, user_id)
  );
  CREATE TABLE sync_state (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    account_id TEXT,
    cursor_since TEXT,
    cursor_after_id TEXT
  );
  INSERT INTO sync_state (id) VALUES (1);
  CREATE TABLE holiday_cache (
    country TEXT NOT NULL,
    year INTEGER NOT NULL,
    holidays_json TEXT NOT NULL,
    fetched_at TEXT,
    PRIMARY KEY (country, year)
  );
  CREATE TABLE reminders (
    task_id TEXT PRIMARY KEY NOT NULL,
    notification_id TEXT NOT NULL,
    fire_at TEXT NOT NULL,
    fingerprint TEXT
  );
  CREATE TABLE calendar_events (
    task_id TEXT PRIMARY KEY NOT NULL,
    enabled INTEGER NOT NULL,
    event_id TEXT,
    fingerprint TEXT
  );
  `,
];

/** The database was written by a newer version of the app. It is left unchanged. */
export class NewerDatabaseError extends Error {
  constructor(version: number) {
    super(`Database user_version=${version} is newer than the supported version ${MIGRATIONS.length}`);
    this.name = 'NewerDatabaseError';
  }
}

export async function migrateDatabase(database: Database): Promise<void> {
  const [row] = await database.query<{ user_version: number }>('PRAGMA user_version');
  const storedVersion = row?.user_version ?? 0;
  if (storedVersion > MIGRATIONS.length) throw new NewerDatabaseError(storedVersion);

  await database.execute('PRAGMA journal_mode = WAL');
  // 16 MB holds the id index of 100,000 tasks, which a bulk insert writes in random order.
  await database.execute('PRAGMA cache_size = -16000');
  for (const [index, sql] of MIGRATIONS.entries()) {
    if (index < storedVersion) continue;
    await runInTransaction(database, () => database.execute(`${sql} PRAGMA user_version = ${index + 1};`));
  }
}

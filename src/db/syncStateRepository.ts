import type { PullCursor } from './syncStorage';
import type { Database } from './types';

export async function readAccountId(database: Database): Promise<string | null> {
  const [row] = await database.query<{ accountId: string | null }>(
    'SELECT account_id AS accountId FROM sync_state',
  );
  return row?.accountId ?? null;
}

export function writeAccountId(database: Database, accountId: string): Promise<void> {
  return database.run('UPDATE sync_state SET account_id = ?', [accountId]);
}

export async function readCursor(database: Database): Promise<PullCursor | null> {
  const [cursor] = await database.query<PullCursor>(
    'SELECT cursor_since AS since, cursor_after_id AS afterId FROM sync_state WHERE cursor_since IS NOT NULL',
  );
  return cursor ?? null;
}

export function writeCursor(database: Database, { since, afterId }: PullCursor): Promise<void> {
  return database.run('UPDATE sync_state SET cursor_since = ?, cursor_after_id = ?', [since, afterId]);
}

import type { Database } from './types';

export async function runInTransaction<Result>(
  database: Database,
  operation: (database: Database) => Promise<Result>,
): Promise<Result> {
  try {
    await database.execute('BEGIN IMMEDIATE');
    const result = await operation(database);
    await database.execute('COMMIT');
    return result;
  } catch (error) {
    // SQLite rolls back by itself after some errors, such as a full disk. ROLLBACK then fails, and must not
    // replace the original error.
    await database.execute('ROLLBACK').catch(() => undefined);
    throw error;
  }
}

import { buildList, buildTask } from '@test/factories';
import { createTestStorage } from '@test/storage';

import { migrateDatabase, NewerDatabaseError } from './migrations';
import { readRows, writeRows } from './rowRepository';

test('refuses a database from a newer version and leaves its data', async () => {
  const { database } = (await createTestStorage()).connect();
  const rows = { lists: [buildList()], tasks: [buildTask()] };
  await migrateDatabase(database);
  await writeRows(database, rows);
  await database.execute('PRAGMA user_version = 999');

  await expect(migrateDatabase(database)).rejects.toThrow(NewerDatabaseError);

  expect(await readRows(database)).toEqual(rows);
});

test.each([0, 1, 2, 3])('completes a migration that was killed after %i writes', async (writeCount) => {
  const storage = await createTestStorage();
  void migrateDatabase(storage.connect().database);
  await storage.killAfterWrites(writeCount);

  const { database } = storage.connect();
  await migrateDatabase(database);

  expect(await readRows(database)).toEqual({ lists: [], tasks: [] });
});

import { createTestStorage } from '@test/storage';

import { createWriter } from './writer';

let storage;
let database;
let writer;

beforeEach(async () => {
  storage = await createTestStorage();
  const connection = storage.connect();
  database = connection.database;
  writer = createWriter(connection);
  await database.execute('CREATE TABLE items (name TEXT)');
  jest.useFakeTimers();
});

afterEach(() => jest.useRealTimers());

const insertName = (name) => database.run('INSERT INTO items VALUES (?)', [name]);
const readNames = async () => (await database.query('SELECT name FROM items')).map((row) => row.name);

test('runs concurrent transactions one after another', async () => {
  writer.enqueue({ transaction: () => insertName('a') });

  await Promise.all(['b', 'c'].map((name) => writer.runTransaction(() => insertName(name))));

  expect(await readNames()).toEqual(['a', 'b', 'c']);
});

test('rolls back a failed transaction and runs the next', async () => {
  const failure = writer.runTransaction(async () => {
    await insertName('a');
    throw new Error('Operation failed');
  });

  await expect(failure).rejects.toThrow('Operation failed');
  await writer.runTransaction(() => insertName('b'));

  expect(await readNames()).toEqual(['b']);
});

test('retries failed writes by itself, in order', async () => {
  storage.failWrites();
  writer.enqueue({ transaction: () => insertName('a') });
  writer.enqueue({ transaction: () => insertName('b') });
  await expect(writer.flush()).rejects.toThrow('disk is full');

  storage.restoreWrites();
  await jest.advanceTimersByTimeAsync(30_000);

  expect(await readNames()).toEqual(['a', 'b']);
});

test('stops retrying when it is closed', async () => {
  storage.failWrites();
  writer.enqueue({ pairs: [['key', 'value']] });
  await expect(writer.flush()).rejects.toThrow('disk is full');

  writer.close();

  expect(jest.getTimerCount()).toBe(0);
});

import AsyncStorage from '@react-native-async-storage/async-storage';
import { openDatabaseAsync } from 'expo-sqlite';

import { deviceKeyValueStorage, openDeviceDatabase } from './storage';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

let connection;

beforeEach(() => {
  connection = { execAsync: jest.fn(), runAsync: jest.fn(), getAllAsync: jest.fn() };
  openDatabaseAsync.mockResolvedValue(connection);
});

test('executes scripts in the database file of the app', async () => {
  await (await openDeviceDatabase()).execute('BEGIN');

  expect(openDatabaseAsync).toHaveBeenCalledWith('stepwell.db');
  expect(connection.execAsync).toHaveBeenCalledWith('BEGIN');
});

test('binds the parameters of a statement', async () => {
  await (await openDeviceDatabase()).run('DELETE FROM tasks WHERE id = ?', ['task']);

  expect(connection.runAsync).toHaveBeenCalledWith('DELETE FROM tasks WHERE id = ?', ['task']);
});

test('returns the rows of a query without parameters', async () => {
  connection.getAllAsync.mockResolvedValue([{ id: 'task' }]);

  expect(await (await openDeviceDatabase()).query('SELECT id FROM tasks')).toEqual([{ id: 'task' }]);
  expect(connection.getAllAsync).toHaveBeenCalledWith('SELECT id FROM tasks', []);
});

test('rejects when a statement fails', async () => {
  connection.runAsync.mockRejectedValue(new Error('database or disk is full'));

  await expect((await openDeviceDatabase()).run('DELETE FROM tasks', [])).rejects.toThrow('disk is full');
});

test('stores key-value pairs in AsyncStorage', async () => {
  await deviceKeyValueStorage.multiSet([['settings', '{}']]);

  expect(await AsyncStorage.getItem('settings')).toBe('{}');
});

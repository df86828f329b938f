import AsyncStorage from '@react-native-async-storage/async-storage';
import { openDatabaseAsync } from 'expo-sqlite';

import type { Database, KeyValueStorage } from '@/db/types';

const DATABASE_NAME = 'stepwell.db';

export async function openDeviceDatabase(): Promise<Database> {
  const connection = await openDatabaseAsync(DATABASE_NAME);
  return {
    execute: (sql) => connection.execAsync(sql),
    query: (sql, parameters = []) => connection.getAllAsync(sql, parameters),
    async run(sql, parameters) {
      await connection.runAsync(sql, parameters);
    },
  };
}

export const deviceKeyValueStorage: KeyValueStorage = AsyncStorage;

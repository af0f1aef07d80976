import AsyncStorage from '@react-native-async-storage/async-storage';
import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';
import { createStorage } from './createStorage';
import type { SqlFile, Storage } from './types';

const FILE_NAME = 'glucose.db';

/** It keeps SQLite's default rollback journal: a write-ahead log would outlive the deleted file. */
const file: SqlFile = {
  async open() {
    const database = await openDatabaseAsync(FILE_NAME);
    return {
      exec: (script) => database.execAsync(script),
      run: async (statement, ...params) => void (await database.runAsync(statement, params)),
      all: (query, ...params) => database.getAllAsync(query, params),
      close: () => database.closeAsync(),
    };
  },
  async remove() {
    // Deleting fails when there is no file, and opening makes sure that there is one.
    await (await openDatabaseAsync(FILE_NAME)).closeAsync();
    await deleteDatabaseAsync(FILE_NAME);
  },
};

export const appStorage: Storage = createStorage(file, AsyncStorage);

import AsyncStorage from '@react-native-async-storage/async-storage';
import { deleteDatabaseAsync, openDatabaseAsync, type SQLiteStatement } from 'expo-sqlite';
import { createStorage, type Storage } from './createStorage';
import type { SqlFile, SqlValue } from './sql';

const FILE_NAME = 'glucose.db';

/** It keeps SQLite's default rollback journal: a write-ahead log would outlive the deleted file. */
const file: SqlFile = {
  async open() {
    const database = await openDatabaseAsync(FILE_NAME);
    /** Kept, since preparing and finalising are each a trip to the native side. */
    const prepared = new Map<string, SQLiteStatement>();

    async function all<Row>(query: string, ...params: SqlValue[]): Promise<Row[]> {
      const statement = prepared.get(query) ?? (await database.prepareAsync(query));
      prepared.set(query, statement);
      try {
        return await (await statement.executeAsync<Row>(params)).getAllAsync();
      } catch (error) {
        prepared.delete(query);
        // Finalising a failed statement reports the same error again.
        await statement.finalizeAsync().catch(() => {});
        throw error;
      }
    }

    return {
      all,
      exec: (script) => database.execAsync(script),
      run: async (...call) => void (await all(...call)),
      async close() {
        for (const statement of prepared.values()) await statement.finalizeAsync();
        prepared.clear();
        await database.closeAsync();
      },
    };
  },
  async remove() {
    // Deleting fails when there is no file, and opening makes sure that there is one.
    await (await openDatabaseAsync(FILE_NAME)).closeAsync();
    await deleteDatabaseAsync(FILE_NAME);
  },
};

export const appStorage: Storage = createStorage(file, AsyncStorage);

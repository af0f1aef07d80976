import AsyncStorage from '@react-native-async-storage/async-storage';
import { deleteDatabaseAsync, openDatabaseAsync, type SQLiteStatement } from 'expo-sqlite';
import { createStorage, type Storage } from './createStorage';
import type { SqlFile, SqlValue } from './sql';

const FILE_NAME = 'glucose.db';

/** It keeps SQLite's default rollback journal: a write-ahead log would outlive the deleted file. */
const file: SqlFile = {
  async open() {
    const database = await openDatabaseAsync(FILE_NAME);
    /** Kept between uses, since preparing and finalising are each a trip to the native side. */
    const idle = new Map<string, SQLiteStatement>();

    async function all<Row>(query: string, ...params: SqlValue[]): Promise<Row[]> {
      const kept = idle.get(query);
      // A statement serves one call at a time.
      idle.delete(query);
      const statement = kept ?? (await database.prepareAsync(query));
      try {
        const rows = await (await statement.executeAsync<Row>(params)).getAllAsync();
        if (!idle.has(query)) idle.set(query, statement);
        return rows;
      } finally {
        // Finalising a failed statement reports the same error again.
        if (idle.get(query) !== statement) await statement.finalizeAsync().catch(() => {});
      }
    }

    return {
      all,
      exec: (script) => database.execAsync(script),
      run: async (...call) => void (await all(...call)),
      async close() {
        for (const statement of idle.values()) await statement.finalizeAsync();
        idle.clear();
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

import { rmSync } from 'node:fs';
import Database from 'better-sqlite3';
import type { KeyValueStore, SqlFile } from '@/lib/storage/types';

const IN_MEMORY = ':memory:';

/** The app's SQL on better-sqlite3. */
export function nodeSqlFile(path: string = IN_MEMORY): SqlFile {
  return {
    async open() {
      const database = new Database(path);
      return {
        exec: async (script) => void database.exec(script),
        run: async (statement, ...params) => void database.prepare(statement).run(params),
        all: async <Row>(query: string, ...params: unknown[]) => database.prepare(query).all(params) as Row[],
        close: async () => void database.close(),
      };
    },
    async remove() {
      if (path !== IN_MEMORY) rmSync(path, { force: true });
    },
  };
}

export function memoryKeyValues(items: Map<string, string> = new Map()): KeyValueStore {
  return {
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (key, value) => void items.set(key, value),
    multiRemove: async (keys) => keys.forEach((key) => items.delete(key)),
  };
}

import { existsSync, mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import Database from 'better-sqlite3';
import { createStorage, type Storage } from '@/lib/storage/createStorage';
import type { KeyValueStore } from '@/lib/storage/settingsStore';
import type { SqlFile } from '@/lib/storage/sql';

const IN_MEMORY = ':memory:';

/** The app's SQL on better-sqlite3. */
export function nodeSqlFile(path: string = IN_MEMORY): SqlFile {
  return {
    async open() {
      const database = new Database(path);
      const prepared = new Map<string, Database.Statement>();
      const prepare = (text: string): Database.Statement =>
        prepared.get(text) ?? prepared.set(text, database.prepare(text)).get(text)!;
      return {
        exec: async (script) => void database.exec(script),
        run: async (statement, ...params) => void prepare(statement).run(params),
        all: async <Row>(query: string, ...params: unknown[]) => prepare(query).all(params) as Row[],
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

/** Opens or creates `glucose.db` and `settings.json` in the folder. */
export function folderStorage(folder: string): Storage {
  mkdirSync(folder, { recursive: true });
  const settings = join(folder, 'settings.json');
  return createStorage(nodeSqlFile(join(folder, 'glucose.db')), {
    getItem: async () => (existsSync(settings) ? readFileSync(settings, 'utf8') : null),
    setItem: async (_, text) => writeFileSync(settings, text),
    multiRemove: async () => rmSync(settings, { force: true }),
  });
}

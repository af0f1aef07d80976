import { applySettings, type Settings } from '@/lib/glucose/settings';
import { migrate } from './migrations';
import { recordsOn, type Records } from './records';
import { parseSettings, serialiseSettings, SETTINGS_KEY } from './settings';
import { inTransaction } from './transaction';
import { takingTurns } from './turns';
import { StorageError, type KeyValueStore, type SqlFile, type Storage } from './types';

interface Connection {
  sql: Awaited<ReturnType<SqlFile['open']>>;
  records: Records;
}

function asStorageError(cause: unknown): StorageError {
  if (cause instanceof StorageError) return cause;
  const full = /is full|SQLITE_FULL|no space|out of space|quota/i.test(String(cause));
  return new StorageError(full ? 'full' : 'unreadable', { cause });
}

/** The database opens on first use; if that fails, the next use tries again. */
export function createStorage(file: SqlFile, keyValues: KeyValueStore): Storage {
  const inTurn = takingTurns();
  let connection: Connection | null = null;
  let settings: Settings | null = null;

  function guarded<T>(work: () => Promise<T>): Promise<T> {
    return inTurn(work).catch((error: unknown) => Promise.reject(asStorageError(error)));
  }

  async function connect(): Promise<Connection> {
    if (connection) return connection;
    const sql = await file.open();
    try {
      await migrate(sql);
    } catch (error) {
      await sql.close();
      throw error;
    }
    return (connection = { sql, records: recordsOn(sql) });
  }

  async function loadSettings(): Promise<Settings> {
    return (settings ??= parseSettings(await keyValues.getItem(SETTINGS_KEY)));
  }

  return {
    settings: () => guarded(loadSettings),

    changeSettings: (change) =>
      guarded(async () => {
        const next = applySettings(await loadSettings(), change);
        await keyValues.setItem(SETTINGS_KEY, serialiseSettings(next));
        return (settings = next);
      }),

    read: (work) => guarded(async () => work((await connect()).records)),

    write: (work) =>
      guarded(async () => {
        const { sql, records } = await connect();
        return inTransaction(sql, () => work(records));
      }),

    // Dropped tables would stay readable in free pages, so the file itself goes.
    erase: () =>
      guarded(async () => {
        await connection?.sql.close();
        connection = null;
        await file.remove();
        // On iOS, clear() would put the settings folder back into iCloud backups.
        await keyValues.multiRemove([SETTINGS_KEY]);
        settings = null;
      }),
  };
}

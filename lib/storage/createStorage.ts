import { rejectAsStorageError } from './errors';
import { upgradeFormat } from './migrations';
import { recordsOn, type Records } from './records';
import { createSettingsStore, type KeyValueStore, type SettingsStore } from './settingsStore';
import type { OpenSql, SqlFile } from './sql';
import { inTransaction } from './transaction';
import { takingTurns } from './turns';

/** Calls take turns. A failure of the database or the settings store rejects with a StorageError. */
export interface Storage {
  settings: SettingsStore;
  read<T>(work: (records: Records) => Promise<T>): Promise<T>;
  /** All of the work is saved, or none of it. */
  write<T>(work: (records: Records) => Promise<T>): Promise<T>;
  /** Deletes the database file and the settings. */
  erase(): Promise<void>;
}

interface Connection {
  sql: OpenSql;
  records: Records;
}

function withStorageErrors(sql: OpenSql): OpenSql {
  return {
    exec: (script) => sql.exec(script).catch(rejectAsStorageError),
    run: (...call) => sql.run(...call).catch(rejectAsStorageError),
    all: (...call) => sql.all<never>(...call).catch(rejectAsStorageError),
    close: () => sql.close().catch(rejectAsStorageError),
  };
}

/** The database opens on first use; if that fails, the next use tries again. */
export function createStorage(file: SqlFile, keyValues: KeyValueStore): Storage {
  const inTurn = takingTurns();
  let connection: Connection | null = null;

  async function connect(): Promise<Connection> {
    if (connection) return connection;
    const sql = await file.open().then(withStorageErrors, rejectAsStorageError);
    try {
      await upgradeFormat(sql);
    } catch (error) {
      await sql.close();
      throw error;
    }
    return (connection = { sql, records: recordsOn(sql) });
  }

  async function transact<T>(work: (records: Records) => Promise<T>): Promise<T> {
    const { sql, records } = await connect();
    return inTransaction(sql, () => work(records));
  }

  // Settings lie outside the database. The mark is committed first, so a crash costs only a recomputation.
  const settings = createSettingsStore(keyValues, (changes, save) =>
    inTurn(() => transact(({ stale }) => stale.mark(...changes)).then(save)),
  );

  // Dropped tables would stay readable in free pages, so the file itself goes.
  async function removeFile(): Promise<void> {
    await connection?.sql.close();
    connection = null;
    await file.remove().catch(rejectAsStorageError);
  }

  return {
    settings,
    read: (work) => inTurn(async () => work((await connect()).records)),
    write: (work) => inTurn(() => transact(work)),
    erase: () => settings.erase(() => inTurn(removeFile)),
  };
}

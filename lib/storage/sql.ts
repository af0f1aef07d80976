export type SqlValue = string | number | null;

/** The little that the app needs of SQLite: expo-sqlite in the app, better-sqlite3 in tests and scripts. */
export interface Sql {
  exec(script: string): Promise<void>;
  run(statement: string, ...params: SqlValue[]): Promise<void>;
  all<Row>(query: string, ...params: SqlValue[]): Promise<Row[]>;
}

export interface OpenSql extends Sql {
  close(): Promise<void>;
}

export interface SqlFile {
  open(): Promise<OpenSql>;
  remove(): Promise<void>;
}

export async function scalar<T>(sql: Sql, query: string, ...params: SqlValue[]): Promise<T> {
  return (await sql.all<{ result: T }>(`SELECT (${query}) AS result`, ...params))[0].result;
}

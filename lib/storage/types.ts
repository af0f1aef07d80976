import type { Settings } from '@/lib/glucose/settings';
import type { Records } from './records';

export type SqlValue = string | number | null;

/** The little that the app needs of SQLite: expo-sqlite in the app, better-sqlite3 in tests and scripts. */
export interface Sql {
  exec(script: string): Promise<void>;
  run(statement: string, ...params: SqlValue[]): Promise<void>;
  all<Row>(query: string, ...params: SqlValue[]): Promise<Row[]>;
}

export interface SqlFile {
  open(): Promise<Sql & { close(): Promise<void> }>;
  remove(): Promise<void>;
}

export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  multiRemove(keys: string[]): Promise<void>;
}

/** `newer` is data saved by a later version of the app. */
export type StorageFailure = 'full' | 'unreadable' | 'newer';

export class StorageError extends Error {
  constructor(
    readonly failure: StorageFailure,
    options?: ErrorOptions,
  ) {
    super(`Storage: ${failure}`, options);
  }
}

/** Calls take turns, and reject with a StorageError. */
export interface Storage {
  settings(): Promise<Settings>;
  changeSettings(change: Partial<Settings>): Promise<Settings>;
  read<T>(work: (records: Records) => Promise<T>): Promise<T>;
  /** All of the work is saved, or none of it. */
  write<T>(work: (records: Records) => Promise<T>): Promise<T>;
  /** Deletes the database file and the settings. */
  erase(): Promise<void>;
}

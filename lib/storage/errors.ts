/** `newer` is data saved by a later version of the app. */
export type StorageFailure = 'full' | 'unreadable' | 'newer';

/** The database or the settings store itself failed. An error in the app's own code is never one of these. */
export class StorageError extends Error {
  constructor(
    readonly failure: StorageFailure,
    options?: ErrorOptions,
  ) {
    super(`Storage: ${failure}`, options);
  }
}

/** A stored value that the app derived makes no sense. The sync derives it again. */
export class DamageError extends Error {
  constructor(table: string, cause: unknown) {
    super(`A row of ${table} is damaged`, { cause });
  }
}

export function rejectAsStorageError(cause: unknown): Promise<never> {
  const full = /is full|SQLITE_FULL|no space|out of space|quota/i.test(String(cause));
  return Promise.reject(new StorageError(full ? 'full' : 'unreadable', { cause }));
}

import type { Sql } from './sql';

export async function inTransaction<T>(sql: Sql, work: () => Promise<T>): Promise<T> {
  await sql.exec('BEGIN IMMEDIATE');
  try {
    const result = await work();
    await sql.exec('COMMIT');
    return result;
  } catch (error) {
    // On a full disk SQLite has already rolled back, and saying so again fails.
    await sql.exec('ROLLBACK').catch(() => {});
    throw error;
  }
}

import { fromDateKey, toDateKey, type DayNumber } from '@/lib/format/dates';
import type { Sql, SqlValue } from './types';

/** How a field is written to its column and read back. Null passes through untouched. */
interface Codec<T> {
  write(value: T): unknown;
  read(stored: never): T;
}

export const dateColumn: Codec<DayNumber> = { write: toDateKey, read: fromDateKey };
export const flagColumn: Codec<boolean> = { write: Number, read: Boolean };

export function jsonColumn<T>(): Codec<T> {
  return { write: (value) => JSON.stringify(value), read: (text: string) => JSON.parse(text) };
}

export function listColumn<T>(item: Codec<T>): Codec<T[]> {
  return {
    write: (values) => JSON.stringify(values.map(item.write)),
    read: (text: string) => JSON.parse(text).map(item.read),
  };
}

/** Every field of the record, with `null` for one that is stored as it is. */
type Columns<Row> = { [Field in keyof Row]-?: Codec<NonNullable<Row[Field]>> | null };

export interface Table<Row> {
  select(clause?: string, ...params: SqlValue[]): Promise<Row[]>;
  /** Inserts, or replaces by primary key, in one statement. */
  save(rows: readonly Row[]): Promise<void>;
  remove(clause?: string, ...params: SqlValue[]): Promise<void>;
}

/** Maps records to a table whose columns bear the fields' names. */
export function tableOf<Row>(sql: Sql, name: string, columns: Columns<Row>): Table<Row> {
  const fields = Object.entries(columns) as [keyof Row & string, Codec<unknown> | null][];
  const names = fields.map(([field]) => `"${field}"`).join(', ');
  const picks = fields.map((_, index) => `value ->> ${index}`).join(', ');
  return {
    async select(clause = '', ...params) {
      const rows = await sql.all<Record<string, unknown>>(
        `SELECT ${names} FROM ${name} ${clause}`,
        ...params,
      );
      for (const [field, codec] of fields) {
        if (!codec) continue;
        for (const row of rows) if (row[field] !== null) row[field] = codec.read(row[field] as never);
      }
      return rows as Row[];
    },
    async save(rows) {
      if (rows.length === 0) return;
      const tuples = rows.map((row) =>
        fields.map(([field, codec]) => (codec && row[field] !== null ? codec.write(row[field]) : row[field])),
      );
      const statement = `INSERT OR REPLACE INTO ${name} (${names}) SELECT ${picks} FROM json_each(?)`;
      await sql.run(statement, JSON.stringify(tuples));
    },
    remove: (clause = '', ...params) => sql.run(`DELETE FROM ${name} ${clause}`, ...params),
  };
}

export interface DatedTable<Row> {
  /** Oldest first, both ends included. */
  between(first: DayNumber, last: DayNumber): Promise<Row[]>;
  /** Newest first. */
  pageBefore(date: DayNumber, count: number): Promise<Row[]>;
  save(rows: readonly Row[]): Promise<void>;
  replaceBetween(first: DayNumber, last: DayNumber, rows: readonly Row[]): Promise<void>;
  removeAfter(date: DayNumber): Promise<void>;
}

export function byDate<Row extends { date: DayNumber }>(table: Table<Row>): DatedTable<Row> {
  const BETWEEN = 'WHERE date BETWEEN ? AND ?';
  return {
    between: (first, last) => table.select(`${BETWEEN} ORDER BY date`, toDateKey(first), toDateKey(last)),
    pageBefore: (date, count) =>
      table.select('WHERE date < ? ORDER BY date DESC LIMIT ?', toDateKey(date), count),
    save: table.save,
    async replaceBetween(first, last, rows) {
      await table.remove(BETWEEN, toDateKey(first), toDateKey(last));
      await table.save(rows);
    },
    removeAfter: (date) => table.remove('WHERE date > ?', toDateKey(date)),
  };
}

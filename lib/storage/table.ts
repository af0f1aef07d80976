import { toDateKey, type DayNumber } from '@/lib/format/dates';
import type { Codec } from './columns';
import { DamageError } from './errors';
import type { Sql, SqlValue } from './sql';

/** Every field of the record, with `null` for one that is stored as it is. */
type Columns<Row> = { [Field in keyof Row]-?: Codec<NonNullable<Row[Field]>> | null };

export interface Table<Row> {
  /** Rejects with a DamageError if a value makes no sense. */
  select(clause?: string, ...params: SqlValue[]): Promise<Row[]>;
  /** Inserts, or replaces by primary key, in one statement. */
  save(rows: readonly Row[]): Promise<void>;
  remove(clause?: string, ...params: SqlValue[]): Promise<void>;
  /** Leaves the table with no damaged value. */
  mend(): Promise<void>;
}

/** Maps records to a table whose columns bear the fields' names. */
export function tableOf<Row>(sql: Sql, name: string, columns: Columns<Row>): Table<Row> {
  const fields = Object.entries(columns) as [keyof Row & string, Codec<unknown> | null][];
  const names = fields.map(([field]) => `"${field}"`).join(', ');
  const picks = fields.map((_, index) => `value ->> ${index}`).join(', ');

  async function load(
    onDamage: (codec: Codec<unknown>, cause: unknown) => unknown,
    clause = '',
    ...params: SqlValue[]
  ): Promise<Row[]> {
    const rows = await sql.all<Record<string, unknown>>(`SELECT ${names} FROM ${name} ${clause}`, ...params);
    for (const [field, codec] of fields) {
      if (!codec) continue;
      for (const row of rows) {
        try {
          if (row[field] !== null) row[field] = codec.read(row[field] as never);
        } catch (cause) {
          row[field] = onDamage(codec, cause);
        }
      }
    }
    return rows as Row[];
  }

  function refuse(_: Codec<unknown>, cause: unknown): never {
    throw new DamageError(name, cause);
  }

  const table: Table<Row> = {
    select: (...call) => load(refuse, ...call),
    async save(rows) {
      if (rows.length === 0) return;
      const tuples = rows.map((row) =>
        fields.map(([field, codec]) => (codec && row[field] !== null ? codec.write(row[field]) : row[field])),
      );
      const statement = `INSERT OR REPLACE INTO ${name} (${names}) SELECT ${picks} FROM json_each(?)`;
      await sql.run(statement, JSON.stringify(tuples));
    },
    remove: (clause = '', ...params) => sql.run(`DELETE FROM ${name} ${clause}`, ...params),
    async mend() {
      const rows = await load(({ mended }) => mended);
      await table.remove();
      await table.save(rows.filter((row) => fields.every(([field]) => row[field] !== undefined)));
    },
  };
  return table;
}

export interface SingleRow<Row> {
  get(): Promise<Row>;
  change(change: Partial<Row>): Promise<void>;
  mend(): Promise<void>;
}

/** A table of one row, which reads as `initial` until it is first changed. */
export function singleRowOf<Row>(
  sql: Sql,
  name: string,
  columns: Columns<Row>,
  initial: Row,
): SingleRow<Row> {
  const table = tableOf<Row>(sql, name, { ...columns, id: null });
  const get = async (): Promise<Row> => (await table.select())[0] ?? initial;
  return {
    get,
    change: async (change) => table.save([{ ...(await get()), ...change, id: 1 }]),
    mend: table.mend,
  };
}

export interface DatedTable<Row> {
  /** Oldest first, both ends included. */
  between(first: DayNumber, last: DayNumber): Promise<Row[]>;
  save(rows: readonly Row[]): Promise<void>;
  replaceBetween(first: DayNumber, last: DayNumber, rows: readonly Row[]): Promise<void>;
}

export function byDate<Row extends { date: DayNumber }>(table: Table<Row>): DatedTable<Row> {
  const BETWEEN = 'WHERE date BETWEEN ? AND ?';
  return {
    between: (first, last) => table.select(`${BETWEEN} ORDER BY date`, toDateKey(first), toDateKey(last)),
    save: table.save,
    async replaceBetween(first, last, rows) {
      await table.remove(BETWEEN, toDateKey(first), toDateKey(last));
      await table.save(rows);
    },
  };
}

import { DAY_MS } from '@/lib/format/dates';
import type { Reading } from '@/lib/glucose/readings/samples';
import type { ReadingPoint } from '@/lib/glucose/readings/slots';
import { tableOf } from './table';
import type { Sql } from './types';

export interface TimeSpan {
  fromMs: number;
  toMs: number;
}

export interface ReadingTotals {
  readings: number;
  skipped: number;
  sources: string[];
}

export interface ReadingRecords {
  /** A reading whose id is already stored is ignored. */
  add(readings: readonly Reading[], skippedKeys: readonly string[]): Promise<void>;
  newestUpTo(epochMs: number): Promise<Reading | null>;
  pointsIn(span: TimeSpan): Promise<ReadingPoint[]>;
  /** Rises by one with each reading stored. */
  lastSeq(): Promise<number>;
  /** Spans of at most a week that hold the readings stored after `seq` and those timed within `also`. */
  changedSpans(seq: number, also: TimeSpan): Promise<TimeSpan[]>;
  totals(): Promise<ReadingTotals>;
}

const WEEK_MS = 7 * DAY_MS;

/** Keeps each statement's JSON text small, however dense the feed. */
const ROWS_PER_INSERT = 20_000;

export function readingRecords(sql: Sql): ReadingRecords {
  const table = tableOf<Reading>(sql, 'readings', {
    id: null,
    epochMs: null,
    offsetMinutes: null,
    valueMgdl: null,
    source: null,
  });

  async function scalar<T>(query: string, ...params: number[]): Promise<T> {
    return (await sql.all<{ result: T }>(`SELECT (${query}) AS result`, ...params))[0].result;
  }

  function addKeys(into: string, keys: Iterable<string>): Promise<void> {
    return sql.run(`INSERT OR IGNORE INTO ${into} SELECT value FROM json_each(?)`, JSON.stringify([...keys]));
  }

  /** Each sync reads the last two days again. Listing their ids costs less than offering every row to SQL. */
  async function withoutStored(readings: readonly Reading[]): Promise<Reading[]> {
    if (readings.length === 0) return [];
    const fromMs = readings.reduce((earliest, { epochMs }) => Math.min(earliest, epochMs), Infinity);
    const toMs = readings.reduce((latest, { epochMs }) => Math.max(latest, epochMs), -Infinity);
    const query = 'SELECT json_group_array(id) FROM readings WHERE epochMs BETWEEN ? AND ?';
    const stored = new Set<string>(JSON.parse(await scalar(query, fromMs, toMs)));
    return readings.filter(({ id }) => !stored.has(id));
  }

  const lastSeq = (): Promise<number> => scalar('SELECT ifnull(max(seq), 0) FROM readings');

  return {
    async add(readings, skippedKeys) {
      const fresh = await withoutStored(readings);
      for (let first = 0; first < fresh.length; first += ROWS_PER_INSERT) {
        const rows = fresh
          .slice(first, first + ROWS_PER_INSERT)
          .map((reading) => [
            reading.id,
            reading.epochMs,
            reading.offsetMinutes,
            reading.valueMgdl,
            reading.source,
          ]);
        await sql.run(
          `INSERT OR IGNORE INTO readings (id, epochMs, offsetMinutes, valueMgdl, source)
           SELECT value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4 FROM json_each(?)`,
          JSON.stringify(rows),
        );
      }
      await addKeys('sources', new Set(readings.map(({ source }) => source)));
      if (skippedKeys.length > 0) await addKeys('skippedSamples', skippedKeys);
    },

    async newestUpTo(epochMs) {
      return (await table.select('WHERE epochMs <= ? ORDER BY epochMs DESC, id LIMIT 1', epochMs))[0] ?? null;
    },

    // One JSON text crosses the native bridge far faster than thousands of rows.
    async pointsIn({ fromMs, toMs }) {
      const query = `SELECT json_group_array(json_array(epochMs, offsetMinutes, valueMgdl))
        FROM (SELECT epochMs, offsetMinutes, valueMgdl FROM readings
          WHERE epochMs BETWEEN ? AND ? ORDER BY epochMs, offsetMinutes)`;
      return JSON.parse(await scalar(query, fromMs, toMs));
    },

    lastSeq,

    changedSpans: (seq, also) =>
      sql.all<TimeSpan>(
        `SELECT min(epochMs) AS fromMs, max(epochMs) AS toMs FROM (
           SELECT epochMs FROM readings WHERE seq > ?
           UNION ALL SELECT epochMs FROM readings WHERE epochMs BETWEEN ? AND ?
         ) GROUP BY epochMs / ${WEEK_MS}`,
        seq,
        also.fromMs,
        also.toMs,
      ),

    totals: async () => ({
      // Readings are never deleted one by one, so this is their count without a scan.
      readings: await lastSeq(),
      skipped: await scalar<number>('SELECT count(*) FROM skippedSamples'),
      sources: JSON.parse(await scalar("SELECT json_group_array(name) FROM sources WHERE name != ''")),
    }),
  };
}

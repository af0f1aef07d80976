import type { Interval } from '@/lib/glucose/intervals';
import { byFeed } from '@/lib/glucose/readings/choose';
import type { Corrections } from '@/lib/glucose/readings/corrections';
import { PLAUSIBLE_MGDL, type Reading, type StoredReading } from '@/lib/glucose/readings/samples';
import { scalar, type Sql } from './sql';
import type { StaleRecords } from './stale';

/** Times are epoch milliseconds. Readings come in order of time, then value. */
export interface ReadingRecords {
  between(times: Interval): Promise<Reading[]>;
  withIdsBetween(times: Interval): Promise<StoredReading[]>;
  correct(corrections: Corrections, skippedKeys: readonly string[]): Promise<void>;
  /** The time of the newest reading of any feed, up to `now`. */
  newestAt(now: number): Promise<number | null>;
  countSkipped(): Promise<number>;
}

/** Keeps each statement's JSON text small, however dense the feed. */
const ROWS_PER_INSERT = 20_000;

const FIELDS = ['epochMs', 'offsetMinutes', 'valueMgdl', 'source', 'manual'] as const;

/** Runs of one feed and offset, so that SQLite need not parse those for every row. */
function batchesOf(readings: readonly StoredReading[]): StoredReading[][] {
  const batches: StoredReading[][] = [];
  for (const feed of byFeed(readings)) {
    for (let from = 0, to = 1; from < feed.length; from = to++) {
      while (to - from < ROWS_PER_INSERT && feed[to]?.offsetMinutes === feed[from].offsetMinutes) to++;
      batches.push(feed.slice(from, to));
    }
  }
  return batches;
}

function timesOf(readings: readonly { epochMs: number }[]): Interval {
  let [first, last] = [Infinity, -Infinity];
  for (let i = 0; i < readings.length; i++) {
    const { epochMs } = readings[i];
    if (epochMs < first) first = epochMs;
    if (epochMs > last) last = epochMs;
  }
  return { first, last };
}

export function readingRecords(sql: Sql, stale: StaleRecords): ReadingRecords {
  /** A few JSON texts cross the native bridge far faster than thousands of rows. */
  async function load({ first, last }: Interval, fields: readonly string[]): Promise<StoredReading[]> {
    const [row] = await sql.all<Record<string, string>>(
      `SELECT ${fields.map((field) => `json_group_array(${field}) AS ${field}`).join(', ')} FROM (
         SELECT ${fields.join(', ')} FROM readings
         WHERE epochMs BETWEEN ? AND ? AND valueMgdl BETWEEN ${PLAUSIBLE_MGDL.min} AND ${PLAUSIBLE_MGDL.max}
         ORDER BY epochMs, valueMgdl, id)`,
      first,
      last,
    );
    const [times, offsets, values, sources, manual, ids] = fields.map((field) => JSON.parse(row[field]));
    return times.map((epochMs: number, i: number) => ({
      id: ids?.[i],
      epochMs,
      offsetMinutes: offsets[i],
      valueMgdl: values[i],
      source: sources[i],
      manual: manual[i] === 1,
    }));
  }

  /** Stores one batch, and returns the stored readings that it displaces by having their ids. */
  async function insert(batch: readonly StoredReading[]): Promise<{ epochMs: number }[]> {
    const [{ epochMs, offsetMinutes, source, manual }] = batch;
    // Times count from the first, since small integers are much quicker to print and to parse.
    const rows = JSON.stringify(batch.map((one) => [one.id, one.epochMs - epochMs, one.valueMgdl]));
    const params = [epochMs, offsetMinutes, source, Number(manual), rows];
    const INTO = `INTO readings (id, epochMs, valueMgdl, offsetMinutes, source, manual)
      SELECT value ->> 0, ? + (value ->> 1), value ->> 2, ?, ?, ? FROM json_each(?)`;
    const IDS = '(SELECT value ->> 0 FROM json_each(?))';
    if (await scalar(sql, 'SELECT 1 FROM skippedSamples'))
      await sql.run(`DELETE FROM skippedSamples WHERE key IN ${IDS}`, rows);
    // Nearly always all are new, which spares looking each one up.
    await sql.run(`INSERT OR IGNORE ${INTO}`, ...params);
    if ((await scalar(sql, 'changes()')) === batch.length) return [];
    const displaced = await sql.all<{ epochMs: number }>(
      `DELETE FROM readings WHERE id IN ${IDS} RETURNING epochMs`,
      rows,
    );
    await sql.run(`INSERT ${INTO}`, ...params);
    return displaced;
  }

  return {
    between: (times) => load(times, FIELDS),
    withIdsBetween: (times) => load(times, [...FIELDS, 'id']),
    countSkipped: () => scalar(sql, 'SELECT count(*) FROM skippedSamples'),

    async correct({ added, rewritten, removed }, skippedKeys) {
      const written = added.concat(rewritten);
      let changed: { epochMs: number }[] = written.concat(removed);
      if (removed.length > 0) {
        const ids = JSON.stringify(removed.map(({ id }) => id));
        await sql.run('DELETE FROM readings WHERE id IN (SELECT value FROM json_each(?))', ids);
      }
      for (const batch of batchesOf(written)) changed = changed.concat(await insert(batch));
      if (skippedKeys.length > 0) {
        await sql.run(
          'INSERT OR IGNORE INTO skippedSamples SELECT value FROM json_each(?)',
          JSON.stringify(skippedKeys),
        );
      }
      if (changed.length === 0) return;
      await stale.mark({ of: 'readings', times: timesOf(changed) });
    },

    newestAt: (now) => scalar(sql, 'SELECT max(epochMs) FROM readings WHERE epochMs <= ?', now),
  };
}

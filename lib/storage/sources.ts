import { DAY_MS, type DayNumber } from '@/lib/format/dates';
import { sourceNames } from '@/lib/format/sources';
import type { Interval } from '@/lib/glucose/intervals';
import type { Screened } from '@/lib/glucose/readings/samples';
import type { SourceSummary, VerdictCount } from '@/lib/glucose/readings/verdicts';
import { sum } from '@/lib/glucose/statistics';
import { scalar, type Sql } from './sql';
import { tableOf } from './table';

/** The writing apps, and how their readings were judged on each UTC day. */
export interface SourceRecords {
  note(sources: Screened['sources']): Promise<void>;
  /** Readable names by source id. */
  names(): Promise<Map<string, string>>;
  replaceVerdicts(days: Interval, counts: readonly VerdictCount[]): Promise<void>;
  /** The UTC days that have readings, or anything derived from readings since removed. */
  daysWithReadings(): Promise<Interval>;
  lastDayUsed(upTo: DayNumber): Promise<DayNumber | null>;
  /** Each source that has a reading stored. `judgedAt` is the time of the last analysis. */
  summaries(judgedAt: number): Promise<SourceSummary[]>;
}

export function sourceRecords(sql: Sql): SourceRecords {
  const verdicts = tableOf<VerdictCount>(sql, 'verdicts', {
    utcDay: null,
    source: null,
    verdict: null,
    readings: null,
  });
  const names = async (): Promise<Map<string, string>> =>
    sourceNames(await sql.all('SELECT id, ownName FROM sources ORDER BY id'));

  return {
    names,

    note: (sources) =>
      sql.run(
        `INSERT INTO sources SELECT value ->> 0, value ->> 1 FROM json_each(?) WHERE true
         ON CONFLICT DO UPDATE SET ownName = ifnull(excluded.ownName, ownName)`,
        JSON.stringify([...sources].map(([id, { name }]) => [id, name])),
      ),

    async replaceVerdicts({ first, last }, counts) {
      await verdicts.remove('WHERE utcDay BETWEEN ? AND ?', first, last);
      await verdicts.save(counts.filter(({ utcDay }) => utcDay >= first && utcDay <= last));
    },

    async daysWithReadings() {
      const [days] = await sql.all<Interval>(
        `SELECT ifnull(min(day), 0) AS first, ifnull(max(day), -1) AS last FROM (
           SELECT min(epochMs) / ${DAY_MS} AS day FROM readings UNION ALL SELECT max(epochMs) / ${DAY_MS} FROM readings
           UNION ALL SELECT min(utcDay) FROM verdicts UNION ALL SELECT max(utcDay) FROM verdicts
           UNION ALL SELECT unixepoch(min(date)) / 86400 - 1 FROM days
           UNION ALL SELECT unixepoch(max(date)) / 86400 + 1 FROM days)`,
      );
      return days;
    },

    lastDayUsed: (upTo) =>
      scalar(
        sql,
        "SELECT utcDay FROM verdicts WHERE verdict = 'used' AND utcDay <= ? ORDER BY utcDay DESC LIMIT 1",
        upTo,
      ),

    async summaries(judgedAt) {
      const totals = await sql.all<{ source: string; verdict: string; total: number }>(
        `SELECT source, verdict, sum(readings) AS total FROM verdicts GROUP BY source, verdict
         UNION ALL SELECT source, 'notDue', count(*) FROM readings WHERE epochMs > ? GROUP BY source`,
        judgedAt,
      );
      return [...(await names())].flatMap(([id, name]) => {
        const own = totals.filter(({ source }) => source === id);
        const counts = Object.fromEntries(own.map(({ verdict, total }) => [verdict, total]));
        return own.length > 0 ? [{ id, name, stored: sum(Object.values(counts)), counts }] : [];
      });
    },
  };
}

import type { DayNumber } from '@/lib/format/dates';
import { phoneDateAt, utcDayAt } from '@/lib/glucose/calendar';
import { merged, within, type Interval } from '@/lib/glucose/intervals';
import { REACH_MS } from '@/lib/glucose/readings/choose';
import type { Sql } from './sql';
import { tableOf } from './table';

/** Everything that can make a stored figure wrong. Times are epoch milliseconds. */
export type Change =
  | { of: 'readings' | 'clock'; times: Interval }
  /** From some time in that date's windows, which run into the next date, to the end of a day. */
  | { of: 'slots'; date: DayNumber }
  /** Today is no longer that date, or has gone back to it. */
  | { of: 'date'; date: DayNumber }
  | { of: 'leftOutDay'; date: DayNumber }
  | { of: 'rules' | 'answers' | 'firstImport' | 'everything' };

/** Slots go stale by UTC day, outcomes (scores and actual values) and forecasts by date, and insights as a whole. */
export type Derived = 'slots' | 'outcomes' | 'forecasts' | 'insights';

const ALL_DAYS: Interval = { first: 0, last: 999_999 };

function madeStaleBy(change: Change): Partial<Record<Derived, Interval>> {
  switch (change.of) {
    case 'readings': {
      const { first, last } = change.times;
      return {
        slots: { first: utcDayAt(first - REACH_MS.back) - 1, last: utcDayAt(last + REACH_MS.ahead) + 1 },
      };
    }
    // Readings come due, or cease to be when the clock is set back. Windows pass and days end.
    case 'clock': {
      const [first, last] = [change.times.first, change.times.last].map(phoneDateAt);
      return {
        ...madeStaleBy({ of: 'readings', times: change.times }),
        outcomes: { first: first - 2, last },
      };
    }
    case 'date':
      return { forecasts: { ...ALL_DAYS, first: change.date } };
    case 'slots':
      return {
        outcomes: { first: change.date, last: change.date + 1 },
        forecasts: { ...ALL_DAYS, first: change.date + 1 },
      };
    case 'leftOutDay':
      return { forecasts: { ...ALL_DAYS, first: change.date + 1 }, insights: ALL_DAYS };
    case 'rules':
      return { outcomes: ALL_DAYS, forecasts: ALL_DAYS, insights: ALL_DAYS };
    case 'answers':
    case 'firstImport':
      return { insights: ALL_DAYS };
    case 'everything':
      return { slots: ALL_DAYS, ...madeStaleBy({ of: 'rules' }) };
  }
}

export interface StaleRecords {
  /** The one call that every writer makes, in the transaction of its change. */
  mark(...changes: Change[]): Promise<void>;
  kinds(): Promise<Derived[]>;
  /** Clears and returns the newest stale days within the bounds, `most` at most. Marks outside them lapse. */
  take(what: Derived, bounds?: Interval, most?: number): Promise<Interval | null>;
}

export function staleRecords(sql: Sql): StaleRecords {
  const table = tableOf<Interval & { what: string }>(sql, 'stale', { what: null, first: null, last: null });
  return {
    mark: (...changes) =>
      table.save(
        changes
          .flatMap((change) => Object.entries(madeStaleBy(change)))
          .map(([what, days]) => ({ what, ...days })),
      ),

    kinds: async () => (await table.select()).map(({ what }) => what as Derived),

    async take(what, bounds = ALL_DAYS, most = Infinity) {
      const marked = await sql.all<Interval>(`DELETE FROM stale WHERE what = ? RETURNING first, last`, what);
      const stale = within(merged(marked), bounds);
      if (stale.length === 0) return null;
      const newest = stale[stale.length - 1];
      const first = Math.max(newest.first, newest.last - most + 1);
      await table.save(within(stale, { ...bounds, last: first - 1 }).map((days) => ({ what, ...days })));
      return { first, last: newest.last };
    },
  };
}

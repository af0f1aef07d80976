import { fromDateKey, toDateKey, type DayNumber } from '@/lib/format/dates';
import { History, HISTORY_DAYS, type Rules } from '@/lib/glucose/readings/history';
import { LOW_REACH_MINUTES } from '@/lib/glucose/readings/lows';
import { isUsableDay, type ChangedDay, type SlotsByDate } from '@/lib/glucose/readings/slots';
import { windowAt, type WakeTimes } from '@/lib/glucose/windows';
import { DamageError } from './errors';
import { decodeSlots, encodeSlots } from './slotRuns';
import { scalar, type Sql } from './sql';
import type { StaleRecords } from './stale';

/** Each date's slots, derived from the readings, so that a month loads as 30 rows whatever the sensor. */
export interface DayRecords {
  between(first: DayNumber, last: DayNumber): Promise<SlotsByDate>;
  /** These dates and one either side, which is enough for anything but a forecast. */
  historyAround(first: DayNumber, last: DayNumber, rules: Rules): Promise<History>;
  /**
   * All that the figures of these dates rest on: the dates, the usable days before, and the days either side
   * of each, into which a night or a low may run.
   * Dates from `alsoFrom` on are loaded too, without the days that they rest on.
   */
  historyFor(first: DayNumber, last: DayNumber, rules: Rules, alsoFrom?: DayNumber): Promise<History>;
  /** A date without slots is removed. */
  save(days: readonly ChangedDay[], wake: WakeTimes): Promise<void>;
  /** The first date that has slots or figures. */
  firstDate(): Promise<DayNumber | null>;
  countUsableBefore(date: DayNumber): Promise<number>;
  leftOut(): Promise<DayNumber[]>;
  setLeftOut(date: DayNumber, leftOut: boolean): Promise<void>;
  /** Removes the dates whose slots are damaged. */
  mend(): Promise<void>;
}

interface DayRow {
  date: string;
  slots: string;
}

const USABLE = 'usable = 1 AND date NOT IN leftOutDays';

/** Enough for one sync's steps and the screens. */
const HISTORIES_KEPT = 6;

function decodeDays(rows: readonly DayRow[]): SlotsByDate {
  try {
    return new Map(rows.map(({ date, slots }) => [fromDateKey(date), decodeSlots(slots, fromDateKey(date))]));
  } catch (cause) {
    throw new DamageError('days', cause);
  }
}

export function dayRecords(sql: Sql, stale: StaleRecords): DayRecords {
  let recent: { key: string; history: History }[] = [];

  async function leftOut(): Promise<DayNumber[]> {
    return (await sql.all<{ date: string }>('SELECT date FROM leftOutDays')).map(({ date }) =>
      fromDateKey(date),
    );
  }

  /** The same rows and rules give the same History, so its tallies, and the screens drawn from it, are reused. */
  async function historyOf(
    rows: readonly DayRow[],
    { lowMgdl, highMgdl, wakeWeekday, wakeWeekend }: Rules,
  ): Promise<History> {
    const dates = await leftOut();
    const rules = { lowMgdl, highMgdl, wakeWeekday, wakeWeekend };
    const key = JSON.stringify([rules, dates, rows]);
    const entry = recent.find((known) => known.key === key) ?? {
      key,
      history: new History(decodeDays(rows), rules, dates),
    };
    recent = [entry, ...recent.filter((other) => other !== entry)].slice(0, HISTORIES_KEPT);
    return entry.history;
  }

  const BETWEEN = 'SELECT date, slots FROM days WHERE date BETWEEN ? AND ?';

  const rowsBetween = (first: DayNumber, last: DayNumber): Promise<DayRow[]> =>
    sql.all(BETWEEN, toDateKey(first), toDateKey(last));

  return {
    between: (first, last) => rowsBetween(first, last).then(decodeDays),

    historyAround: async (first, last, rules) => historyOf(await rowsBetween(first - 1, last + 1), rules),

    async historyFor(first, last, rules, alsoFrom = first) {
      const from = toDateKey(alsoFrom - 1);
      const rows = await sql.all<DayRow>(
        `WITH basis AS (SELECT date FROM days WHERE ${USABLE} AND date < ? ORDER BY date DESC LIMIT ${HISTORY_DAYS})
         SELECT date, slots FROM days
           WHERE date IN (SELECT date(date, value || ' day') FROM basis, json_each('[-1, 0, 1]')) AND date < ?
         UNION ALL ${BETWEEN}`,
        toDateKey(first),
        from,
        from,
        toDateKey(last + 1),
      );
      return historyOf(rows, rules);
    },

    async save(days, wake) {
      for (const { date, slots } of days) {
        const key = toDateKey(date);
        const usable = Number(isUsableDay(slots.length));
        if (slots.length === 0) await sql.run('DELETE FROM days WHERE date = ?', key);
        else await sql.run('INSERT OR REPLACE INTO days VALUES (?, ?, ?)', key, usable, encodeSlots(slots));
      }
      await stale.mark(
        ...days.map(({ from }) => ({
          of: 'slots' as const,
          date: windowAt(from - LOW_REACH_MINUTES, wake).date,
        })),
      );
    },

    async firstDate() {
      const query =
        'SELECT min(date) FROM (SELECT min(date) AS date FROM days UNION SELECT min(date) FROM scores)';
      const date = await scalar<string | null>(sql, query);
      return date === null ? null : fromDateKey(date);
    },

    countUsableBefore: (date) =>
      scalar(sql, `SELECT count(*) FROM days WHERE ${USABLE} AND date < ?`, toDateKey(date)),

    leftOut,

    async setLeftOut(date, isLeftOut) {
      await sql.run(
        isLeftOut ? 'INSERT OR IGNORE INTO leftOutDays VALUES (?)' : 'DELETE FROM leftOutDays WHERE date = ?',
        toDateKey(date),
      );
      await stale.mark({ of: 'leftOutDay', date });
    },

    async mend() {
      for (const row of await sql.all<DayRow>('SELECT date, slots FROM days')) {
        try {
          decodeDays([row]);
        } catch {
          await sql.run('DELETE FROM days WHERE date = ?', row.date);
        }
      }
    },
  };
}

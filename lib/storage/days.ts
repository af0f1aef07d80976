import { fromDateKey, toDateKey, type DayNumber } from '@/lib/format/dates';
import { History, HISTORY_DAYS, type Rules } from '@/lib/glucose/readings/history';
import { isUsableDay, type SlotsByDate } from '@/lib/glucose/readings/slots';
import { decodeSlots, encodeSlots } from './slotRuns';
import type { Sql, SqlValue } from './types';

/** Each date's slots, derived from the readings, so that a month loads as 30 rows whatever the sensor. */
export interface DayRecords {
  between(first: DayNumber, last: DayNumber): Promise<SlotsByDate>;
  /**
   * All that the figures of these dates rest on: the dates, the usable days before, and every night.
   * Dates from `alsoFrom` on are loaded too, without the days that they rest on.
   */
  historyFor(first: DayNumber, last: DayNumber, rules: Rules, alsoFrom?: DayNumber): Promise<History>;
  /** A date without slots is removed. */
  save(days: SlotsByDate): Promise<void>;
  firstDate(): Promise<DayNumber | null>;
  countUsableBefore(date: DayNumber): Promise<number>;
}

export function dayRecords(sql: Sql): DayRecords {
  async function load(query: string, ...params: SqlValue[]): Promise<SlotsByDate> {
    const rows = await sql.all<{ date: string; slots: string }>(query, ...params);
    return new Map(rows.map(({ date, slots }) => [fromDateKey(date), decodeSlots(slots)]));
  }

  const BETWEEN = 'SELECT date, slots FROM days WHERE date BETWEEN ? AND ?';

  return {
    between: (first, last) => load(BETWEEN, toDateKey(first), toDateKey(last)),

    async historyFor(first, last, rules, alsoFrom = first) {
      const from = toDateKey(alsoFrom);
      const days = await load(
        `WITH basis AS (SELECT date FROM days WHERE usable = 1 AND date < ? ORDER BY date DESC LIMIT ${HISTORY_DAYS})
         SELECT date, slots FROM days
           WHERE date IN (SELECT date FROM basis UNION SELECT date(date, '+1 day') FROM basis) AND date < ?
         UNION ALL ${BETWEEN}`,
        toDateKey(first),
        from,
        from,
        toDateKey(last + 1),
      );
      return new History(days, rules);
    },

    async save(days) {
      for (const [date, slots] of days) {
        const key = toDateKey(date);
        const usable = Number(isUsableDay(slots.length));
        if (slots.length === 0) await sql.run('DELETE FROM days WHERE date = ?', key);
        else await sql.run('INSERT OR REPLACE INTO days VALUES (?, ?, ?)', key, usable, encodeSlots(slots));
      }
    },

    async firstDate() {
      const [{ date }] = await sql.all<{ date: string | null }>('SELECT min(date) AS date FROM days');
      return date === null ? null : fromDateKey(date);
    },

    async countUsableBefore(date) {
      const query = 'SELECT count(*) AS count FROM days WHERE usable = 1 AND date < ?';
      return (await sql.all<{ count: number }>(query, toDateKey(date)))[0].count;
    },
  };
}

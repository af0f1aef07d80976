import { format } from 'date-fns/format';

/** A calendar date, as days since 1970-01-01. */
export type DayNumber = number;

export const DAY_MS = 86_400_000;

export const WEEKDAY_NAMES = ['Sunday', 'Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday'];

const PATTERNS = {
  long: 'EEEE d MMMM',
  medium: 'EEE d MMM',
  withYear: 'EEE d MMM yyyy',
  short: 'd MMM',
  year: 'yyyy',
  row: 'EEE d',
};

export function formatDate(date: DayNumber, style: keyof typeof PATTERNS): string {
  return format(new Date(1970, 0, 1 + date, 12), PATTERNS[style]);
}

/** Names the year only where leaving it out could mislead. */
export function formatPastDate(date: DayNumber, today: DayNumber): string {
  return formatDate(date, today - date > 300 ? 'withYear' : 'medium');
}

export function formatDateSpan({ first, last }: { first: DayNumber; last: DayNumber }): string {
  return [first, last].map((date) => formatDate(date, 'short').replace(' ', '\u00a0')).join('–');
}

export function toDateKey(date: DayNumber): string {
  return new Date(date * DAY_MS).toISOString().slice(0, 10);
}

export function fromDateKey(key: string): DayNumber {
  return Date.parse(key) / DAY_MS;
}

/** For text from outside, such as a link: null unless it is a real YYYY-MM-DD date. */
export function parseDateKey(text: string): DayNumber | null {
  const date = fromDateKey(text);
  return Number.isInteger(date) && toDateKey(date) === text ? date : null;
}

/** Dates in rising order, by month: "29, 30 Jun · 1, 4 Jul". */
export function formatDates(dates: readonly DayNumber[]): string {
  const parts = dates.map((date) => formatDate(date, 'short').split(' '));
  return parts
    .map(([day, month], i) =>
      parts[i + 1]?.[1] === month ? `${day}, ` : `${day}\u00a0${month}${parts[i + 1] ? ' · ' : ''}`,
    )
    .join('');
}

import * as v from 'valibot';
import { fromDateKey, toDateKey, type DayNumber } from '@/lib/format/dates';

/** How a field is written to its column and read back. Null passes through untouched. */
export interface Codec<T> {
  write(value: T): unknown;
  /** Throws when the stored value is damaged. */
  read(stored: never): T;
  /** Stands in for a damaged value when its row is mended. Without one, the row goes. */
  mended?: T;
}

function checked<T>(isSound: (stored: unknown) => boolean): Codec<T> {
  return {
    write: (value) => value,
    read(stored: T) {
      if (!isSound(stored)) throw new TypeError('Not a value of this column');
      return stored;
    },
  };
}

export const dateColumn: Codec<DayNumber> = { write: toDateKey, read: fromDateKey };
export const flagColumn: Codec<boolean> = { write: Number, read: Boolean };
export const numberColumn: Codec<number> = checked(Number.isFinite);

export function choiceColumn<T>(choices: readonly T[]): Codec<T> {
  return checked((stored) => choices.includes(stored as T));
}

export function jsonColumn<T>(schema: v.GenericSchema<unknown, T>, mended?: T): Codec<T> {
  return {
    write: (value) => JSON.stringify(value),
    read: (text: string) => v.parse(schema, JSON.parse(text)),
    mended,
  };
}

export const datesColumn: Codec<DayNumber[]> = {
  ...jsonColumn(v.array(v.pipe(v.string(), v.transform(fromDateKey))), []),
  write: (dates) => JSON.stringify(dates.map(toDateKey)),
};

import * as fc from 'fast-check';
import { expect, it } from 'vitest';
import { toHhmm } from '@/lib/format/times';
import { DEFAULT_SETTINGS } from '@/lib/storage/settings';
import { TODAY, wall } from '@/tests/support/fixtures';
import { isAsleep, windowAt, WINDOWS, windowSpan } from './windows';

const FRIDAY = TODAY + 2;

it('runs Friday night to Saturday’s wake time', () => {
  expect(windowSpan(FRIDAY, 'overnight', DEFAULT_SETTINGS)).toEqual({
    start: wall(FRIDAY, 21),
    end: wall(FRIDAY + 1, 8, 30),
  });
});

it('starts no window before wake time', () => {
  const late = { wakeWeekday: '12:00', wakeWeekend: '12:00' };
  expect(isAsleep(windowSpan(TODAY, 'morning', late))).toBe(true);
  expect(windowSpan(TODAY, 'lunch', late)).toEqual({ start: wall(TODAY, 12), end: wall(TODAY, 14) });
});

it('puts every minute in exactly one window', () => {
  const wakeTime = fc.nat(21 * 60 - 1).map(toHhmm);
  fc.assert(
    fc.property(wakeTime, wakeTime, fc.nat(7 * 1440), (wakeWeekday, wakeWeekend, minute) => {
      const wake = { wakeWeekday, wakeWeekend };
      const time = wall(TODAY, 0, minute);
      const date = Math.floor(time / 1440);
      const holders = [date - 1, date]
        .flatMap((day) => WINDOWS.map((window) => ({ date: day, window })))
        .filter(
          ({ date, window }) =>
            time >= windowSpan(date, window, wake).start && time < windowSpan(date, window, wake).end,
        );
      expect(holders).toEqual([windowAt(time, wake)]);
    }),
  );
});

it('starts the next window on the minute', () => {
  expect([59, 60].map((minute) => windowAt(wall(TODAY, 10, minute), DEFAULT_SETTINGS).window)).toEqual([
    'morning',
    'lunch',
  ]);
});

import * as fc from 'fast-check';
import { expect, it } from 'vitest';
import { historyFrom, historyOf, MINUTE, pointsOf, slotsFrom, TODAY, wall } from '@/tests/support/fixtures';
import { History } from './history';
import { findLows } from './lows';
import { groupByDate } from './slots';

it('cuts any span, and finds its lows, in the order lived, however the clock jumps', () => {
  const stays = fc.array(fc.constantFrom(-420, 0, 60, 780), { minLength: 8, maxLength: 8 });
  fc.assert(
    fc.property(stays, fc.nat(400), fc.nat(400), (offsets, from, length) => {
      const points = Array.from({ length: 800 }, (_, i) => [
        wall(TODAY, 0, i * 5) * MINUTE,
        offsets[Math.floor(i / 100)],
        (i + 2) % 25 < 4 ? 60 : 120,
      ]);
      const span = { start: wall(TODAY, 0, from * 5), end: wall(TODAY, 0, (from + length) * 5) };
      const isInside = ({ time }) => time >= span.start && time < span.end;
      const [history, lived] = [historyFrom(points), slotsFrom(points)];
      expect(history.slotsIn(span)).toEqual(lived.filter(isInside));
      expect(history.lowsIn(span)).toEqual(findLows(lived, 70).filter(({ slots }) => slots.some(isInside)));
    }),
  );
});

it('rests on neither a thin day nor one that is left out', () => {
  const history = historyOf(3, ({ ago, hour }) => (ago === 1 && hour > 12 ? null : 120), {
    leftOut: [TODAY - 3],
  });
  expect(history.usableBefore(TODAY)).toEqual([TODAY - 2]);
});

it('takes its dates in any order', () => {
  const days = [...groupByDate(slotsFrom(pointsOf(3, () => 120)))];
  const history = new History(new Map(days.reverse()), { lowMgdl: 70 });
  expect(history.usableBefore(TODAY)).toEqual([TODAY - 3, TODAY - 2, TODAY - 1]);
});

import { expect, it } from 'vitest';
import { historyOf, TODAY, wall } from '@/tests/support/fixtures';
import { LOW_MINUTES } from './lows';

const lowsOf = (values) =>
  historyOf(1, ({ minute }) => values[minute / 5] ?? null).lows.map(({ start, minutes, lowest, serious }) => [
    start - wall(TODAY - 1, 0),
    minutes,
    lowest,
    serious,
  ]);
const GAP = [null, null, null, null];

it.each([
  ['needs three slots in a row', [69, 69, 70, 69, 69], []],
  ['starts with the first three in a row', [50, 80, 69, 68, 69], [[10, 15, 68, false]]],
  ['goes on over two slots in range', [60, 60, 60, 80, 80, 59, 80], [[0, 30, 59, false]]],
  ['ends at three slots in range', [60, 60, 60, 80, 80, 80, 59], [[0, 15, 60, false]]],
  ['ends at a gap', [60, 60, 60, ...GAP, 59, 59], [[0, 15, 60, false]]],
  ['is serious after three in a row under 54', [53, 53, 53], [[0, 15, 53, true]]],
  ['is not serious otherwise', [53, 53, 54, 53], [[0, 20, 53, false]]],
])('a low %s', (_, values, lows) => expect(lowsOf(values)).toEqual(lows));

it('counts a low for each window that holds one of its slots, and finds one across midnight', () => {
  const history = historyOf(2, ({ minute }) => ([650, 655, 660, 1435, 0, 5].includes(minute) ? 60 : 120));
  expect(Object.values(history.windowsOn(TODAY - 2)).map(({ lows }) => lows.length)).toEqual([1, 1, 0, 0, 1]);
});

it('states the length of the shortest low, which the screens quote', () => {
  expect([lowsOf([60, 60]), lowsOf([60, 60, 60])]).toEqual([[], [[0, LOW_MINUTES, 60, false]]]);
});

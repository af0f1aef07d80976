import { expect, it } from 'vitest';
import { at, HOUR, judge, MINUTE, readingsFrom, TODAY, wall } from '@/tests/support/fixtures';
import { freshnessOf, latelyIn, latestOf } from './latest';

const NOW = at(TODAY, 12);

it.each([
  ['cgm', 15 * MINUTE, 'live'],
  ['cgm', 15 * MINUTE + 1, 'old'],
  ['cgm', 3 * HOUR, 'old'],
  ['cgm', 3 * HOUR + 1, 'stopped'],
  ['com.DexCom.G7', 6 * HOUR, 'delayed'],
  ['com.DexCom.G7', 6 * HOUR + 1, 'stopped'],
])('calls a reading from %s, %d ms old, %s', (source, ageMs, freshness) => {
  const reading = { source, epochMs: NOW, offsetMinutes: 60, valueMgdl: 69.5 };
  expect(freshnessOf(reading, NOW + ageMs)).toBe(freshness);
  expect(latestOf(reading, { lowMgdl: 70, highMgdl: 180 }, NOW + ageMs)).toEqual({
    valueMgdl: 69.5,
    level: 'inRange',
    time: wall(TODAY, 12),
    ageMs,
    live: freshness === 'live',
  });
});

it('takes the newest reading used, and the lowest on a tie', () => {
  const readings = [
    ...readingsFrom(NOW, [100, 104]),
    ...readingsFrom(NOW + 5 * MINUTE, [98]),
    ...readingsFrom(NOW + 6 * MINUTE, [200], { manual: true }),
  ];
  expect(latelyIn(judge(readings), 70).newest.valueMgdl).toBe(98);
  expect(latelyIn([], 70)).toEqual({ newest: null, low: null, fromSlot: 0 });
});

it('takes no error code for a low, but a typed low even with no sensor', () => {
  expect(latelyIn(judge(readingsFrom(NOW, [90, 9])), 70).low).toBeNull();
  expect(latelyIn(judge(readingsFrom(NOW, [55], { manual: true })), 70)).toMatchObject({
    newest: null,
    low: { valueMgdl: 55 },
  });
});

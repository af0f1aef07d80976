import { expect, it } from 'vitest';
import { around, DAY, HOUR, judge, readingsFrom, TODAY } from '@/tests/support/fixtures';
import { noticesIn } from './notices';

const START = TODAY * DAY;
const noticesOf = (readings, { preferredSource = null, now = START + 12 * HOUR } = {}) =>
  noticesIn(judge(readings, { preferredSource }), { lowMgdl: 70, preferredSource }, now);
const pair = (a, b, count) => [
  ...readingsFrom(START, [...Array(count).fill(a), ...around(120, 20)], { source: 'a' }),
  ...readingsFrom(START, [...Array(count).fill(b), ...around(120, 20)], { source: 'b' }),
];

it.each([
  [131, 100, 12, true],
  [131, 100, 11, false],
  [130, 100, 12, false],
  [70, 53, 3, true],
  [70, 53, 2, false],
  [69, 53, 3, false],
  [70, 54, 3, false],
])('feeds at %d and %d for %d slots disagree: %s', (a, b, count, noticed) => {
  expect(noticesOf(pair(a, b, count))).toEqual(noticed ? [{ kind: 'disagree', sources: ['a', 'b'] }] : []);
});

it('stops asking once a source is preferred, or a day has passed', () => {
  expect(noticesOf(pair(104, 58, 12), { preferredSource: 'b' })).toEqual([]);
  expect(noticesOf(pair(104, 58, 12), { now: START + DAY - 1 })).toHaveLength(1);
  expect(noticesOf(pair(104, 58, 12), { now: START + DAY })).toEqual([]);
});

it('tells of a stuck sensor, and of 12 values in the wrong unit', () => {
  const faulty = (count) => [
    ...readingsFrom(START, Array(60).fill(110)),
    ...readingsFrom(START, around(6, count), { source: 'bridge' }),
  ];
  expect(noticesOf(faulty(12))).toEqual([
    { kind: 'stuck', sources: ['cgm'] },
    { kind: 'wrongUnit', sources: ['bridge'] },
  ]);
  expect(noticesOf(faulty(11))).toHaveLength(1);
  expect(noticesOf(readingsFrom(START, [60, ...around(6, 12)]))).toEqual([]);
});

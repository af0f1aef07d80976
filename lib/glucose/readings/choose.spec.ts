import { describe, expect, it } from 'vitest';
import { around, DAY, HOUR, judge, MINUTE, readingsFrom, TODAY } from '@/tests/support/fixtures';
import { REACH_MS, usedOf } from './choose';
import { countVerdicts } from './verdicts';

const MIDNIGHT = TODAY * DAY;
const from = (hours, values, options) => readingsFrom(MIDNIGHT + hours * HOUR, values, options);
const verdictsOf = (readings, options) => judge(readings, options).map(({ verdict }) => verdict);
const kindsOf = (readings, source = 'cgm') => [
  ...new Set(judge(readings).flatMap((reading) => (reading.source === source ? reading.verdict : []))),
];

it('looks only at readings up to now, rounded', () => {
  expect(judge(from(0, [99.5, 120]), { now: MIDNIGHT })).toMatchObject([{ value: 100 }]);
});

describe('wrong units', () => {
  it.each([
    [[21], 'wrongUnit'],
    [[35.4], 'wrongUnit'],
    [[35.5], 'used'],
    [[99, 35], 'used'],
    [[99.5, 35], 'wrongUnit'],
    [[60, 120, 35], 'wrongUnit'],
    [[60, 30, 15], 'used'],
    [[60, 14.9], 'errorCode'],
  ])('the last of %j is %s', (values, verdict) => expect(verdictsOf(from(0, values)).at(-1)).toBe(verdict));

  it('believes a fall for 6 hours, and only in its own feed', () => {
    expect([360, 361].map((every) => verdictsOf(from(0, [60, 30], { every }))[1])).toEqual([
      'used',
      'wrongUnit',
    ]);
    expect(kindsOf([...from(0, [60], { source: 'other' }), ...from(1, [30])])).toEqual(['wrongUnit']);
  });
});

describe('a stuck sensor', () => {
  it.each([
    [110, 49, 5, 'stuck'],
    [110, 48, 5, 'used'],
    [110, 13, 20, 'stuck'],
    [110, 13, 21, 'used'],
    [55, 60, 5, 'used'],
    [56, 60, 5, 'stuck'],
    [349, 60, 5, 'stuck'],
    [350, 60, 5, 'used'],
  ])('at %d, %d times, every %d minutes, is %s', (value, count, every, verdict) => {
    expect(kindsOf(from(0, Array(count).fill(value), { every }))).toEqual([verdict]);
  });

  it('loses the run alone, which a second feed then fills', () => {
    const readings = [
      ...from(0, [...around(120, 13), ...Array(60).fill(110), 109]),
      ...from(0, around(60, 74), { source: 'other' }),
    ];
    expect(
      countVerdicts(judge(readings)).map(({ source, verdict, readings }) => [source, verdict, readings]),
    ).toEqual([
      ['other', 'outranked', 17],
      ['other', 'used', 57],
      ['cgm', 'used', 14],
      ['cgm', 'stuck', 60],
    ]);
  });
});

describe('meters and typed values', () => {
  const stick = from(12, [300], { source: 'meter' });

  it.each([
    [0, 13, 5, 'occasional'],
    [0, 12, 5, 'used'],
    [0, 13, 20, 'occasional'],
    [0, 13, 25, 'used'],
    [0, 55, 1, 'used'],
    [-24, 13, 5, 'occasional'],
    [24, 13, 5, 'occasional'],
    [-0.5, 13, 5, 'occasional'],
    [-48, 13, 5, 'used'],
  ])(
    'beside a feed from hour %d, %d times, every %d minutes, an unflagged stick is %s',
    (hour, count, every, verdict) => {
      expect(kindsOf([...from(hour, around(120, count), { every }), ...stick], 'meter')).toEqual([verdict]);
    },
  );

  it('are judged by the sensor’s readings around their own day, not by later ones', () => {
    const sensor = [...from(0, around(120, 13)), ...from(96, [120])];
    const sticks = [...stick, ...from(108, [300], { source: 'meter' })];
    expect(kindsOf([...sensor, ...sticks], 'meter')).toEqual(['occasional', 'used']);
  });

  it('never count when typed and sparse, even from the sensor’s own app', () => {
    expect(kindsOf(from(12, [300], { manual: true }))).toEqual(['occasional']);
    expect(kindsOf([...from(0, around(120, 20)), ...from(12, [300], { manual: true })])).toEqual([
      'used',
      'occasional',
    ]);
  });

  it('count when a sensor’s app sets the flag wrongly', () => {
    expect(kindsOf(from(0, around(120, 20), { manual: true }))).toEqual(['used']);
  });
});

describe('one feed at a time', () => {
  const winner = (feeds, preferredSource) => [
    ...new Set(
      usedOf(
        judge(
          feeds.flatMap((feed) => from(0, around(120, 20), feed)),
          { preferredSource },
        ),
      ).map(({ source }) => source),
    ),
  ];

  it('ranks not manual first, then the preferred source, then by code units', () => {
    expect(winner([{ source: 'a' }, { source: 'B' }, { source: 'c' }])).toEqual(['B']);
    expect(winner([{ source: 'a' }, { source: 'b' }], 'b')).toEqual(['b']);
    expect(winner([{ source: 'b' }, { source: 'a' }], 'b')).toEqual(['b']);
    expect(winner([{ source: 'a', manual: true }, { source: 'b' }], 'a')).toEqual(['b']);
  });

  it('lets a lower feed in from the fourth slot after a higher one stops', () => {
    const readings = [...from(0, around(120, 20), { source: 'a' }), ...from(0, around(60, 25))];
    expect(usedOf(judge(readings)).find(({ source }) => source === 'cgm').epochMs).toBe(
      MIDNIGHT + 23 * 5 * MINUTE,
    );
  });
});

it('changes no unit check or run further from a reading than its stated reach', () => {
  const furthestChangeBy = (reading, others) => {
    const verdicts = verdictsOf(others);
    const changed = judge([...others, reading])
      .filter(({ epochMs }) => epochMs !== reading.epochMs)
      .filter(({ verdict }, i) => verdict !== verdicts[i]);
    return Math.max(...changed.map(({ epochMs }) => Math.abs(epochMs - reading.epochMs)));
  };
  const [before, fall] = from(0, [60, 30], { every: 360 });
  const run = from(0, Array(14).fill(110), { every: 19 });
  const [ahead, back] = [furthestChangeBy(before, [fall]), furthestChangeBy(run.pop(), run)];
  expect([ahead, back]).toEqual([6 * HOUR, 247 * MINUTE]);
  expect(REACH_MS.ahead).toBeGreaterThanOrEqual(ahead);
  expect(REACH_MS.back).toBeGreaterThanOrEqual(back);
});

import * as fc from 'fast-check';
import { beforeEach, describe, expect, it } from 'vitest';
import { usedOf } from '@/lib/glucose/readings/choose';
import { latelyIn } from '@/lib/glucose/readings/latest';
import { livedSpan } from '@/lib/glucose/windows';
import { historyFrom, judge, MINUTE, pointsOf, readingsFrom, TODAY, wall } from '@/tests/support/fixtures';
import { plotOver } from './band';
import { projectFrom } from './bentDays';
import { forecastFor } from './forecast';
import { currentOutlook } from './outlook';

beforeEach(() => void (process.env.TZ = 'UTC'));

const NOON = wall(TODAY, 12) * MINUTE;

/** Ten level days, then two hours that end with these readings at `end`. `others` are further readings. */
function outlookAfter(values, { minutesLater = 0, days = 10, end = NOON, others = [], source } = {}) {
  const padded = [...Array(24 - values.length).fill(values[0]), ...values];
  const judged = judge([...readingsFrom(end - 115 * MINUTE, padded, { source }), ...others]);
  const points = usedOf(judged).map(({ epochMs, value }) => [epochMs, 0, value]);
  const history = historyFrom([...pointsOf(days, () => 120), ...points]);
  return currentOutlook(history, latelyIn(judged, 70), end + minutesLater * MINUTE);
}

const other = (minutesAgo, value, feed) => ({
  others: readingsFrom(NOON - minutesAgo * MINUTE, [value], feed),
});

describe('outlook', () => {
  it('repeats past days when today is like them', () => {
    expect(outlookAfter([120])).toMatchObject({
      window: 'lunch',
      reading: { time: wall(TODAY, 12), mgdl: 120 },
      figures: { p25: 120, p75: 120, tirEstimate: 1, basisDays: 10 },
    });
  });

  it('starts from a high and fades towards the usual level', () => {
    // 23 slots are left; the 6th and 18th lowest lie 90 and 30 minutes on.
    const bent = (minutes) => Math.round(120 * (300 / 120) ** Math.exp(-minutes / 100));
    const { figures } = outlookAfter([300]);
    expect(figures).toMatchObject({ p25: bent(90), p75: bent(30) });
    expect(figures.spikeChance).toBeGreaterThan(0.95);
  });

  it('starts from the reading on the phone’s own clock', () => {
    process.env.TZ = 'Europe/Paris';
    const judged = judge(readingsFrom(NOON - 135 * MINUTE, [300, 300, 300, 300]));
    const history = historyFrom([
      ...pointsOf(10, () => 120),
      ...judged.map(({ epochMs }) => [epochMs, 120, 300]),
    ]);
    const inParis = currentOutlook(history, latelyIn(judged, 70), NOON - 120 * MINUTE);
    process.env.TZ = 'UTC';
    expect(inParis).toEqual(outlookAfter([300]));
  });

  it('covers the slots that have no reading yet', () => {
    // A 300 fades into range 85 minutes on, which leaves 7 slots of lunch.
    expect(
      [0, 5, 10].map((minutesLater) => outlookAfter([300], { minutesLater }).figures.tirEstimate),
    ).toEqual([23, 23, 22].map((slots) => expect.closeTo(7 / slots, 9)));
  });

  it('runs higher when rising than when falling', () => {
    expect(outlookAfter([130, 140, 150, 160]).figures.p75).toBeGreaterThan(
      outlookAfter([190, 180, 170, 160]).figures.p75,
    );
  });

  it.each([
    ['low', [50, 55, 60, 69]],
    ['low', [69, 75, 80, 85, 90, 95, 100]],
    [undefined, [69, 70, 75, 80, 85, 90, 95, 100]],
    ['low', [60], { minutesLater: 200, source: 'dexcom' }],
    ['low', [60], { days: 2 }],
    ['low', [120], other(30, 60, { source: 'meter' })],
    [undefined, [120], other(31, 60, { source: 'meter' })],
    ['low', [120], other(5, 15, { manual: true })],
    [undefined, [120], other(5, 14, { manual: true })],
    [undefined, [120], other(5, 21, { source: 'mmol' })],
    ['nearLow', [79]],
    [undefined, [80]],
    ['nearLow', [90], { ...other(-1, 79), minutesLater: 1 }],
    ['nearLow', [72], { ...other(-1, 82), minutesLater: 1 }],
    ['falling', [116, 110, 105, 100]],
    [undefined, [115, 110, 105, 100]],
    [undefined, [120], { minutesLater: 30 }],
    ['oldReading', [120], { minutesLater: 31 }],
    ['oldReading', [60], { minutesLater: 181 }],
    ['tooFewDays', [120], { days: 6 }],
    [undefined, [120], { days: 7 }],
    ['afterGap', [120, null, null, null, null, 120, 120, 120]],
    [undefined, [120, null, null, null, 120]],
    ['jumpy', [120, 171]],
    [undefined, [120, 170]],
    [undefined, [120, null, 220]],
    ['jumpy', [222, ...Array(7).fill(171)]],
    [undefined, [222, ...Array(8).fill(171)]],
  ])('is withheld as %s after %j %j', (reason, values, options) => {
    const { withheld, figures } = outlookAfter(values, options);
    expect([withheld, Boolean(figures)]).toEqual([reason, !reason]);
  });

  it('takes no jump from slots after the newest reading, as when the clock was set back', () => {
    const judged = judge(readingsFrom(NOON - 15 * MINUTE, [120, 120, 120, 120]));
    const history = historyFrom(pointsOf(10, ({ ago, hour }) => (ago === 0 && hour > 12 ? 300 : 120), 13));
    expect(currentOutlook(history, latelyIn(judged, 70), NOON)).toEqual(outlookAfter([120]));
  });

  it('cites the reading that was low', () => {
    expect(outlookAfter([120], other(10, 58, { manual: true })).reading).toEqual({
      time: wall(TODAY, 11, 50),
      mgdl: 58,
    });
  });

  it('stays to the last minute of a window', () => {
    const end = wall(TODAY, 13, 55) * MINUTE;
    for (const minutesLater of [0, 4])
      expect(outlookAfter([150], { end, minutesLater })).toMatchObject({
        window: 'lunch',
        figures: { p25: 150, p75: 150 },
      });
  });

  it('covers the running night after midnight', () => {
    expect(outlookAfter([120], { end: wall(TODAY, 2) * MINUTE })).toMatchObject({
      date: TODAY - 1,
      window: 'overnight',
      figures: { p75: 120 },
    });
  });
});

describe('no look-ahead', () => {
  const varied = ({ ago, minute }) => 100 + ((ago * 37 + minute * 7) % 170);
  const ALL = pointsOf(20, varied, 24);
  const futures = fc.array(fc.tuple(fc.nat(600), fc.integer({ min: 40, max: 400 })), {
    minLength: 1,
    maxLength: 200,
    size: 'max',
  });

  /** The readings before `cut`, followed by others. The feed is unbroken up to there, so no gap gets filled. */
  const withFuture = (cut, future) =>
    historyFrom([
      ...ALL.filter(([ms]) => ms < cut * MINUTE),
      ...future.map(([slot, value]) => [(cut + slot * 5) * MINUTE, 0, value]).sort((a, b) => a[0] - b[0]),
    ]);

  it('no reading after a date’s wake time changes its forecast or band', () => {
    fc.assert(
      fc.property(fc.nat(10), futures, (ago, future) => {
        const date = TODAY - ago;
        const span = livedSpan(date, historyFrom([]).rules);
        const [known, later] = [[], future].map((readings) => {
          const history = withFuture(span.start, readings);
          return [forecastFor(history, date, span.start), plotOver(history, span).band];
        });
        expect(known[0]).toHaveLength(5);
        expect(later).toEqual(known);
      }),
    );
  });

  it('no reading after an outlook’s time changes it', () => {
    let given = 0;
    fc.assert(
      fc.property(fc.nat(10), fc.integer({ min: 110, max: 340 }), futures, (ago, slot, future) => {
        const date = TODAY - ago;
        const start = wall(date, 0, slot * 5);
        const [known, later] = [[], future].map((readings) => {
          const history = withFuture(start, readings);
          const [latest] = history.slotsIn({ start: start - 5, end: start });
          return (
            latest && projectFrom(history, { ...latest, earlier: 120 }, date, { start, end: start + 120 })
          );
        });
        if (known) given++;
        expect(later).toEqual(known);
      }),
    );
    expect(given).toBeGreaterThan(20);
  });
});

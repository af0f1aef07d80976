import * as fc from 'fast-check';
import { beforeEach, describe, expect, it } from 'vitest';
import { historyFrom, historyOf, MINUTE, pointsOf, TODAY, wall } from '@/tests/support/fixtures';
import { plotOver } from './band';
import { forecastFor } from './forecast';
import { currentOutlook, outlookFrom } from './outlook';
import { livedSpan } from '@/lib/glucose/windows';

beforeEach(() => void (process.env.TZ = 'UTC'));

const NOON = wall(TODAY, 12) * MINUTE;

/** Ten level days, then a day whose last readings, up to noon, are these. */
function outlookAfter(values, { minutesLater = 0, days = 10, newest = values.at(-1) } = {}) {
  const valueAt = ({ ago, minute }) => (ago === 0 ? (values.at((minute - 725) / 5) ?? values[0]) : 120);
  const reading = { id: 'a', epochMs: NOON, offsetMinutes: 0, valueMgdl: newest, source: 'cgm' };
  return currentOutlook(
    historyOf(days, valueAt, { untilHour: 12.01 }),
    reading,
    NOON + minutesLater * MINUTE,
  );
}

describe('outlook', () => {
  it('repeats past days when today is like them', () => {
    expect(outlookAfter([120])).toMatchObject({
      window: 'lunch',
      p25: 120,
      p75: 120,
      tirEstimate: 1,
      until: wall(TODAY, 14),
    });
  });

  it('starts from a high and fades towards the usual level', () => {
    // 23 slots are left; the 6th and 18th lowest lie 90 and 30 minutes on.
    const bent = (minutes) => Math.round(120 * (300 / 120) ** Math.exp(-minutes / 100));
    const outlook = outlookAfter([300]);
    expect(outlook).toMatchObject({ p25: bent(90), p75: bent(30), readingMgdl: 300 });
    expect(outlook.spikeChance).toBeGreaterThan(0.95);
  });

  it('runs higher when rising than when falling', () => {
    expect(outlookAfter([130, 140, 150, 160]).p75).toBeGreaterThan(outlookAfter([190, 180, 170, 160]).p75);
  });

  it('is withheld below the low limit, even when rising', () => {
    expect(outlookAfter([50, 55, 60, 69])).toBeNull();
    expect(outlookAfter([70])).not.toBeNull();
  });

  it('is withheld when twice the last 15 minutes’ change would end below the limit', () => {
    expect(outlookAfter([116, 110, 105, 100])).toBeNull();
    expect(outlookAfter([115, 110, 105, 100])).not.toBeNull();
  });

  it('is withheld when the newest reading is low though its slot is not', () => {
    expect(outlookAfter([72], { newest: 68 })).toBeNull();
  });

  it('needs a reading at most 30 minutes old, and 7 usable days', () => {
    expect(outlookAfter([120], { minutesLater: 30 })).not.toBeNull();
    expect(outlookAfter([120], { minutesLater: 31 })).toBeNull();
    expect(outlookAfter([120], { days: 6 })).toBeNull();
  });

  it('covers the running night after midnight', () => {
    const now = wall(TODAY, 2) * MINUTE;
    const reading = { id: 'a', epochMs: now, offsetMinutes: 0, valueMgdl: 120, source: 'cgm' };
    const outlook = currentOutlook(
      historyOf(10, () => 120, { untilHour: 2.01 }),
      reading,
      now,
    );
    expect(outlook).toMatchObject({ date: TODAY - 1, window: 'overnight', until: wall(TODAY, 7), p75: 120 });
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
          return latest && outlookFrom(history, latest, { date, span: { start, end: start + 120 } });
        });
        if (known) given++;
        expect(later).toEqual(known);
      }),
    );
    expect(given).toBeGreaterThan(20);
  });
});

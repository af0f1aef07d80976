import * as fc from 'fast-check';
import { expect, it } from 'vitest';
import { fillGlucosePlaceholders } from '@/lib/format/glucose';
import { WINDOWS } from '@/lib/glucose/windows';
import { TODAY, wall } from '@/tests/support/fixtures';
import { hasLowsMarker, SPIKE_RISKS, spikeRiskOf } from './forecast';
import { isReportDue, writeReport } from './report';

const forecast = (window, { spikeDays = 0, lowDays = 0, tirEstimate = 0.8 } = {}) => ({
  window,
  spikeDays,
  lowDays,
  tirEstimate,
  basisDays: 20,
  spikeRisk: spikeRiskOf(spikeDays / 20),
});

function reportFor(changes, facts = {}) {
  const forecasts = WINDOWS.map((window) => forecast(window, changes[window]));
  const { headline, body } = writeReport({ forecasts, insights: [], yesterdayScore: 84, ...facts });
  return `${headline} | ${fillGlucosePlaceholders(body, 'mgdl')}`;
}

it.each([
  [
    { dinner: { spikeDays: 11, tirEstimate: 0.5 }, overnight: { spikeDays: 19, tirEstimate: 0.6 } },
    'Dinner looks hardest today | It went above 250 mg/dL on 11 of 20 days. Morning looks best. Yesterday scored 84.',
  ],
  [
    { lunch: { tirEstimate: 0.7 }, overnight: { spikeDays: 4 } },
    'Overnight may spike today | It went above 250 mg/dL on 4 of 20 nights. Yesterday scored 84.',
  ],
  [
    { dinner: { tirEstimate: 0.69 } },
    'Dinner looks hardest today | It is usually 69% in range. Morning looks best. Yesterday scored 84.',
  ],
  [
    { lunch: { tirEstimate: 0.7 } },
    'Days like today are usually calm | Even lunch is usually 70% in range. Morning looks best. Yesterday scored 84.',
  ],
  [
    { lunch: { lowDays: 9 }, overnight: { lowDays: 9 } },
    'Few spikes, but some lows | Even morning is usually 80% in range. Lows came at lunch on 9 of 20 days. Yesterday scored 84.',
  ],
  [
    { lunch: { lowDays: 4 }, overnight: { lowDays: 10 } },
    'Lows are common overnight | Lows came overnight on 10 of 20 nights. Spikes are rare. Yesterday scored 84.',
  ],
  [
    { dinner: { spikeDays: 11 }, overnight: { lowDays: 10 } },
    'Lows are common overnight | Lows came overnight on 10 of 20 nights. Dinner looks hardest. Yesterday scored 84.',
  ],
  [
    { dinner: { spikeDays: 11 }, overnight: { lowDays: 10, tirEstimate: 0.5 } },
    'Lows are common overnight | Lows came overnight on 10 of 20 nights. Dinner went above 250 mg/dL on 11 of 20 days. Yesterday scored 84.',
  ],
])('words %j', (changes, text) => expect(reportFor(changes)).toBe(text));

it('cites the top insight that could not be chance', () => {
  const insights = [
    { title: 'Pinned', couldBeChance: true },
    { title: 'Nights are in range less often lately', couldBeChance: false },
  ];
  expect(reportFor({ dinner: { spikeDays: 11, lowDays: 6, tirEstimate: 0.5 } }, { insights })).toBe(
    'Dinner looks hardest today | It went above 250 mg/dL on 11 of 20 days. ' +
      'Lows came at dinner on 6 of 20 days; morning looks best. Yesterday scored 84; nights are in range less often lately.',
  );
});

it('says what it waits for before there is a forecast', () => {
  expect(reportFor({}, { forecasts: [], yesterdayScore: null })).toBe(
    'Still getting to know your days | The forecast starts after 7 full days of readings. Yesterday has too few readings for a score.',
  );
});

it('never disagrees with the tiles, in two or three sentences that give no advice', () => {
  const figures = fc.record({
    spikeDays: fc.constantFrom(0, 0, 0, 0, 3, 4, 10, 12),
    lowDays: fc.constantFrom(0, 0, 0, 3, 4, 10),
    tirEstimate: fc.constantFrom(0.2, 0.45, 0.55, 0.7, 0.75, 0.8, 0.9, 1),
  });
  const facts = fc.record({
    forecasts: fc
      .subarray([...WINDOWS], { minLength: 1 })
      .chain((windows) =>
        fc.tuple(...windows.map((window) => figures.map((some) => forecast(window, some)))),
      ),
    insights: fc.subarray([{ title: 'Nights are in range less often lately', couldBeChance: false }]),
    yesterdayScore: fc.option(fc.nat(100), { freq: 2 }),
  });
  const riskOf = ({ spikeRisk }) => SPIKE_RISKS.indexOf(spikeRisk);

  function check({ forecasts, ...rest }) {
    const { headline, body } = writeReport({ forecasts, ...rest });
    const text = `${headline}. ${body}`.toLowerCase();
    const named = (words) =>
      forecasts.find(({ window }) => new RegExp(words.replace('_', window)).test(text));
    const [hardest, spiky, best, lows] = [
      '_ looks hardest',
      '_ (may spike|went above)',
      '_ looks best',
      '_ on \\d',
    ].map(named);
    for (const other of forecasts) {
      if (hardest) expect(riskOf(other)).toBeLessThanOrEqual(riskOf(hardest));
      if (hardest) expect(hardest.tirEstimate - other.tirEstimate).toBeLessThan(0.099);
      if (text.includes('calm'))
        expect([other.spikeRisk, hasLowsMarker(other), other.tirEstimate >= 0.7]).toEqual([
          'low',
          false,
          true,
        ]);
      if (/few spikes|are rare/.test(text)) expect(other.spikeRisk).toBe('low');
      if (hasLowsMarker(other)) expect(lows.lowDays).toBeGreaterThanOrEqual(other.lowDays);
    }
    if (spiky) expect(spiky.spikeRisk).not.toBe('low');
    if (lows)
      expect([hasLowsMarker(lows), text.includes(`${lows.window} on ${lows.lowDays} of 20`)]).toEqual([
        true,
        true,
      ]);
    if (best) {
      expect([best.spikeRisk === 'high', hasLowsMarker(best)]).toEqual([false, false]);
      expect(best.tirEstimate).toBeGreaterThan(
        Math.max(0.499, ((hardest ?? spiky)?.tirEstimate ?? 0) + 0.099),
      );
    }
    expect(text).not.toMatch(/insulin|dos(e|ing)|bolus|basal|units|should|worst|null|undefined|nan/);
    expect(body).toMatch(/^[A-Z][^.]+\.( [A-Z][^.]+\.){1,2}$/);
  }
  fc.assert(fc.property(facts, check), { numRuns: 1000 });
});

it('calls best the window with most time in range, and names lows by their share of days', () => {
  expect(reportFor({ dinner: { tirEstimate: 0.5 }, lunch: { tirEstimate: 0.9 } })).toContain(
    'Lunch looks best',
  );
  const forecasts = [
    forecast('morning', { lowDays: 5 }),
    { ...forecast('lunch', { lowDays: 3 }), basisDays: 8 },
  ];
  expect(reportFor({}, { forecasts })).toContain('Lows came at lunch on 3 of 8 days');
});

it('is due from the report time until midnight', () => {
  const times = [wall(TODAY, 7, 14), wall(TODAY, 7, 15), wall(TODAY, 23, 59), wall(TODAY + 1, 0)];
  expect(times.map((time) => isReportDue(time, '07:15'))).toEqual([false, true, true, false]);
});

import * as fc from 'fast-check';
import { expect, it } from 'vitest';
import { fillGlucosePlaceholders } from '@/lib/format/glucose';
import { spikeRiskOf } from './forecast';
import { MATCH_NOUNS } from './matching';
import { QUESTION_WORDS } from '@/lib/glucose/insights/questions';
import { writeReport } from './report';
import { WINDOWS } from '@/lib/glucose/windows';

const forecast = (window, { spikeDays = 0, lowDays = 0, tirEstimate = 0.8, dayType = 'weekday' } = {}) => ({
  window,
  spikeDays,
  lowDays,
  tirEstimate,
  dayType,
  basisDays: 20,
  spikeRisk: spikeRiskOf(spikeDays, 20),
});

function reportFor(changes, facts = {}) {
  const forecasts = WINDOWS.map((window) => forecast(window, changes[window]));
  const { headline, body } = writeReport({ forecasts, topInsight: null, yesterdayScore: null, ...facts });
  return `${headline} | ${fillGlucosePlaceholders(body, 'mgdl')}`;
}

it('names the hardest and best windows, the lows, the score and an insight', () => {
  const topInsight = { title: 'Nights are in range less often lately', couldBeChance: true };
  const changes = {
    morning: { tirEstimate: 0.95, lowDays: 6 },
    lunch: { spikeDays: 11, tirEstimate: 0.6 },
    afternoon: { tirEstimate: 0.9 },
    dinner: { spikeDays: 11, tirEstimate: 0.5 },
  };
  expect(reportFor(changes, { topInsight, yesterdayScore: 54 })).toBe(
    'Dinner looks hardest today | It went above 250 mg/dL on 11 of 20 weekdays. ' +
      'Afternoon looks calmest, while lows came in the morning, on 6 of 20 days. ' +
      'Yesterday scored 54, and one pattern may be just chance: nights are in range less often lately.',
  );
});

it('says so when the whole day looks calm', () => {
  expect(reportFor({ lunch: { tirEstimate: 0.9 } })).toBe(
    'Today looks calm | No part of the day went above 250 mg/dL on days like this. Lunch looks calmest.',
  );
});

it('never calls a day calm that runs low, or high without spiking', () => {
  expect(reportFor({ overnight: { lowDays: 9 } })).toMatch(
    /^Few spikes, but some lows.*lows came overnight, on 9 of 20 days/,
  );
  expect(reportFor({ dinner: { tirEstimate: 0.2 } })).toMatch(
    /^Dinner looks hardest today \| It was 20% in range over 20 weekdays/,
  );
});

it('leaves out the best window when every other has lows', () => {
  const lows = Object.fromEntries(WINDOWS.map((window) => [window, { lowDays: 5, spikeDays: 5 }]));
  expect(reportFor(lows)).not.toMatch(/calmest|best/);
});

it('is two or three whole sentences from every template, none about insulin or doses', () => {
  const figures = fc.record({
    spikeDays: fc.constantFrom(0, 0, 0, 2, 12),
    lowDays: fc.constantFrom(0, 0, 8),
    tirEstimate: fc.constantFrom(0.4, 0.8, 0.9, 1),
    dayType: fc.constantFrom(...Object.keys(MATCH_NOUNS)),
  });
  const titles = Object.values(QUESTION_WORDS).map(
    ({ thing }) => `Nights are in range less often on days with ${thing}`,
  );
  const facts = fc.record({
    forecasts: fc
      .subarray([...WINDOWS])
      .chain((windows) =>
        fc.tuple(...windows.map((window) => figures.map((some) => forecast(window, some)))),
      ),
    topInsight: fc.option(fc.record({ title: fc.constantFrom(...titles), couldBeChance: fc.boolean() }), {
      freq: 2,
    }),
    yesterdayScore: fc.option(fc.nat(100), { freq: 2 }),
  });
  const reports = fc.sample(facts, 2000).map(writeReport);
  for (const { headline, body } of reports) {
    expect(`${headline} ${body}`).not.toMatch(
      /insulin|dos(e|ing)|bolus|basal|units|should|worst|null|undefined|NaN/i,
    );
    expect(body).toMatch(/^[A-Z][^.]+\.( [A-Z][^.]+\.){1,2}$/);
  }
  const everything = reports.map(({ headline, body }) => `${headline} ${body}`).join(' ');
  const templates = [
    'Still getting',
    'Few spikes',
    'looks calm ',
    'looks hardest',
    'were rare',
    'No part',
    'in range over',
    'looks best',
    'most often',
    'stands out',
    'just chance',
    'too few readings',
  ];
  expect(templates.filter((template) => !everything.includes(template))).toEqual([]);
});

import { expect, it } from 'vitest';
import { at, DAY, sampleAt, TODAY } from '@/tests/support/fixtures';
import { previewFeed } from './previewFeed';
import { seededSamples } from './seededSamples';

const NOW = at(TODAY, 12);

it('seeds a month like a real person’s: mostly in range, with spikes, lows, gaps and different weekends', () => {
  const samples = seededSamples({ from: NOW - 30 * DAY, to: NOW });
  const share = (some, test) => some.filter(({ valueMgdl }) => test(valueMgdl)).length / some.length;
  expect(share(samples, (value) => value >= 70 && value <= 180)).toBeCloseTo(0.75, 0.6);
  expect(share(samples, (value) => value < 70)).toBeGreaterThan(0.005);
  expect(share(samples, (value) => value > 250)).toBeGreaterThan(0.005);
  expect(samples.length).toBeLessThan(30 * 288);
  const [weekend, weekday] = [true, false].map((wanted) =>
    samples.filter(
      ({ timestamp }) =>
        new Date(timestamp).getHours() === 10 && (new Date(timestamp).getDay() % 6 === 0) === wanted,
    ),
  );
  expect(share(weekend, (value) => value > 180)).toBeGreaterThan(
    share(weekday, (value) => value > 180) + 0.3,
  );
});

it('seeds the same readings for overlapping spans', () => {
  expect(seededSamples({ from: NOW - 3 * DAY, to: NOW }).slice(-100)).toEqual(
    seededSamples({ from: NOW - DAY, to: NOW }).slice(-100),
  );
});

it('moves a trace by whole weeks to run up to now, keeping weekday and time of day', () => {
  const rows = ['2023-01-05T08:00Z', '2023-01-12T09:30Z'].map((time) => sampleAt(Date.parse(time)));
  const { samples } = previewFeed(new URLSearchParams(), { name: 'a.csv', samples: rows }, NOW);
  expect(samples(0, Infinity).map(({ timestamp }) => Date.parse(timestamp))).toEqual([
    at(TODAY - 6, 8),
    at(TODAY + 1, 9, 30),
  ]);
});

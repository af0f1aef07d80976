import { expect, it } from 'vitest';
import { at, sampleAt, TODAY } from '@/tests/support/fixtures';
import { screenSamples } from './samples';

const NOW = at(TODAY, 12);

it('keeps 2 to 1,000 mg/dL as given, and skips the rest', () => {
  const values = [1.9, 2, 39, 401.5, 1000, 1001, 0, -1, NaN, Infinity, null, '120'];
  const { readings, skipped } = screenSamples(values.map((value, i) => sampleAt(NOW + i, value)));
  expect(readings.map(({ valueMgdl }) => valueMgdl)).toEqual([2, 39, 401.5, 1000]);
  expect(skipped).toHaveLength(8);
});

it('skips a sample with no id or no valid time', () => {
  const broken = [{ id: '' }, { id: undefined }, { timestamp: 'soon' }, { timestamp: null }];
  expect(screenSamples(broken.map((more) => sampleAt(NOW, 120, more))).readings).toEqual([]);
});

it('takes the sample’s offset, else the phone’s at that instant', () => {
  const samples = [
    sampleAt(NOW, 120, { offsetMinutes: -300 }),
    sampleAt(NOW + 1),
    sampleAt(NOW + 2, 120, { offsetMinutes: NaN }),
    sampleAt(Date.parse('2026-01-10')),
  ];
  expect(screenSamples(samples).readings.map(({ offsetMinutes }) => offsetMinutes)).toEqual([
    -300, 60, 60, 0,
  ]);
});

it('does not believe an offset of over 18 hours', () => {
  const samples = [1080, 1081, -1081].map((offsetMinutes, i) => sampleAt(NOW + i, 120, { offsetMinutes }));
  expect(screenSamples(samples).readings.map(({ offsetMinutes }) => offsetMinutes)).toEqual([1080, 60, 60]);
});

it('does not believe an offset of 0', () => {
  process.env.TZ = 'America/Chicago';
  expect(screenSamples([sampleAt(NOW, 120, { offsetMinutes: 0 })]).readings).toMatchObject([
    { offsetMinutes: -300 },
  ]);
});

it('notes each source’s name and earliest sample, sound or not, and a lasting key for each one skipped', () => {
  const { sources, skipped } = screenSamples([
    sampleAt(NOW),
    sampleAt(NOW - 5, 0, { id: 'zero', sourceName: 'My CGM' }),
    sampleAt(NOW + 5),
    sampleAt(NOW, 120, { id: '', timestamp: '?', source: 'untimed' }),
  ]);
  expect([...sources]).toEqual([['cgm', { earliestMs: NOW - 5, name: 'My CGM' }]]);
  expect(skipped).toEqual(['zero', '? untimed']);
});

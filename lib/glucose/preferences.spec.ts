import { describe, expect, it } from 'vitest';
import { applySettings, DEFAULT_SETTINGS } from '@/lib/storage/settings';
import { parseRange, rangeAsText, wakeTimeError } from './preferences';

const parse = (low, high, unit = 'mgdl') => parseRange({ low, high }, unit, DEFAULT_SETTINGS);

describe('target range', () => {
  it('takes a decimal comma and stray spaces', () => {
    expect(parse(' 4,2 ', '9, 5', 'mmol').range).toEqual({ lowMgdl: 76, highMgdl: 171 });
    expect(parse('3.9', '10', 'mmol').range).toEqual({ lowMgdl: 70, highMgdl: 180 });
  });

  it('allows 54 to 300, as shown in either unit', () => {
    expect(parse('54', '300').range).toEqual({ lowMgdl: 54, highMgdl: 300 });
    expect(parse('3.0', '16.7', 'mmol').range).toEqual({ lowMgdl: 54, highMgdl: 300 });
  });

  it.each([
    ['53', '301', { low: 'Enter 54 to 300 mg/dL.', high: 'Enter 54 to 300 mg/dL.' }],
    ['3,9', '180', { low: 'That looks like mmol/L. Enter 54 to 300 mg/dL.' }],
    ['70', '', { high: 'Enter a number, such as 180.' }],
    ['120', '120', { high: 'The high limit must be above the low limit.' }],
  ])('names what is wrong with %s to %s', (low, high, errors) =>
    expect(parse(low, high)).toEqual({ errors }),
  );

  it('notices mg/dL typed as mmol/L', () => {
    expect(parse('70', '10', 'mmol').errors.low).toMatch(/^That looks like mg\/dL/);
  });

  it('never changes by being shown in mmol/L and saved', () => {
    for (let lowMgdl = 54; lowMgdl < 300; lowMgdl++) {
      const range = { lowMgdl, highMgdl: lowMgdl + 1 };
      expect(parseRange(rangeAsText(range, 'mmol'), 'mmol', range).range).toEqual(range);
    }
  });
});

describe('times', () => {
  it('refuses a wake time from 21:00, with the reason', () => {
    expect(wakeTimeError('20:59', true)).toBeNull();
    expect(wakeTimeError('21:00', true)).toBe(
      'Choose a time before 21:00, when the overnight window starts.',
    );
  });

  it('has the report follow the weekday wake time until it is set', () => {
    const following = applySettings(DEFAULT_SETTINGS, { wakeWeekday: '05:50' });
    expect(following.reportTime).toBe('06:05');
    const chosen = applySettings(following, { reportTime: '09:00' });
    expect(applySettings(chosen, { wakeWeekday: '06:00' }).reportTime).toBe('09:00');
  });
});

import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { formatDate, formatDates, formatPastDate, fromDateKey, parseDateKey } from './dates';
import { feedbackBody, feedbackErrors } from './feedback';
import { fillGlucosePlaceholders, formatGlucose, formatGlucoseRange, glucosePlaceholder } from './glucose';
import { formatPercent, parseDecimal, roundHalfUp } from './numbers';
import { sourceNames } from './sources';
import { formatAge, formatClock, formatClockSpan } from './times';

describe('glucose', () => {
  it.each([
    [180, '180', '10.0'],
    [70, '70', '3.9'],
    [92.5, '93', '5.1'],
    [99.9, '100', '5.6'],
    [40, '40', '2.2'],
    [400, '400', '22.2'],
    [39, '<40', '<2.2'],
    [401, '400+', '22.2+'],
  ])('shows %d as %s mg/dL and %s mmol/L', (mgdl, inMgdl, inMmol) => {
    expect([formatGlucose(mgdl, 'mgdl'), formatGlucose(mgdl, 'mmol')]).toEqual([inMgdl, inMmol]);
  });

  it('clamps both ends of a range', () => {
    expect(formatGlucoseRange(39, 450, 'mgdl')).toBe('<40–400+');
    expect(formatGlucoseRange(120, 120, 'mgdl')).toBe('120');
  });

  it('fills stored text in the current unit', () => {
    const text = `above ${glucosePlaceholder(250)}.`;
    expect(fillGlucosePlaceholders(text, 'mgdl')).toBe('above 250 mg/dL.');
    expect(fillGlucosePlaceholders(text, 'mmol')).toBe('above 13.9 mmol/L.');
  });
});

describe('numbers', () => {
  it('rounds exact halves up despite floating point', () => {
    expect([roundHalfUp(92.49999999999999), roundHalfUp(1.005 * 100), roundHalfUp(92.49)]).toEqual([
      93, 101, 92,
    ]);
  });

  it('never rounds some to none, or most to all', () => {
    expect([0, 1 / 288, 0.625, 287 / 288, 1].map(formatPercent)).toEqual([
      '0%',
      '<1%',
      '63%',
      '>99%',
      '100%',
    ]);
  });

  it('reads a number the same however it is typed', () => {
    const space = fc.constantFrom('', ' ', '\u00a0', '\t');
    fc.assert(
      fc.property(
        fc.nat(300),
        fc.nat(9),
        fc.constantFrom('.', ',', '，'),
        space,
        space,
        (whole, tenth, mark, a, b) => {
          expect(parseDecimal(`${a}${whole}${mark}${b}${tenth}${a}`)).toBe(Number(`${whole}.${tenth}`));
        },
      ),
    );
  });

  it('reads Arabic and Persian digits', () => {
    expect(['١٨٠', '۱۸۰', '٣٫٩', '\u200f۳،۹'].map(parseDecimal)).toEqual([180, 180, 3.9, 3.9]);
  });

  it.each(['', ' ', 'abc', '1e2', '0x50', '-70', '1,2,3', '7o'])('reads no number in "%s"', (text) => {
    expect(parseDecimal(text)).toBeNull();
  });
});

describe('times and dates', () => {
  it('follows the 12- or 24-hour habit, past midnight too', () => {
    expect(formatClockSpan(23 * 60, 25 * 60, true)).toBe('23:00–01:00');
    expect([0, 435, 720].map((minutes) => formatClock(minutes, false).replace('\u00a0', ' '))).toEqual([
      '12 am',
      '7:15 am',
      '12 pm',
    ]);
  });

  it('gives the true age', () => {
    const ages = [0.9, 4, 60, 185, 2880].map((minutes) =>
      formatAge(minutes * 60_000).replaceAll('\u00a0', ' '),
    );
    expect(ages).toEqual(['just now', '4 min ago', '1 h ago', '3 h 5 min ago', '2 days ago']);
  });

  it.each(['Pacific/Kiritimati', 'Pacific/Pago_Pago', 'America/Santiago'])(
    'names the same date in %s',
    (zone) => {
      process.env.TZ = zone;
      expect(formatDate(fromDateKey('2026-09-06'), 'long')).toBe('Sunday 6 September');
    },
  );

  it('adds the year to dates long past, and lists dates by month', () => {
    const date = fromDateKey('2026-06-30');
    expect(formatPastDate(date, date + 365)).toBe('Tue 30 Jun 2026');
    expect(formatDates([date - 1, date, date + 1]).replaceAll('\u00a0', ' ')).toBe('29, 30 Jun · 1 Jul');
  });

  it.each(['2026-02-30', '2026-6-1', 'today', ''])('refuses "%s" as a date', (text) => {
    expect(parseDateKey(text)).toBeNull();
  });
});

describe('feedback', () => {
  const errorsFor = (message, replyTo = '') => Object.keys(feedbackErrors({ message, replyTo }));

  it('takes 10 to 2,000 characters, counted as a person would', () => {
    expect([9, 10, 2000, 2001].map((length) => errorsFor('x'.repeat(length)))).toEqual([
      ['message'],
      [],
      [],
      ['message'],
    ]);
    expect(errorsFor('   short      ')).toEqual(['message']);
    expect(errorsFor('🙂'.repeat(2000))).toEqual([]);
  });

  it('checks the reply address only when there is one', () => {
    const refused = (address) => errorsFor('long enough', address).length > 0;
    expect(['', ' ', ' a.b+c@mail.example ', 'zoë@bücher.example'].some(refused)).toBe(false);
    expect(
      ['a@b', 'a b@c.example', 'a@b..example', 'a@b.example, c@d.example', 'a@b.example\nBcc: x'].every(
        refused,
      ),
    ).toBe(true);
  });

  it('keeps the text as it was typed', () => {
    expect(feedbackBody({ message: '<b>&cc=x</b> 100%', replyTo: ' a@b.example ' })).toBe(
      '<b>&cc=x</b> 100%\n\nPlease reply to: a@b.example',
    );
  });
});

it('gives each source a readable name of its own', () => {
  const ids = [
    'com.dexcom.g7',
    'tk.glucodata',
    'com.A1B2.loopkit.Loop',
    'org.example.cgm_bridge.android',
    'cgm',
    '',
    'app.dexcom.g7',
  ];
  const sources = [
    ...ids.map((id) => ({ id, ownName: null })),
    { id: 'com.apple.Health', ownName: 'Health' },
  ];
  expect([...sourceNames(sources).values()]).toEqual([
    'Dexcom G7',
    'Juggluco',
    'Loop',
    'Example CGM Bridge',
    'CGM',
    'Unnamed app',
    'Dexcom G7 (2)',
    'Health',
  ]);
});

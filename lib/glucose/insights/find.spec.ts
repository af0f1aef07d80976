import { describe, expect, it } from 'vitest';
import { weekdayOf } from '@/lib/glucose/calendar';
import { historyOf, isWeekend, TODAY } from '@/tests/support/fixtures';
import { findPatterns } from './find';
import { NO_ANSWERS } from './questions';

/** With waking at 06:00 a morning has 60 slots, so 9 of them are exactly 15 points. */
const WAKE = { wakeWeekday: '06:00', wakeWeekend: '06:00', untilHour: 6 };

/** `highSlots` gives each morning's slots out of range, or null for a day without readings. */
function morningPatterns(type, days, highSlots, { answers = [], pinned, base = () => 170 } = {}) {
  const valueAt = (slot) => {
    const count = highSlots(slot);
    if (count === null) return null;
    return slot.minute >= 360 && slot.minute < 360 + count * 5 ? 190 : base(slot);
  };
  return findPatterns(historyOf(days, valueAt, WAKE), answers, TODAY, pinned).filter(
    (found) => found.type === type,
  );
}

/** No for the last three days, and yes for the three before. */
const answersTo = (question) =>
  [1, 2, 3, 4, 5, 6].map((ago) => ({ ...NO_ANSWERS, date: TODAY - ago, [question]: ago > 3 }));

describe('weekday and weekend', () => {
  const find = (days, slots) =>
    morningPatterns('weekpart', days, ({ date }) => (isWeekend(date) ? slots : 0));

  it('shows at 15 points with 4 days in each group', () => {
    expect(find(14, 9)).toEqual([
      expect.objectContaining({
        window: 'morning',
        title: 'Mornings are in range less often at weekends',
        detail:
          'Time in range was 85% on 4 weekend days, and 100% on 10 weekdays. The difference is mostly highs.',
        effectSize: expect.closeTo(15, 9),
        priority: 15 * 14,
        couldBeChance: false,
        evidence: [
          expect.objectContaining({ label: 'Weekends', tir: expect.closeTo(0.85, 9) }),
          expect.objectContaining({ label: 'Weekdays', tir: 1 }),
        ],
      }),
    ]);
  });

  it('does not at 13 points, or with 3 weekend days', () => {
    expect([find(14, 8), find(10, 30)]).toEqual([[], []]);
  });

  it('could be chance when the days scatter widely', () => {
    const [noisy] = morningPatterns(
      'weekpart',
      14,
      ({ date, ago }) => (isWeekend(date) ? 10 : 0) + (ago % 2) * 40,
    );
    expect(noisy.couldBeChance).toBe(true);
  });

  it('is clear from a t statistic of 3', () => {
    // With 4 and 10 days that lie 8 slots either side of their means, t is the gap in slots ÷ 5.11.
    const isChance = (gap) =>
      morningPatterns('weekpart', 14, ({ date, ago }) => (isWeekend(date) ? gap : 0) + (ago % 2) * 16)[0]
        .couldBeChance;
    expect([15, 16].map(isChance)).toEqual([true, false]);
  });

  it.each([
    [10, /mostly lows\.$/],
    [12, /mostly lows\.$/],
    [13, /mostly highs\.$/],
  ])('with 12 more slots low and %d more high, ends with %s', (highs, ending) => {
    const base = ({ date, hour }) => (isWeekend(date) && hour >= 10 && hour < 11 ? 60 : 170);
    const [{ detail }] = morningPatterns('weekpart', 14, ({ date }) => 20 + isWeekend(date) * highs, {
      base,
    });
    expect(detail).toMatch(ending);
  });

  it('counts a day only where the window is 70% covered', () => {
    const base = ({ ago, hour }) => (ago === 3 && hour >= 9 && hour < 11 ? null : 170);
    expect(morningPatterns('weekpart', 14, ({ date }) => (isWeekend(date) ? 20 : 0), { base })).toEqual([]);
  });
});

describe('new shift', () => {
  const find = (days, slots) => morningPatterns('newShift', days, ({ ago }) => (ago <= 7 ? slots : 0));

  it('shows at 15 points against 4 earlier days', () => {
    expect(find(11, 9)).toMatchObject([
      {
        title: 'Mornings are in range less often lately',
        detail: expect.stringContaining('85% on 7 recent days, and 100% on 4 earlier days'),
        evidence: [
          { label: 'Recent days', days: { length: 7 } },
          { label: 'Earlier days', days: { length: 4 } },
        ],
      },
    ]);
  });

  it('ends once its days are no longer all within the last 14 dates', () => {
    const afterBreak = (days) =>
      morningPatterns('newShift', 20, ({ ago }) => (ago <= days ? null : ago <= days + 7 ? 30 : 0));
    expect([6, 7].map((days) => afterBreak(days).length)).toEqual([1, 0]);
  });

  it('does not at 13 points, or against 3 earlier days', () => {
    expect([find(11, 8), find(10, 30)]).toEqual([[], []]);
  });
});

describe('long-standing trend', () => {
  it('shows when each of 4 blocks trails by 15 points', () => {
    expect(morningPatterns('longTrend', 28, () => 9)).toMatchObject([
      {
        window: 'morning',
        priority: 15 * 28,
        couldBeChance: false,
        detail:
          'Time in range was 85% over 28 days, and 100% for the rest of those days. The difference is mostly highs.',
      },
    ]);
  });

  it('looks at the last 28 days alone, and at each block by itself', () => {
    const [{ title, evidence }] = morningPatterns('longTrend', 30, ({ ago }) => (ago > 28 ? 0 : 9));
    expect(title).toBe('Mornings have trailed the rest of the day for four weeks');
    expect(evidence.map(({ label, days }) => [label, days[0], days.length])).toEqual([
      ['Mornings', TODAY - 28, 28],
      ['Rest of the day', TODAY - 28, 28],
    ]);
    for (const good of [1, 7])
      expect(morningPatterns('longTrend', 28, ({ ago }) => (ago === good ? 0 : ago > 7 ? 30 : 9))).toEqual(
        [],
      );
  });

  it.each([
    [13, 'lows'],
    [15, 'highs'],
  ])('with lows each morning and until %d:00, says that the difference is %s', (until, cause) => {
    // Mornings are 40% low and 25% high; the 19 other hours hold 2 or 4 that are low.
    const base = ({ hour }) => (hour >= 9 && hour < until ? 60 : 170);
    const [{ detail }] = morningPatterns('longTrend', 28, () => 15, { base });
    expect(detail).toContain(`mostly ${cause}.`);
  });

  it('does not when one block falls short, or with 27 days', () => {
    expect(morningPatterns('longTrend', 28, ({ ago }) => (ago > 21 ? 8 : 30))).toEqual([]);
    expect(morningPatterns('longTrend', 27, () => 30)).toEqual([]);
  });
});

describe('day similarity', () => {
  const find = (days, slots, isAlike, pinned) =>
    morningPatterns('similarDay', days, ({ date }) => (isAlike(date) ? slots : 0), {
      pinned,
      base: ({ date }) => (isAlike(date) ? 170 : 100),
    });
  const isWednesday = (date) => weekdayOf(date) === 3;

  it('shows at 15 points with 4 days like today', () => {
    expect(find(28, 9, isWednesday)).toMatchObject([
      {
        title: 'Mornings are in range less often on Wednesdays',
        detail: expect.stringContaining('85% on 4 such days, and 100% on 24 other days'),
        evidence: [{ label: 'Wednesdays' }, { label: 'Other days' }],
      },
    ]);
    const titleFor = (weekdays) => find(14, 9, (date) => weekdays.includes(weekdayOf(date)))[0].title;
    expect(titleFor([0, 3])).toMatch(/on Wednesdays and Sundays$/);
    expect(titleFor([0, 1, 3])).toMatch(/on Mondays, Wednesdays and Sundays$/);
  });

  it('shows whichever day the history starts on, and without any weekend', () => {
    const isMidweek = (date) => [3, 4].includes(weekdayOf(date));
    for (let days = 21; days < 28; days++) expect(find(days, 9, isMidweek)).toHaveLength(1);
    const base = ({ date }) => (isMidweek(date) ? 170 : 100);
    const onWeekdays = ({ date }) => (isWeekend(date) ? null : isMidweek(date) * 9);
    expect(morningPatterns('similarDay', 28, onWeekdays, { base })).toHaveLength(1);
  });

  it.each([
    ['says the same of other days', '1', [0, 1], [1, 3]],
    ['says the opposite of some of the same days', '1345', [1, 0], [0, 2, 3, 6]],
  ])('shows beside a pin that %s', (_, subject, tirs, highOn) => {
    const pinned = [
      { type: 'similarDay', window: 'morning', subject, evidence: tirs.map((tir) => ({ tir })) },
    ];
    const found = morningPatterns('similarDay', 28, ({ date }) => highOn.includes(weekdayOf(date)) * 60, {
      pinned,
      base: ({ date }) => (isWednesday(date) ? 170 : 100),
    });
    expect(found.map((one) => one.subject)).toEqual([subject, '3']);
  });

  it.each([
    [{}, ['34']],
    [{ subject: '14' }, ['3']],
    [{ subject: '14', evidence: [{ tir: 1 }, { tir: 0 }] }, ['14', '3']],
    [{ window: 'lunch' }, ['3']],
    [{ type: 'event' }, ['3']],
  ])('beside a pin with %j, finds the days of the week %j', (change, subjects) => {
    const pin = { type: 'similarDay', window: 'morning', subject: '34', evidence: [{ tir: 0 }, { tir: 1 }] };
    expect(find(28, 60, isWednesday, [{ ...pin, ...change }]).map(({ subject }) => subject)).toEqual(
      subjects,
    );
  });

  it('does not at 13 points, with 3 such days, or when the groups are just weekdays and weekends', () => {
    expect([
      find(28, 8, isWednesday),
      find(27, 30, isWednesday),
      find(28, 30, (date) => !isWeekend(date)),
    ]).toEqual([[], [], []]);
  });
});

describe('event', () => {
  const find = (slots, said) => {
    const answers = said.map((alcohol, i) => ({ ...NO_ANSWERS, date: TODAY - 1 - i, alcohol }));
    return morningPatterns('event', 10, ({ ago }) => (said[ago - 1] ? slots : 0), { answers });
  };

  it('shows at 15 points with 3 days of each answer', () => {
    expect(find(9, [true, true, true, false, false, false])).toMatchObject([
      {
        subject: 'alcohol',
        priority: 15 * 6,
        detail: expect.stringContaining('85% on 3 days with alcohol, and 100% on 3 days without'),
        title: 'Mornings are in range less often on days with alcohol',
      },
    ]);
  });

  it.each([
    ['illness', 'illness'],
    ['stress', 'unusual stress'],
    ['lateMeal', 'a late meal'],
  ])('about %s names it as %s', (question, thing) => {
    const answers = answersTo(question);
    expect(morningPatterns('event', 7, ({ ago }) => (ago > 3 ? 9 : 0), { answers })).toMatchObject([
      {
        title: `Mornings are in range less often on days with ${thing}`,
        evidence: [{ label: `With ${thing}` }, { label: 'Without' }],
      },
    ]);
  });

  it('does not at 13 points, or with 2 days of yes', () => {
    expect([
      find(8, [true, true, true, false, false, false]),
      find(30, [true, true, false, false, false]),
    ]).toEqual([[], []]);
  });

  it('never counts unanswered as no', () => {
    expect(find(30, [true, true, true, false, false, null, null])).toEqual([]);
  });
});

it('finds nothing before 7 usable days', () => {
  const answers = answersTo('exercise');
  expect(morningPatterns('event', 6, ({ ago }) => (ago > 3 ? 40 : 0), { answers })).toEqual([]);
  expect(morningPatterns('event', 7, ({ ago }) => (ago > 3 ? 0 : 40), { answers })).toMatchObject([
    { title: 'Mornings are in range more often on days with exercise' },
  ]);
});

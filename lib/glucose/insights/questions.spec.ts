import { expect, it } from 'vitest';
import { TODAY, wall } from '@/tests/support/fixtures';
import { answerableDates, areQuestionsDue, NO_ANSWERS, questionDayOn, QUESTIONS } from './questions';

const askedOn = (date) => questionDayOn([], date).asked.map(({ question }) => question);

it('asks about exercise and two others, and every question on every day of the week', () => {
  for (let date = TODAY; date < TODAY + 7; date++) {
    expect(askedOn(date)).toEqual(['exercise', expect.any(String), expect.any(String)]);
    expect(new Set([...askedOn(date), ...askedOn(date + 7)])).toEqual(new Set(QUESTIONS));
  }
});

it('is due once a day from 18:00, unless all three are answered', () => {
  const evening = wall(TODAY, 18);
  expect(areQuestionsDue(evening - 1, null, [])).toBe(false);
  expect(areQuestionsDue(evening, '2026-06-09', [])).toBe(true);
  expect(areQuestionsDue(evening, '2026-06-10', [])).toBe(false);
  expect(areQuestionsDue(evening, null, [{ ...NO_ANSWERS, date: TODAY, exercise: false }])).toBe(true);
  const all = Object.fromEntries(QUESTIONS.map((question) => [question, false]));
  expect([TODAY, TODAY - 1].map((date) => areQuestionsDue(evening, null, [{ ...all, date }]))).toEqual([
    false,
    true,
  ]);
});

it('takes answers for today and the two days before', () => {
  expect(answerableDates(TODAY)).toEqual([TODAY, TODAY - 1, TODAY - 2]);
});

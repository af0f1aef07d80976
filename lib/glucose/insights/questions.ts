import { toDateKey, type DayNumber } from '@/lib/format/dates';
import { DAY_MINUTES } from '@/lib/format/times';
import { dateOf, type WallTime } from '@/lib/glucose/calendar';

export const QUESTIONS = ['exercise', 'alcohol', 'illness', 'stress', 'lateMeal'] as const;
export type Question = (typeof QUESTIONS)[number];

/** Null is unanswered, which never counts as "no". */
export type Answers = Record<Question, boolean | null>;

export interface DailyAnswer extends Answers {
  date: DayNumber;
  answeredAt: string;
}

export const NO_ANSWERS: Answers = {
  exercise: null,
  alcohol: null,
  illness: null,
  stress: null,
  lateMeal: null,
};

export const QUESTION_WORDS: Record<Question, { prompt: string; thing: string }> = {
  exercise: { prompt: 'Did you exercise?', thing: 'exercise' },
  alcohol: { prompt: 'Did you drink alcohol?', thing: 'alcohol' },
  illness: { prompt: 'Were you ill?', thing: 'illness' },
  stress: { prompt: 'Were you unusually stressed?', thing: 'unusual stress' },
  lateMeal: { prompt: 'Did you eat a late meal?', thing: 'a late meal' },
};

/** Each question comes every other day; seven is odd, so it meets every day of the week. */
const ROTATION: Question[][] = [
  ['alcohol', 'stress'],
  ['illness', 'lateMeal'],
];

const ASKED_FROM = 18 * 60;

function questionsOn(date: DayNumber): Question[] {
  return ['exercise', ...ROTATION[date % ROTATION.length]];
}

/** Today first. */
export function answerableDates(today: DayNumber): DayNumber[] {
  return [today, today - 1, today - 2];
}

export function answersOn(all: readonly DailyAnswer[], date: DayNumber): Answers {
  return all.find((answer) => answer.date === date) ?? NO_ANSWERS;
}

export interface QuestionDay {
  date: DayNumber;
  asked: { question: Question; answer: boolean | null }[];
  answered: number;
}

export function questionDayOn(all: readonly DailyAnswer[], date: DayNumber): QuestionDay {
  const asked = questionsOn(date).map((question) => ({ question, answer: answersOn(all, date)[question] }));
  return { date, asked, answered: asked.filter(({ answer }) => answer !== null).length };
}

export function areQuestionsDue(now: WallTime, shownOn: string | null, all: readonly DailyAnswer[]): boolean {
  const today = dateOf(now);
  const { answered, asked } = questionDayOn(all, today);
  return now % DAY_MINUTES >= ASKED_FROM && shownOn !== toDateKey(today) && answered < asked.length;
}

import { WEEKDAY_NAMES, type DayNumber } from '@/lib/format/dates';
import { plural } from '@/lib/format/numbers';
import { listOf } from '@/lib/format/words';
import { dayTypeOf, weekdayOf } from '@/lib/glucose/calendar';
import { coveredTir } from '@/lib/glucose/forecast/forecast';
import { similarWeekdays } from '@/lib/glucose/forecast/matching';
import { MIN_USABLE_DAYS, type History } from '@/lib/glucose/readings/history';
import { WINDOWS } from '@/lib/glucose/windows';
import { compareSides, directionOf, type Comparison, type DayTir, type Side } from './compare';
import { longTrendIn } from './longTrend';
import { QUESTION_WORDS, QUESTIONS, type DailyAnswer } from './questions';
import type { Finding } from './types';

export const MIN_GROUP_DAYS = 4;
export const MIN_EVENT_DAYS = 3;

/** A shift is new only while its 7 days lie within the last 14 dates, today included. */
const RECENT = { days: 7, withinDates: 14 };

function sideOf(label: string, noun: string, days: DayTir[], suffix = ''): Side {
  return { label, counted: (count) => plural(count, noun) + suffix, days };
}

function split(tirs: readonly DayTir[], isFirst: (date: DayNumber) => boolean): [DayTir[], DayTir[]] {
  return [tirs.filter(({ date }) => isFirst(date)), tirs.filter(({ date }) => !isFirst(date))];
}

function weekpart(tirs: readonly DayTir[]): Comparison {
  const [weekend, weekdays] = split(tirs, (date) => dayTypeOf(date) === 'weekend');
  return {
    type: 'weekpart',
    minDays: MIN_GROUP_DAYS,
    when: 'at weekends',
    sides: [sideOf('Weekends', 'weekend day', weekend), sideOf('Weekdays', 'weekday', weekdays)],
  };
}

function newShift(tirs: readonly DayTir[], usable: readonly DayNumber[], today: DayNumber): Comparison[] {
  const since = usable[usable.length - RECENT.days];
  if (today - since >= RECENT.withinDates) return [];
  const [recent, earlier] = split(tirs, (date) => date >= since);
  return [
    {
      type: 'newShift',
      minDays: MIN_GROUP_DAYS,
      when: 'lately',
      sides: [sideOf('Recent days', 'recent day', recent), sideOf('Earlier days', 'earlier day', earlier)],
    },
  ];
}

/** None when the two groups are just weekdays and weekends. */
function similarDay(tirs: readonly DayTir[], weekdays: readonly number[]): Comparison[] {
  const [alike, others] = split(tirs, (date) => weekdays.includes(weekdayOf(date)));
  const types = [alike, others].map((days) => [...new Set(days.map(({ date }) => dayTypeOf(date)))]);
  if (types.every(({ length }) => length === 1) && types[0][0] !== types[1][0]) return [];
  const mondayFirst = [...weekdays].sort((a, b) => (a || 7) - (b || 7));
  const names = listOf(mondayFirst.map((weekday) => `${WEEKDAY_NAMES[weekday]}s`));
  return [
    {
      type: 'similarDay',
      subject: weekdays.join(''),
      minDays: MIN_GROUP_DAYS,
      when: `on ${names}`,
      sides: [sideOf(names, 'such day', alike), sideOf('Other days', 'other day', others)],
    },
  ];
}

/** Two day-similarity findings that say the same of some day of the week. */
function areTwins(a: Finding, b: Finding): boolean {
  return directionOf(a) === directionOf(b) && [...a.subject].some((weekday) => b.subject.includes(weekday));
}

function events(tirs: readonly DayTir[], answers: ReadonlyMap<DayNumber, DailyAnswer>): Comparison[] {
  return QUESTIONS.map((question) => {
    const { thing } = QUESTION_WORDS[question];
    const answered = (value: boolean): DayTir[] =>
      tirs.filter(({ date }) => answers.get(date)?.[question] === value);
    return {
      type: 'event',
      subject: question,
      minDays: MIN_EVENT_DAYS,
      when: `on days with ${thing}`,
      sides: [
        sideOf(`With ${thing}`, 'day', answered(true), ` with ${thing}`),
        sideOf('Without', 'day', answered(false), ' without'),
      ],
    };
  });
}

/**
 * Every pattern that holds over the last 30 usable days. Day similarity looks at today's days of the week,
 * and at those of `pinned` insights, so that a pin holds on other days too.
 */
export function findPatterns(
  history: History,
  answers: readonly DailyAnswer[],
  today: DayNumber,
  pinned: readonly Finding[] = [],
): Finding[] {
  const usable = history.usableBefore(today);
  if (usable.length < MIN_USABLE_DAYS) return [];
  const weekdays = similarWeekdays(history, today);
  const answersByDate = new Map(answers.map((answer) => [answer.date, answer]));
  return WINDOWS.flatMap((window) => {
    const tirs = usable.flatMap((date) => {
      const lived = history.windowsOn(date)[window];
      const tir = coveredTir(lived);
      return tir === null ? [] : [{ date, tir, tbr: lived.tally.below / lived.tally.count }];
    });
    const holding = (comparisons: Comparison[]): Finding[] =>
      comparisons.flatMap((one) => compareSides(window, one) ?? []);
    const kept = pinned
      .filter((one) => one.type === 'similarDay' && one.window === window)
      .flatMap((one) =>
        holding(similarDay(tirs, [...one.subject].map(Number))).filter(
          (found) => directionOf(found) !== -directionOf(one),
        ),
      );
    return [
      ...holding([weekpart(tirs)]),
      ...kept,
      ...holding(similarDay(tirs, weekdays)).filter((found) => !kept.some((one) => areTwins(one, found))),
      ...holding([...newShift(tirs, usable, today), ...events(tirs, answersByDate)]),
      longTrendIn(history, usable, window, tirs),
    ].filter((finding) => finding !== null);
  });
}

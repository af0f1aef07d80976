import type { DayNumber } from '@/lib/format/dates';
import { formatPercent, roundHalfUp } from '@/lib/format/numbers';
import { capitalise } from '@/lib/format/words';
import { atLeast, mean, tStatistic } from '@/lib/glucose/statistics';
import { WINDOW_WORDS, type WindowName } from '@/lib/glucose/windows';
import type { EvidenceGroup, Finding, InsightType } from './types';

/** One window's time in and below range on one day. */
export interface DayTir {
  date: DayNumber;
  tir: number;
  tbr: number;
}

export const MIN_EFFECT_POINTS = 15;

/** On real traces, 15 points alone shows up in half of all random splits of a month; with this, in 2%. */
const MIN_T_STATISTIC = 3;

export interface Side {
  label: string;
  /** Completes "on …", given how many days there are. */
  counted: (days: number) => string;
  days: DayTir[];
}

export interface Comparison {
  type: InsightType;
  subject?: string;
  minDays: number;
  /** Ends the title: "Mornings are in range less often …". */
  when: string;
  sides: [Side, Side];
}

function tirsOf(days: readonly DayTir[]): number[] {
  return days.map(({ tir }) => tir);
}

export function evidenceOf(label: string, days: readonly DayTir[]): EvidenceGroup {
  return { label, days: days.map(({ date }) => date), tir: mean(tirsOf(days)) };
}

export function priorityOf(effectSize: number, supportingDays: number): number {
  return roundHalfUp(effectSize * supportingDays);
}

/** 1 for "more often", −1 for "less often", and 0 once damaged evidence has been cleared. */
export function directionOf({ evidence }: Finding): number {
  return Math.sign(evidence[0].tir - evidence[1].tir);
}

/** Which side of the range accounts for more of the gap in time in range between two groups. */
export function causeSentence(a: readonly DayTir[], b: readonly DayTir[]): string {
  const gapIn = (share: 'tir' | 'tbr'): number =>
    mean(a.map((day) => day[share])) - mean(b.map((day) => day[share]));
  return `The difference is mostly ${atLeast(-gapIn('tbr') / gapIn('tir'), 0.5) ? 'lows' : 'highs'}.`;
}

/** The wording says what went together, never what caused what. */
export function compareSides(window: WindowName, comparison: Comparison): Finding | null {
  const { type, subject = '', minDays, when, sides } = comparison;
  const [a, b] = sides;
  if (a.days.length < minDays || b.days.length < minDays) return null;
  const evidence: Finding['evidence'] = [evidenceOf(a.label, a.days), evidenceOf(b.label, b.days)];
  const difference = (evidence[0].tir - evidence[1].tir) * 100;
  const effectSize = Math.abs(difference);
  if (!atLeast(effectSize, MIN_EFFECT_POINTS)) return null;
  const [first, second] = sides.map(
    (side, i) => `${formatPercent(evidence[i].tir)} on ${side.counted(side.days.length)}`,
  );
  return {
    type,
    window,
    subject,
    title: `${capitalise(WINDOW_WORDS[window].plural)} are in range ${difference > 0 ? 'more' : 'less'} often ${when}`,
    detail: `Time in range was ${first}, and ${second}. ${causeSentence(a.days, b.days)}`,
    effectSize,
    priority: priorityOf(effectSize, a.days.length + b.days.length),
    couldBeChance: !atLeast(tStatistic(tirsOf(a.days), tirsOf(b.days)), MIN_T_STATISTIC),
    evidence,
  };
}

import type { DayNumber } from '@/lib/format/dates';
import { glucosePlaceholder } from '@/lib/format/glucose';
import { formatPercent, plural } from '@/lib/format/numbers';
import { capitalise, decapitalise } from '@/lib/format/words';
import { DAY_MINUTES, toMinutes } from '@/lib/format/times';
import type { DayType, WallTime } from '@/lib/glucose/calendar';
import { hasLowsMarker, type WindowForecast } from './forecast';
import { MIN_USABLE_DAYS } from '@/lib/glucose/readings/history';
import type { Finding } from '@/lib/glucose/insights/types';
import { MATCH_NOUNS } from './matching';
import { greatest } from '@/lib/glucose/statistics';
import { SPIKE_MGDL } from '@/lib/glucose/readings/tally';
import { WINDOW_WORDS } from '@/lib/glucose/windows';

export interface DayReport {
  date: DayNumber;
  headline: string;
  /** Holds glucose values as placeholders. */
  body: string;
  dayType: DayType;
  similarDays: DayNumber[];
  generatedAt: string;
}

export function isReportDue(time: WallTime, reportTime: string): boolean {
  return time % DAY_MINUTES >= toMinutes(reportTime);
}

export interface ReportFacts {
  forecasts: readonly WindowForecast[];
  topInsight: Pick<Finding, 'title' | 'couldBeChance'> | null;
  yesterdayScore: number | null;
}

type ReportText = Pick<DayReport, 'headline' | 'body'>;

/** The consensus goal for time in range. No window below it is called calm. */
const CALM_TIR = 0.7;

const SPIKE = glucosePlaceholder(SPIKE_MGDL);

function outOfBasis(days: number, { basisDays, dayType }: WindowForecast): string {
  return `${days} of ${plural(basisDays, MATCH_NOUNS[dayType])}`;
}

function sentence(...clauses: (string | null)[]): string | null {
  const text = clauses.filter(Boolean).join(', and ');
  return text ? `${capitalise(text)}.` : null;
}

function hardestClause(hardest: WindowForecast, subject: string): string {
  if (hardest.spikeDays > 0)
    return `${subject} went above ${SPIKE} on ${outOfBasis(hardest.spikeDays, hardest)}`;
  const days = plural(hardest.basisDays, MATCH_NOUNS[hardest.dayType]);
  return `${subject} was ${formatPercent(hardest.tirEstimate)} in range over ${days}`;
}

function lowsClause(marked: readonly WindowForecast[]): string | null {
  const most = greatest(marked, ({ lowDays, basisDays }) => lowDays / basisDays);
  if (!most) return null;
  const when = `${marked.length > 1 ? 'most often ' : ''}${WINDOW_WORDS[most.window].during}`;
  return `lows came ${when}, on ${most.lowDays} of ${plural(most.basisDays, 'day')}`;
}

function closingSentence({ topInsight, yesterdayScore }: ReportFacts): string | null {
  const lead = topInsight?.couldBeChance ? 'one pattern may be just chance' : 'one pattern stands out';
  return sentence(
    yesterdayScore === null ? null : `yesterday scored ${yesterdayScore}`,
    topInsight && `${lead}: ${decapitalise(topInsight.title)}`,
  );
}

function forecastText(forecasts: readonly WindowForecast[]): {
  headline: string;
  sentences: (string | null)[];
} {
  const [hardest, ...others] = [...forecasts].sort(
    (a, b) => b.spikeDays / b.basisDays - a.spikeDays / a.basisDays || a.tirEstimate - b.tirEstimate,
  );
  const marked = forecasts.filter(hasLowsMarker);
  const best = greatest(
    others.filter((other) => !hasLowsMarker(other)),
    ({ tirEstimate }) => tirEstimate,
  );
  const bestClause = best && `${best.window} looks ${best.tirEstimate >= CALM_TIR ? 'calmest' : 'best'}`;
  const second = sentence([bestClause, lowsClause(marked)].filter(Boolean).join(', while '));
  const quiet = forecasts.every(
    ({ spikeRisk, tirEstimate }) => spikeRisk === 'low' && tirEstimate >= CALM_TIR,
  );
  if (!quiet) {
    const headline = `${WINDOW_WORDS[hardest.window].name} looks hardest today`;
    return { headline, sentences: [sentence(hardestClause(hardest, 'it')), second] };
  }
  const first = forecasts.some(({ spikeDays }) => spikeDays > 0)
    ? hardestClause(hardest, `spikes were rare: even ${hardest.window}`)
    : `no part of the day went above ${SPIKE} on days like this`;
  return {
    headline: marked.length > 0 ? 'Few spikes, but some lows on days like this' : 'Today looks calm',
    sentences: [sentence(first), second],
  };
}

/** A headline and two or three sentences. */
export function writeReport(facts: ReportFacts): ReportText {
  const learning = {
    headline: 'Still getting to know your days',
    sentences: [`The forecast starts after ${MIN_USABLE_DAYS} full days of readings.`],
  };
  const { headline, sentences } = facts.forecasts.length > 0 ? forecastText(facts.forecasts) : learning;
  const body = [...sentences, closingSentence(facts)].filter(Boolean);
  if (body.length < 2) body.push('Yesterday had too few readings for a score.');
  return { headline, body: body.join(' ') };
}

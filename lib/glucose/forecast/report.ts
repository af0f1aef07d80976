import type { DayNumber } from '@/lib/format/dates';
import { glucosePlaceholder } from '@/lib/format/glucose';
import { formatPercent, outOf } from '@/lib/format/numbers';
import { DAY_MINUTES, toMinutes } from '@/lib/format/times';
import { capitalise, decapitalise } from '@/lib/format/words';
import type { DayType, WallTime } from '@/lib/glucose/calendar';
import type { Finding } from '@/lib/glucose/insights/types';
import { MIN_USABLE_DAYS } from '@/lib/glucose/readings/history';
import { SPIKE_MGDL } from '@/lib/glucose/readings/tally';
import { atLeast, greatest } from '@/lib/glucose/statistics';
import { WINDOW_WORDS } from '@/lib/glucose/windows';
import { hasLowsMarker, SPIKE_RISKS, type WindowForecast } from './forecast';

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
  /** Those that show, in their order. */
  insights: readonly Pick<Finding, 'title' | 'couldBeChance'>[];
  yesterdayScore: number | null;
}

type ReportText = Pick<DayReport, 'headline' | 'body'>;

/** The consensus goal for time in range. No window below it is called calm. */
const CALM_TIR = 0.7;

const MIN_BEST_TIR = 0.5;

/** Two windows' time in range must differ by this much for one to be called better. */
const CLEAR_GAP = 0.1;

const MAX_SENTENCES = 3;

export function rankWindows(forecasts: readonly WindowForecast[]): {
  hardest?: WindowForecast;
  best?: WindowForecast;
} {
  // A step in risk outweighs any difference in time in range.
  const hardest = greatest(
    forecasts,
    ({ spikeRisk, tirEstimate }) => 2 * SPIKE_RISKS.indexOf(spikeRisk) - tirEstimate,
  );
  const least = Math.max(MIN_BEST_TIR, (hardest?.tirEstimate ?? 0) + CLEAR_GAP);
  const good = forecasts.filter(
    (one) => one.spikeRisk !== 'high' && !hasLowsMarker(one) && atLeast(one.tirEstimate, least),
  );
  return { hardest, best: greatest(good, ({ tirEstimate }) => tirEstimate) };
}

function daysOf(count: number, { basisDays, window }: WindowForecast): string {
  return outOf(count, basisDays, WINDOW_WORDS[window].counted);
}

/** What to say of the hardest window: `evidence` follows its headline, and `alone` stands under another. */
function hardestWords(
  hardest: WindowForecast,
  forecasts: readonly WindowForecast[],
): Record<'headline' | 'evidence' | 'alone', string> {
  const { window, spikeDays, spikeRisk, tirEstimate } = hardest;
  const { name } = WINDOW_WORDS[window];
  const spikes = `went above ${glucosePlaceholder(SPIKE_MGDL)} on ${daysOf(spikeDays, hardest)}`;
  if (forecasts.some((other) => atLeast(tirEstimate - other.tirEstimate, CLEAR_GAP))) {
    return { headline: `${name} may spike today`, evidence: `it ${spikes}`, alone: `${window} ${spikes}` };
  }
  if (spikeRisk === 'low' && atLeast(tirEstimate, CALM_TIR)) {
    const headline = forecasts.some(hasLowsMarker)
      ? 'Few spikes, but some lows'
      : 'Days like today are usually calm';
    return {
      headline,
      evidence: `even ${window} is usually ${formatPercent(tirEstimate)} in range`,
      alone: 'spikes are rare',
    };
  }
  const figure = spikeRisk === 'low' ? `is usually ${formatPercent(tirEstimate)} in range` : spikes;
  return {
    headline: `${name} looks hardest today`,
    evidence: `it ${figure}`,
    alone: `${window} looks hardest`,
  };
}

function forecastWords(forecasts: readonly WindowForecast[]): {
  headline: string;
  clauses: (string | undefined)[];
} {
  const { hardest, best } = rankWindows(forecasts);
  if (!hardest) {
    return {
      headline: 'Still getting to know your days',
      clauses: [`the forecast starts after ${MIN_USABLE_DAYS} full days of readings`],
    };
  }
  const { headline, evidence, alone } = hardestWords(hardest, forecasts);
  const lowest = greatest(forecasts.filter(hasLowsMarker), ({ lowDays, basisDays }) => lowDays / basisDays);
  const during = lowest && WINDOW_WORDS[lowest.window].during;
  const lows = lowest && `lows came ${during} on ${daysOf(lowest.lowDays, lowest)}`;
  const bestClause = best && `${best.window} looks best`;
  return lowest && lowest.lowDays * 2 >= lowest.basisDays
    ? { headline: `Lows are common ${during}`, clauses: [lows, alone, bestClause] }
    : { headline, clauses: [evidence, lows, bestClause] };
}

/** A headline and two or three sentences. Past three clauses, neighbours pair up from the end. */
export function writeReport({ forecasts, insights, yesterdayScore }: ReportFacts): ReportText {
  const { headline, clauses } = forecastWords(forecasts);
  const insight = insights.find(({ couldBeChance }) => !couldBeChance);
  const parts = [
    ...clauses,
    yesterdayScore === null ? undefined : `yesterday scored ${yesterdayScore}`,
    insight && decapitalise(insight.title),
  ].filter((part) => part !== undefined);
  if (parts.length < 2) parts.push('yesterday has too few readings for a score');
  for (let at = parts.length - 2; parts.length > MAX_SENTENCES; at -= 2)
    parts.splice(at, 2, `${parts[at]}; ${parts[at + 1]}`);
  return { headline, body: parts.map((part) => `${capitalise(part)}.`).join(' ') };
}

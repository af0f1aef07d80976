import type { DayNumber } from '@/lib/format/dates';
import { byFeed, type JudgedReading, type Verdict } from './choose';

export interface VerdictCount {
  utcDay: DayNumber;
  source: string;
  verdict: Verdict;
  readings: number;
}

/** How many of a source's readings count, and why the others do not. */
export interface SourceSummary {
  id: string;
  name: string;
  stored: number;
  counts: Partial<Record<Verdict | 'notDue', number>>;
}

export function countVerdicts(judged: readonly JudgedReading[]): VerdictCount[] {
  const counts = new Map<string, VerdictCount>();
  for (const feed of byFeed(judged)) {
    let count: VerdictCount | undefined;
    for (let i = 0; i < feed.length; i++) {
      const { utcDay, source, verdict } = feed[i];
      if (count?.utcDay !== utcDay || count.verdict !== verdict) {
        const key = `${utcDay} ${verdict} ${source}`;
        counts.set(key, (count = counts.get(key) ?? { utcDay, source, verdict, readings: 0 }));
      }
      count.readings++;
    }
  }
  return [...counts.values()];
}

import { listOf } from '@/lib/format/words';
import { STUCK_HOURS } from '@/lib/glucose/readings/choose';
import { NOTICE_HOURS, type FeedNotice } from '@/lib/glucose/readings/notices';
import type { SourceSummary } from '@/lib/glucose/readings/verdicts';

export const LEFT_OUT_REASONS: Record<Exclude<keyof SourceSummary['counts'], 'used'>, string> = {
  outranked: 'at times that other readings cover',
  occasional: 'typed in, from a meter or too far apart',
  stuck: `stuck on one value for ${STUCK_HOURS} hours or more`,
  wrongUnit: 'in the wrong unit, or error codes',
  errorCode: 'lower than a sensor can measure',
  notDue: 'dated in the future',
};

/** The cause, the source and the next step. */
export function noticeText(kind: FeedNotice['kind'], names: string[]): { title: string; text: string } {
  const sources = listOf(names);
  return {
    disagree: {
      title: 'Your sources disagree',
      text: `${sources} gave very different values for the same times in the last ${NOTICE_HOURS} hours, so a low may be missing from your figures. Choose the source you trust.`,
    },
    stuck: {
      title: 'A sensor seems to have been stuck',
      text: `${sources} gave one value for ${STUCK_HOURS} hours or more, so those readings are left out. Check the sensor in your CGM’s app.`,
    },
    wrongUnit: {
      title: 'Some readings seem to be in the wrong unit',
      text: `${sources} gave values that look like mmol/L saved as mg/dL, so they are left out. Check the unit there, and your CGM’s app for your real level.`,
    },
  }[kind];
}

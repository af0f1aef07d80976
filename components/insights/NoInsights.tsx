import type { ReactElement } from 'react';
import { Message } from '@/components/common/Message';
import { MIN_EFFECT_POINTS } from '@/lib/glucose/insights/compare';
import { MIN_EVENT_DAYS, MIN_GROUP_DAYS } from '@/lib/glucose/insights/find';
import { MIN_USABLE_DAYS } from '@/lib/glucose/readings/history';

export function NoInsights({ usableDays }: { usableDays: number }): ReactElement {
  if (usableDays < MIN_USABLE_DAYS) {
    const text = `Patterns need at least ${MIN_USABLE_DAYS} usable days of readings, and you have ${usableDays} so far.`;
    return <Message icon="hourglass-outline" title="No insights yet" text={text} />;
  }
  return (
    <Message
      icon="bulb-outline"
      title="No clear patterns right now"
      text={`A pattern shows when time in range differs by ${MIN_EFFECT_POINTS} points or more between two groups of at least ${MIN_GROUP_DAYS} days. For the daily questions, it takes ${MIN_EVENT_DAYS} days each of yes and no.`}
    />
  );
}

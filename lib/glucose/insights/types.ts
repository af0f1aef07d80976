import type { DayNumber } from '@/lib/format/dates';
import type { WindowName } from '@/lib/glucose/windows';

export const INSIGHT_TYPES = ['weekpart', 'similarDay', 'newShift', 'longTrend', 'event'] as const;
export type InsightType = (typeof INSIGHT_TYPES)[number];

export const INSIGHT_STATES = ['active', 'pinned', 'dismissed', 'expired'] as const;

export interface EvidenceGroup {
  label: string;
  days: DayNumber[];
  /** The mean of the days' time in range, 0 to 1. */
  tir: number;
}

/** A pattern that holds today. */
export interface Finding {
  type: InsightType;
  window: WindowName;
  /** Tells apart findings of one type and window: the question, or the days of the week. */
  subject: string;
  title: string;
  detail: string;
  /** The difference in time in range, in points. */
  effectSize: number;
  priority: number;
  couldBeChance: boolean;
  evidence: [EvidenceGroup, EvidenceGroup];
}

export interface Insight extends Finding {
  id: string;
  state: (typeof INSIGHT_STATES)[number];
  firstSeen: DayNumber;
  lastSeen: DayNumber;
  createdAt: string;
  /** Outlives `state`, so that a pattern that lapses for a few days comes back pinned. */
  pinned: boolean;
  dismissedOn: DayNumber | null;
}

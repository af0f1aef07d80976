import type { DayNumber } from '@/lib/format/dates';
import { phoneDateAt } from '@/lib/glucose/calendar';
import { directionOf } from './compare';
import type { Finding, Insight } from './types';

export const DISMISSAL_DAYS = 14;

/** A pattern that returns within this many days is the same insight. */
const MEMORY_DAYS = 14;

export type InsightAction = 'pin' | 'unpin' | 'dismiss' | 'restore';

function isSameKind(a: Finding, b: Finding): boolean {
  return a.type === b.type && a.window === b.window;
}

function isSamePattern(a: Finding, b: Finding): boolean {
  return isSameKind(a, b) && a.subject === b.subject && directionOf(a) !== -directionOf(b);
}

function isDismissed({ dismissedOn }: Pick<Insight, 'dismissedOn'>, today: DayNumber): boolean {
  return dismissedOn !== null && today - dismissedOn < DISMISSAL_DAYS;
}

function holding(insight: Omit<Insight, 'state'>, today: DayNumber): Insight {
  if (isDismissed(insight, today)) return { ...insight, state: 'dismissed' };
  return { ...insight, state: insight.pinned ? 'pinned' : 'active' };
}

type Dates = Pick<Insight, 'firstSeen' | 'lastSeen' | 'dismissedOn'>;

/** An insight's dates on being found today. Any that a clock far ahead gave it are brought back. */
function datedBy(today: DayNumber, { firstSeen, lastSeen, dismissedOn, state }: Insight): Dates {
  const isAhead = dismissedOn !== null && dismissedOn - today > DISMISSAL_DAYS;
  const wasLongGone = state === 'expired' && today - lastSeen > MEMORY_DAYS;
  return {
    firstSeen: wasLongGone ? today : Math.min(firstSeen, today),
    lastSeen: today,
    dismissedOn: isAhead ? today : dismissedOn,
  };
}

/** The insights to store, given those stored and the patterns that hold now. */
export function reconcile(
  stored: readonly Insight[],
  findings: readonly Finding[],
  now: number,
  newId: () => string,
): Insight[] {
  const today = phoneDateAt(now);
  const current = findings.map((finding) => {
    const known = stored.find((insight) => isSamePattern(insight, finding));
    if (known) return holding({ ...known, ...finding, ...datedBy(today, known) }, today);
    const dates = {
      firstSeen: today,
      lastSeen: today,
      dismissedOn: null,
      createdAt: new Date(now).toISOString(),
    };
    return holding({ id: newId(), pinned: false, ...finding, ...dates }, today);
  });
  const lapsed = stored
    .filter((insight) => !findings.some((finding) => isSamePattern(insight, finding)))
    // What the user did is never forgotten by the date alone, since the clock may be wrong.
    .filter(
      ({ lastSeen, pinned, dismissedOn }) =>
        today - lastSeen <= MEMORY_DAYS || pinned || dismissedOn !== null,
    )
    .map((insight): Insight => ({ ...insight, state: 'expired' }));
  return [...current, ...lapsed];
}

export function actOn(insight: Insight, action: InsightAction, today: DayNumber): Insight {
  const changes: Record<InsightAction, Partial<Insight>> = {
    pin: { pinned: true },
    unpin: { pinned: false },
    dismiss: { dismissedOn: today },
    restore: { dismissedOn: null },
  };
  const changed = { ...insight, ...changes[action] };
  return insight.state === 'expired' ? changed : holding(changed, today);
}

/** How many patterns that hold are hidden, and the dismissals that hide them. */
export function hiddenInsights(
  all: readonly Insight[],
  today: DayNumber,
): { count: number; dismissedIds: string[] } {
  return {
    count: all.filter(({ state }) => state !== 'expired').length - visibleInsights(all, today).length,
    dismissedIds: all.filter(({ dismissedOn }) => dismissedOn !== null).map(({ id }) => id),
  };
}

/** What the user sees, in order. A dismissal also hides unpinned insights of its type and window. */
export function visibleInsights(all: readonly Insight[], today: DayNumber): Insight[] {
  const dismissed = all.filter((insight) => isDismissed(insight, today));
  return all
    .filter(
      (insight) =>
        insight.state === 'pinned' ||
        (insight.state === 'active' && !dismissed.some((other) => isSameKind(other, insight))),
    )
    .sort(
      (a, b) =>
        Number(b.pinned) - Number(a.pinned) ||
        Number(a.couldBeChance) - Number(b.couldBeChance) ||
        b.priority - a.priority ||
        Date.parse(b.createdAt) - Date.parse(a.createdAt),
    );
}

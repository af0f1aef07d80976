import { DAY_MS, type DayNumber } from '@/lib/format/dates';
import { phoneDateAt } from '@/lib/glucose/calendar';
import type { Rules } from '@/lib/glucose/readings/history';
import { rulesKey } from '@/lib/glucose/settings';
import {
  buildSlots,
  MAX_CARRIED_SLOTS,
  SLOT_MS,
  slotIndexAt,
  spliceSlots,
} from '@/lib/glucose/readings/slots';
import type { TimeSpan } from '@/lib/storage/readings';
import type { Records } from '@/lib/storage/records';

/** Works the slots around these readings out again, and returns the dates that changed. */
async function rebuildSpan(records: Records, { fromMs, toMs }: TimeSpan, now: number): Promise<DayNumber[]> {
  // A reading can close a gap on either side, and each slot of that gap depends on both its ends.
  const first = slotIndexAt(fromMs) - MAX_CARRIED_SLOTS;
  const last = slotIndexAt(toMs) + MAX_CARRIED_SLOTS;
  const around = {
    fromMs: (first - MAX_CARRIED_SLOTS) * SLOT_MS,
    toMs: (last + MAX_CARRIED_SLOTS + 1) * SLOT_MS - 1,
  };
  const points = await records.readings.pointsIn({ ...around, toMs: Math.min(now, around.toMs) });
  // A local date is at most one day off the date in UTC.
  const stored = await records.days.between(
    Math.floor(around.fromMs / DAY_MS) - 1,
    Math.floor(around.toMs / DAY_MS) + 1,
  );
  const changed = spliceSlots(stored, buildSlots(points), first, last);
  await records.days.save(changed);
  return [...changed.keys()];
}

/** Brings the stored slots up to date, and marks the dates whose figures have gone stale. */
export async function rebuildDays(records: Records, rules: Rules, now: number): Promise<void> {
  const progress = await records.progress.get();
  const today = phoneDateAt(now);
  const asOf = progress.asOf ?? now;
  // Readings that have come due since, or are due no longer because the clock was set back.
  const crossed = { fromMs: Math.min(asOf, now) + 1, toMs: Math.max(asOf, now) };
  const stale = [today, phoneDateAt(asOf)];
  for (const span of await records.readings.changedSpans(progress.seq, crossed)) {
    stale.push(...(await rebuildSpan(records, span, now)));
  }
  const newRules = progress.rules !== rulesKey(rules);
  if (newRules) {
    stale.push((await records.days.firstDate()) ?? today);
    const reports = await records.reports.between(today, today);
    await records.reports.save(reports.map((report) => ({ ...report, settled: false })));
  }
  if (phoneDateAt(asOf) > today) {
    await records.scores.removeAfter(today);
    await records.forecasts.removeAfter(today);
  }
  await records.progress.change({
    seq: await records.readings.lastSeq(),
    asOf: now,
    rules: rulesKey(rules),
    // A date's early hours end the night of the date before.
    staleFrom: Math.min(Math.min(...stale) - 1, progress.staleFrom ?? today),
    staleTo: today,
    insightsAt: newRules ? null : progress.insightsAt,
  });
}

import type { NotificationScheduler, NotificationText } from '@/lib/device/types';
import { toMinutes } from '@/lib/format/times';
import { instantOf, wallTimeAt } from '@/lib/glucose/calendar';
import { wakeTimeOn, windowAt } from '@/lib/glucose/windows';
import type { Settings } from '@/lib/storage/settings';

const REPORT: NotificationText = {
  topic: 'report',
  title: 'Your morning report',
  body: 'Open the app to see how today looks.',
};

const INSIGHT: NotificationText = {
  topic: 'insight',
  title: 'A new insight',
  body: 'A new pattern has shown up in your days.',
};

/** Schedules the report afresh, since its time or the zone may have changed. A waiting insight is left alone. */
export async function planNotifications(scheduler: NotificationScheduler, settings: Settings): Promise<void> {
  if (!settings.notifyInsights) await scheduler.cancel('insight');
  if (settings.setupStage === 'done' && settings.notifyReport && (await scheduler.permission())) {
    await scheduler.schedule({ dailyAt: toMinutes(settings.reportTime) }, REPORT);
  } else await scheduler.cancel('report');
}

/** Insights mostly change at midnight, so one found overnight waits for wake time. */
export async function announceInsight(
  scheduler: NotificationScheduler,
  settings: Settings,
  now: number,
): Promise<void> {
  if (!settings.notifyInsights || !(await scheduler.permission())) return;
  const { date, window } = windowAt(wallTimeAt(now), settings);
  const onceAt = window === 'overnight' ? instantOf(wakeTimeOn(date + 1, settings)) : now;
  await scheduler.schedule({ onceAt }, INSIGHT);
}

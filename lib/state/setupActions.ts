import { phoneClock } from '@/lib/device/clock';
import { toDateKey } from '@/lib/format/dates';
import { dateOf, wallTimeAt } from '@/lib/glucose/calendar';
import { areQuestionsDue } from '@/lib/glucose/insights/questions';
import type { HealthFailure } from '@/lib/health/types';
import type { Settings } from '@/lib/storage/settings';
import { startBackgroundRefresh } from './backgroundTask';
import { changeSettings, planNotifications } from './settingsActions';
import { getState } from './store';
import { refresh, tellOutcome, withAccessRequest } from './syncActions';
import { currentSettings } from './useSettings';

const NEEDS_ACCESS: readonly unknown[] = ['denied', 'missing', 'outdated'] satisfies HealthFailure[];

export function acceptNotice(): Promise<boolean> {
  return changeSettings({
    disclaimerAcceptedAt: new Date(phoneClock.now()).toISOString(),
    setupStage: 'preferences',
  });
}

/** Someone who sets up in the evening sees their first Today without the questions over it. */
function sparedQuestions(): Partial<Settings> {
  const time = wallTimeAt(phoneClock.now());
  return areQuestionsDue(time, null, []) ? { questionsShownOn: toDateKey(dateOf(time)) } : {};
}

/** A failed import that stored readings opens the app on them, and later syncs bring the rest. */
export async function runFirstImport({ asked = false } = {}): Promise<void> {
  const result = await refresh();
  if (!isImporting()) return;
  if (result?.failure !== null && !getState().snapshot?.lately.newest) {
    if (NEEDS_ACCESS.includes(result?.failure)) await changeSettings({ setupStage: 'access' });
    if (asked) tellOutcome(result);
  } else if (await changeSettings({ setupStage: 'done', ...sparedQuestions() })) {
    await startBackgroundRefresh();
    await planNotifications({ ask: true });
  }
}

export function isImporting(): boolean {
  const { setupStage } = currentSettings();
  return setupStage === 'import' || setupStage === 'access';
}

/** From Setup, and from Try again on the screens that follow it. */
export function connectHealthStore(): Promise<void> {
  const asked = isImporting();
  return withAccessRequest(async () => {
    if (currentSettings().setupStage === 'preferences')
      await changeSettings({ setupStage: 'import', askingAgain: false });
    await runFirstImport({ asked });
  });
}

import { phoneClock } from '@/lib/device/clock';
import { healthStore } from '@/lib/health/store';
import type { HealthFailure } from '@/lib/health/types';
import { startBackgroundRefresh } from './backgroundTask';
import { changeSettings, planNotifications } from './settingsActions';
import { getState, setState } from './store';
import { refresh } from './syncActions';
import { currentSettings } from './useSettings';

const NEEDS_ACCESS: readonly unknown[] = ['denied', 'missing', 'outdated'] satisfies HealthFailure[];

export function acceptNotice(): Promise<boolean> {
  return changeSettings({
    disclaimerAcceptedAt: new Date(phoneClock.now()).toISOString(),
    setupStage: 'preferences',
  });
}

/** A failed import that stored readings opens the app on them, and later syncs bring the rest. */
export async function runFirstImport(): Promise<void> {
  const result = await refresh();
  const canOpen = result?.failure === null || Boolean(getState().snapshot?.lately.newest);
  // All data was deleted meanwhile.
  if (currentSettings().setupStage === 'welcome') return;
  if (!canOpen && NEEDS_ACCESS.includes(result?.failure)) await changeSettings({ setupStage: 'access' });
  if (canOpen && (await changeSettings({ setupStage: 'done' }))) {
    await startBackgroundRefresh();
    await planNotifications({ ask: true });
  }
}

export async function connectHealthStore(): Promise<void> {
  // Whatever stops the request stops the import too, which reports it.
  await healthStore.source.requestPermission().catch(() => {});
  setState({ healthFailure: null });
  if (await changeSettings({ setupStage: 'import', askingAgain: false })) await runFirstImport();
}

import { phoneClock } from '@/lib/device/clock';
import { healthStore } from '@/lib/health/store';
import { failureOf, type HealthFailure } from '@/lib/health/types';
import { startBackgroundRefresh } from './backgroundTask';
import { changeSettings, planNotifications } from './settingsActions';
import { setState } from './store';
import { refresh } from './syncActions';

const NEEDS_ACCESS: readonly unknown[] = ['denied', 'missing', 'outdated'] satisfies HealthFailure[];

export function acceptNotice(): Promise<boolean> {
  return changeSettings({
    disclaimerAcceptedAt: new Date(phoneClock.now()).toISOString(),
    setupStage: 'preferences',
  });
}

/** Any other failure leaves the stage as it is, for another try. */
export async function runFirstImport(): Promise<void> {
  const failure = await refresh();
  if (NEEDS_ACCESS.includes(failure)) await changeSettings({ setupStage: 'access' });
  else if ((!failure || failure === 'tooLarge') && (await changeSettings({ setupStage: 'done' }))) {
    await startBackgroundRefresh();
    await planNotifications({ ask: true });
  }
}

export async function connectHealthStore(): Promise<void> {
  const answer = await healthStore.source.requestPermission().catch(failureOf);
  if (answer !== 'granted' && answer !== 'unknown') {
    setState({ healthFailure: answer });
    await changeSettings({ setupStage: 'access' });
    return;
  }
  setState({ healthFailure: null });
  if (await changeSettings({ setupStage: 'import' })) await runFirstImport();
}

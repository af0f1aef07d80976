import { scheduler } from '@/lib/device/notifications';
import { applySettings, rulesKey, type Settings } from '@/lib/glucose/settings';
import { appStorage } from '@/lib/storage/appStorage';
import { stopBackgroundRefresh } from './backgroundTask';
import { attempt, attemptSave, sync } from './services';
import { getState, initialState, setState, showToast } from './store';

export async function planNotifications({ ask }: { ask: boolean }): Promise<void> {
  setState({ notificationsAllowed: await scheduler.permission({ ask }).catch(() => false) });
  await attempt(sync.planNotifications);
}

/** Shows the change at once, and takes it back if it cannot be saved. */
export async function changeSettings(change: Partial<Settings>): Promise<boolean> {
  const before = getState().settings;
  const after = applySettings(before, change);
  setState({ settings: after });
  if (!(await attemptSave(() => appStorage.changeSettings(change)))) {
    setState({ settings: before });
    return false;
  }
  if (before.setupStage !== 'done') return true;
  if (rulesKey(before) !== rulesKey(after)) void attempt(sync.recompute);
  const planned = ['reportTime', 'notifyReport', 'notifyInsights'] as const;
  if (planned.some((field) => before[field] !== after[field])) {
    void planNotifications({ ask: Boolean(change.notifyReport || change.notifyInsights) });
  }
  return true;
}

export async function deleteAllData(): Promise<void> {
  if (!(await attempt(sync.eraseAll))) {
    return showToast({ text: 'Not everything could be deleted. Please try again.' });
  }
  setState({ ...initialState(), loaded: true });
  await stopBackgroundRefresh();
}

import { scheduler } from '@/lib/device/notifications';
import { appStorage } from '@/lib/storage/appStorage';
import type { Settings } from '@/lib/storage/settings';
import { stopBackgroundRefresh } from './backgroundTask';
import { attempt, attemptSave, explainFailure, noteNotificationFailure } from './faults';
import { sync } from './services';
import { initialState, setState, showFlash } from './store';
import { recompute } from './syncActions';
import { currentSettings } from './useSettings';

type ViewSettings = Pick<Settings, 'unit' | 'largerText' | 'heatmapDays' | 'questionsShownOn'>;

export async function planNotifications({ ask }: { ask: boolean }): Promise<void> {
  try {
    const allowed = await scheduler.permission({ ask });
    await sync.planNotifications();
    setState({ notifications: allowed ? 'working' : 'refused' });
  } catch {
    noteNotificationFailure();
  }
}

/** For settings on which nothing stored or scheduled depends. */
export function changeView(change: Partial<ViewSettings>): Promise<boolean> {
  return attemptSave(() => appStorage.settings.change(change));
}

/** Resolves to whether the change was saved. `confirmation` shows only once the figures follow it. */
export async function changeSettings(change: Partial<Settings>, confirmation?: string): Promise<boolean> {
  const wasSetUp = currentSettings().setupStage === 'done';
  const saved = await attemptSave(() => appStorage.settings.change(change));
  if (!saved || !wasSetUp) return saved;
  void planNotifications({ ask: Boolean(change.notifyReport || change.notifyInsights) });
  void recompute().then((applied) => {
    if (!applied) explainFailure('Saved, but your figures may not follow it yet');
    else if (confirmation) showFlash({ text: confirmation });
  });
  return true;
}

export function preferSource(source: { id: string; name: string } | null): void {
  const confirmation = source ? `Your figures now use ${source.name} first.` : 'No source is preferred now.';
  void changeSettings({ preferredSource: source?.id ?? null }, confirmation);
}

export async function deleteAllData(): Promise<void> {
  if (!(await attempt(sync.eraseAll))) return explainFailure('Not everything could be deleted');
  setState({ ...initialState(), loaded: true });
  await Promise.all([stopBackgroundRefresh(), planNotifications({ ask: false })]);
}

import { AppState } from 'react-native';
import { phoneClock, uses24HourClock } from '@/lib/device/clock';
import { MINUTE_MS, phoneDateAt, wallTimeAt } from '@/lib/glucose/calendar';
import { healthStore } from '@/lib/health/store';
import { appStorage } from '@/lib/storage/appStorage';
import { startBackgroundRefresh } from './backgroundTask';
import { attempt } from './faults';
import { showStored, sync } from './services';
import { planNotifications } from './settingsActions';
import { runFirstImport } from './setupActions';
import { getState, initialState, setState } from './store';
import { recompute, refresh } from './syncActions';
import { currentSettings } from './useSettings';

const TICK_MS = 5000;
const SYNC_EVERY_MS = 5 * MINUTE_MS;

let lastRefreshAt = 0;

function refreshNow(): Promise<unknown> {
  lastRefreshAt = phoneClock.now();
  return refresh();
}

/** On opening the app, and on coming back to it. */
async function resume(): Promise<void> {
  const { setupStage } = currentSettings();
  if (setupStage === 'import' || setupStage === 'access') await runFirstImport();
  if (setupStage !== 'done') return;
  await Promise.all([refreshNow(), planNotifications({ ask: false }), startBackgroundRefresh()]);
}

/** Keeps ages ticking, and turns the date without waiting for the health store. */
function keepTime(): void {
  const now = phoneClock.now();
  const { snapshot, now: shown } = getState();
  if (wallTimeAt(now) === wallTimeAt(shown)) return;
  setState({ now, hour24: uses24HourClock() });
  if (snapshot && snapshot.today !== phoneDateAt(now)) void recompute();
}

export async function launch(): Promise<void> {
  setState(initialState());
  lastRefreshAt = phoneClock.now();
  await attempt(async () => {
    if (healthStore.replacesStoredData) await sync.eraseAll();
    if ((await appStorage.settings.load()).setupStage !== 'done') return setState({ loaded: true });
    const now = phoneClock.now();
    const { analysedAt, analysedOn } = await sync.read(({ progress }) => progress.get());
    const isCurrent = analysedAt !== null && analysedAt <= now && analysedOn === phoneDateAt(now);
    await (isCurrent ? sync.read((records) => showStored(records, now)) : recompute());
  });
  if (getState().loaded) await resume();
}

/** Starts the app, and returns the way to stop it. */
export function runApp(): () => void {
  void launch();
  const timer = setInterval(() => {
    if (AppState.currentState === 'background') return;
    keepTime();
    const isDue = Math.abs(phoneClock.now() - lastRefreshAt) >= SYNC_EVERY_MS;
    if (isDue && currentSettings().setupStage === 'done') void refreshNow();
  }, TICK_MS);
  const subscription = AppState.addEventListener('change', (status) => {
    if (status !== 'active' || !getState().loaded) return;
    keepTime();
    void resume();
  });
  return () => {
    clearInterval(timer);
    subscription.remove();
  };
}

import { AppState } from 'react-native';
import { phoneClock, restartRuntime, uses24HourClock } from '@/lib/device/clock';
import { MINUTE_MS, phoneDateAt, wallTimeAt } from '@/lib/glucose/calendar';
import { isReportDue } from '@/lib/glucose/forecast/report';
import { healthStore } from '@/lib/health/store';
import { appStorage } from '@/lib/storage/appStorage';
import { startBackgroundRefresh } from './backgroundTask';
import { attempt } from './faults';
import { showStored, sync } from './services';
import { planNotifications } from './settingsActions';
import { isImporting, runFirstImport } from './setupActions';
import { getState, initialState, setState } from './store';
import { recompute, refresh } from './syncActions';
import { currentSettings } from './useSettings';

const TICK_MS = 5000;
const SYNC_EVERY_MS = 5 * MINUTE_MS;

let lastSyncAskedAt = 0;

async function syncNow(): Promise<void> {
  lastSyncAskedAt = phoneClock.now();
  if (isImporting()) await runFirstImport();
  else if (currentSettings().setupStage === 'done') await refresh();
}

/** On opening the app, and on coming back to it. */
async function resume(): Promise<void> {
  keepTime();
  const isSetUp = currentSettings().setupStage === 'done';
  await Promise.all([
    syncNow(),
    isSetUp && planNotifications({ ask: false }),
    isSetUp && startBackgroundRefresh(),
  ]);
}

/** Keeps ages ticking, and turns the date or writes the report without waiting for the health store. */
function keepTime(): void {
  if (phoneClock.isInOldZone()) return void attempt(() => restartRuntime('The time zone changed'));
  const now = phoneClock.now();
  const { snapshot, now: shown } = getState();
  if (wallTimeAt(now) === wallTimeAt(shown)) return;
  // On another date, or with the clock set back, the time moves only with the snapshot made for it.
  if (snapshot && (snapshot.today !== phoneDateAt(now) || now < snapshot.takenAt)) return void recompute();
  setState({ now, hour24: uses24HourClock() });
  const [wasDue, isDue] = [shown, now].map((at) => isReportDue(wallTimeAt(at), currentSettings().reportTime));
  if (isDue && !wasDue) void recompute();
}

export async function launch(): Promise<void> {
  setState(initialState());
  lastSyncAskedAt = phoneClock.now();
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
  // A background task may have started this runtime long ago.
  if (phoneClock.isInOldZone()) keepTime();
  else void launch();
  const timer = setInterval(() => {
    if (AppState.currentState === 'background') return;
    keepTime();
    if (Math.abs(phoneClock.now() - lastSyncAskedAt) >= SYNC_EVERY_MS) void syncNow();
  }, TICK_MS);
  const subscription = AppState.addEventListener('change', (status) => {
    if (status === 'active' && getState().loaded) void resume();
  });
  return () => {
    clearInterval(timer);
    subscription.remove();
  };
}

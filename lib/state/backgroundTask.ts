import * as BackgroundTask from 'expo-background-task';
import * as TaskManager from 'expo-task-manager';
import { attempt } from './faults';
import { sync } from './services';

const TASK = 'sync-glucose';

TaskManager.defineTask(TASK, async () => {
  const { Success, Failed } = BackgroundTask.BackgroundTaskResult;
  return (await attempt(sync.refresh)) ? Success : Failed;
});

/** The system may refuse, and opening the app does all that the task does, so a refusal is let pass. */
export async function startBackgroundRefresh(): Promise<void> {
  await BackgroundTask.registerTaskAsync(TASK, { minimumInterval: 15 }).catch(() => {});
}

/** Should this fail, the task still finds the notice unaccepted and does nothing. */
export async function stopBackgroundRefresh(): Promise<void> {
  await BackgroundTask.unregisterTaskAsync(TASK).catch(() => {});
}

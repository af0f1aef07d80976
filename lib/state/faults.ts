import { StorageError } from '@/lib/storage/errors';
import { getState, setState, showFlash, type Fault } from './store';

function faultOf(error: unknown): Fault {
  let root = error;
  while (root instanceof Error && root.cause) root = root.cause;
  return { kind: error instanceof StorageError ? error.failure : 'program', cause: String(root) };
}

/** Runs work that touches storage, and puts a failure on screen. False if it failed, or itself said false. */
export async function attempt(work: () => Promise<unknown>): Promise<boolean> {
  try {
    return (await work()) !== false;
  } catch (error) {
    setState({ fault: faultOf(error) });
    return false;
  }
}

const CAUSES: Record<Fault['kind'], string> = {
  full: 'the phone’s storage is full',
  unreadable: 'the app’s storage failed',
  newer: 'your data is from a newer version of the app',
  program: 'the app ran into an error',
};

/** Says what did not happen, and why, after an attempt has failed. */
export function explainFailure(what: string): void {
  showFlash({ text: `${what}: ${CAUSES[getState().fault?.kind ?? 'program']}.` });
}

/** As `attempt`, for something the user has just done. */
export async function attemptSave(work: () => Promise<unknown>): Promise<boolean> {
  const saved = await attempt(work);
  if (!saved && getState().fault) explainFailure('That was not saved');
  return saved;
}

export function noteNotificationFailure(): void {
  if (getState().notifications !== 'failed') showFlash({ text: 'Notifications could not be updated.' });
  setState({ notifications: 'failed' });
}

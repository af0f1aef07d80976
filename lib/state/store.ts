import { useSyncExternalStore } from 'react';
import { phoneClock, uses24HourClock } from '@/lib/device/clock';
import type { HealthFailure } from '@/lib/health/types';
import type { StorageFailure } from '@/lib/storage/errors';
import type { Snapshot } from '@/lib/storage/snapshot';
import type { ImportProgress } from '@/lib/sync/types';

export interface FlashMessage {
  text: string;
  undo?(): void;
  offersHelp?: boolean;
}

/** A failure of storage, or an error in the app's own code. */
export interface Fault {
  kind: StorageFailure | 'program';
  cause: string;
}

export interface AppState {
  /** False until the settings and, after setup, the snapshot have been read. */
  loaded: boolean;
  snapshot: Snapshot | null;
  /** Moves on with each minute, but leaves the snapshot's date only together with the snapshot. */
  now: number;
  hour24: boolean;
  syncing: boolean;
  progress: ImportProgress | null;
  healthFailure: HealthFailure | null;
  fault: Fault | null;
  notifications: 'working' | 'refused' | 'failed';
  flash: FlashMessage | null;
}

export function initialState(): AppState {
  return {
    loaded: false,
    snapshot: null,
    now: phoneClock.now(),
    hour24: uses24HourClock(),
    syncing: false,
    progress: null,
    healthFailure: null,
    fault: null,
    notifications: 'working',
    flash: null,
  };
}

let state = initialState();
const listeners = new Set<() => void>();

export function getState(): AppState {
  return state;
}

export function setState(change: Partial<AppState>): void {
  state = { ...state, ...change };
  listeners.forEach((listener) => listener());
}

function subscribe(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/** `select` must return a part of the state as it is, or a primitive. */
export function useAppState<T>(select: (state: AppState) => T): T {
  return useSyncExternalStore(subscribe, () => select(state));
}

export function showFlash(flash: FlashMessage): void {
  setState({ flash });
}

export function hideFlash(): void {
  setState({ flash: null });
}

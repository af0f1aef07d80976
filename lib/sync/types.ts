import type { Clock, NotificationScheduler } from '@/lib/device/types';
import type { HealthFailure, HealthSource } from '@/lib/health/types';
import type { Storage } from '@/lib/storage/createStorage';

/** Covers a first import, and all that the tabs show, in one go. */
export const DAYS_PER_BATCH = 35;

export interface SyncParts {
  health: HealthSource;
  storage: Storage;
  scheduler: NotificationScheduler;
  clock: Clock;
  newId(): string;
}

export interface ImportProgress {
  /** From 0 to 1. */
  share: number;
  samples: number;
}

export interface ImportResult {
  /** What went wrong with the health store. Some pieces may have been read all the same. */
  failure: HealthFailure | null;
  added: number;
  /** Stored readings that the health store has since changed or deleted. */
  corrected: number;
}

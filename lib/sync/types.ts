import type { Clock, NotificationScheduler } from '@/lib/device/types';
import type { HealthSource } from '@/lib/health/types';
import type { Storage } from '@/lib/storage/types';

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

import type { GlucoseSample } from '@/lib/glucose/readings/samples';

/** `unknown` is iOS, which never says whether reading is allowed: a refused read just comes back empty. */
export type Permission = 'granted' | 'denied' | 'unknown';

export type HealthFailure =
  | 'denied'
  /** The phone has no health store, or one too old to use. */
  | 'missing'
  | 'outdated'
  /** iOS seals its store while the phone is locked. */
  | 'locked'
  /** Android refuses reads while the app is not in front, unless it may read in the background. */
  | 'interrupted'
  | 'rateLimited'
  | 'tooLarge'
  | 'timedOut'
  | 'failed';

export class HealthError extends Error {
  constructor(
    readonly failure: HealthFailure,
    options?: ErrorOptions,
  ) {
    super(`Health store: ${failure}`, options);
  }
}

export function failureOf(error: unknown): HealthFailure {
  return error instanceof HealthError ? error.failure : 'failed';
}

/** One read spans a week at most, in which ten apps writing every minute make 100,800 samples. */
export const MAX_SAMPLES_PER_READ = 250_000;

/** Read-only access to glucose. Calls reject with a HealthError. */
export interface HealthSource {
  requestPermission(): Promise<Permission>;
  hasPermission(): Promise<Permission>;
  /** Both ends are included. */
  readGlucose(from: Date, to: Date): Promise<GlucoseSample[]>;
}

export type HealthStoreKind = 'appleHealth' | 'healthConnect';

/** This platform's health store. */
export interface HealthStore {
  kind: HealthStoreKind;
  source: HealthSource;
  /** Only in the preview, when it was opened on another person's readings than last time. */
  replacesStoredData?: boolean;
  /** Opens the place where access is given, or where the store is installed. */
  openSettings(): Promise<void>;
}

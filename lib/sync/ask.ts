import { failureOf, type HealthFailure } from '@/lib/health/types';

export const READ_TIMEOUT_MS = 30_000;

export type Answer<T> = { value: T; failure?: never } | { value?: never; failure: HealthFailure };

/** Waits for the health store, but neither for ever nor past an abort. */
export function ask<T>(call: () => Promise<T>, signal: AbortSignal): Promise<Answer<T>> {
  return new Promise((resolve) => {
    const finish = (answer: Answer<T>): void => {
      clearTimeout(timer);
      signal.removeEventListener('abort', giveUp);
      resolve(answer);
    };
    const giveUp = (): void => finish({ failure: 'timedOut' });
    const timer = setTimeout(giveUp, READ_TIMEOUT_MS);
    if (signal.aborted) return giveUp();
    signal.addEventListener('abort', giveUp);
    call().then(
      (value) => finish({ value }),
      (error: unknown) => finish({ failure: failureOf(error) }),
    );
  });
}

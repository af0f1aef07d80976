import { getEventListeners } from 'node:events';
import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { HealthError } from '@/lib/health/types';
import { ask } from './ask';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

it.each([
  [{ value: 7 }, () => Promise.resolve(7)],
  [{ failure: 'locked' }, () => Promise.reject(new HealthError('locked'))],
])('answers %o, and leaves no timer or listener behind', async (answer, call) => {
  const { signal } = new AbortController();
  expect(await ask(call, signal)).toEqual(answer);
  expect([vi.getTimerCount(), getEventListeners(signal, 'abort')]).toEqual([0, []]);
});

it('does not call the health store once aborted', async () => {
  const call = vi.fn(async () => 7);
  expect(await ask(call, AbortSignal.abort())).toEqual({ failure: 'timedOut' });
  expect(call).not.toHaveBeenCalled();
});

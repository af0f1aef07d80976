import { useMemo, useState } from 'react';
import { wallTimeAt, type WallTime } from '@/lib/glucose/calendar';
import { momentAt, type Moment } from '@/lib/glucose/readings/latest';
import type { Snapshot } from '@/lib/storage/snapshot';
import { useAppState } from './store';

/** For the screens behind setup. One that is sliding away after "Delete all data" keeps its last snapshot. */
export function useSnapshot(): Snapshot {
  const snapshot = useAppState((state) => state.snapshot);
  const [last, setLast] = useState(snapshot);
  if (snapshot && snapshot !== last) setLast(snapshot);
  return (snapshot ?? last)!;
}

export function useWallTime(): WallTime {
  return useAppState((state) => wallTimeAt(state.now));
}

export function useMoment(): Moment {
  const { newest } = useSnapshot().lately;
  const now = useAppState((state) => state.now);
  const { time, awaitedAfter } = momentAt(now, newest);
  return useMemo(() => ({ time, awaitedAfter }), [time, awaitedAfter]);
}

/** The time of the newest reading, which today's score runs to. */
export function useNewestTime(): WallTime | null {
  const { newest } = useSnapshot().lately;
  return newest && wallTimeAt(newest.epochMs, newest.offsetMinutes);
}

import { useState } from 'react';
import { wallTimeAt, type WallTime } from '@/lib/glucose/calendar';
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

/** The time of the newest reading, which today's score runs to. */
export function useNewestTime(): WallTime | null {
  const { newest } = useSnapshot().lately;
  return newest && wallTimeAt(newest.epochMs, newest.offsetMinutes);
}

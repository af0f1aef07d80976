import { HOUR_MS, MINUTE_MS } from '@/lib/glucose/calendar';
import { FAKE_MODES, type FakeMode, type FakeSample, type SamplesBetween } from './FakeHealthSource';
import { seededSamples } from './seededSamples';
import type { HealthStoreKind } from './types';

/** A recorded trace as the preview server hands it over. */
export interface PreviewTrace {
  name: string;
  samples: FakeSample[];
}

export interface PreviewFeed {
  mode: FakeMode;
  kind: HealthStoreKind;
  /** Made as they are read, so that the launch does not wait for them. */
  samples: SamplesBetween;
  /** Differs between feeds that must not share a database. */
  identity: string;
}

const DAY_MS = 24 * HOUR_MS;
const WEEK_MS = 7 * DAY_MS;

/** Keeps each reading's weekday and time of day, in the browser's zone, and ends no earlier than now. */
function movedUpToNow(trace: PreviewTrace, now: number): PreviewTrace {
  const wallMsOf = ({ timestamp, offsetMinutes = 0 }: FakeSample): number => {
    const time = new Date(timestamp);
    return +time + (offsetMinutes || -time.getTimezoneOffset()) * MINUTE_MS;
  };
  const last = trace.samples.reduce((latest, sample) => Math.max(latest, wallMsOf(sample)), -Infinity);
  const wallNow = now - new Date(now).getTimezoneOffset() * MINUTE_MS;
  const weeks = Math.max(0, Math.ceil((wallNow - last) / WEEK_MS));
  const samples = trace.samples.map((sample) => {
    const time = new Date(new Date(wallMsOf(sample) + weeks * WEEK_MS).toISOString().replace('Z', ''));
    const moved = (epochMs?: number): number | undefined =>
      epochMs && epochMs + +time - Date.parse(sample.timestamp);
    return {
      ...sample,
      timestamp: time.toISOString(),
      offsetMinutes: undefined,
      arrivesAt: moved(sample.arrivesAt),
      leavesAt: moved(sample.leavesAt),
    };
  });
  return { samples, name: `${trace.name}+${weeks}` };
}

/** How each `feed` choice changes a sample, given its age. */
const FEEDS: Record<string, (sample: FakeSample, ageMs: number) => FakeSample[]> = {
  dexcom: (sample) => [
    { ...sample, source: 'com.dexcom.g7', arrivesAt: Date.parse(sample.timestamp) + 3 * HOUR_MS },
  ],
  stopped: (sample, ageMs) => (ageMs >= 5 * HOUR_MS ? [sample] : []),
  two: (sample) => [
    sample,
    {
      ...sample,
      id: `second-${sample.id}`,
      source: 'tk.glucodata',
      valueMgdl: Math.max(40, sample.valueMgdl - 40),
    },
  ],
  faulty: (sample, ageMs) => [
    ageMs > 2 * HOUR_MS && ageMs < 7 * HOUR_MS ? { ...sample, valueMgdl: 110 } : sample,
    { ...sample, id: `mmol-${sample.id}`, source: 'com.example.bridge', valueMgdl: sample.valueMgdl / 18 },
  ],
};

/** The stand-in that the preview's address asks for. docs/development.md lists the choices. */
export function previewFeed(
  query: URLSearchParams,
  trace: PreviewTrace | undefined,
  now: number,
): PreviewFeed {
  const mode = FAKE_MODES.find((known) => known === query.get('store')) ?? 'granted';
  const days = Number(query.get('days') ?? 45);
  const feed = query.get('feed');
  const first = new Date(now).setHours(-24 * days, 0, 0, 0);
  const moved = trace && movedUpToNow(trace, now);
  const plain: SamplesBetween = (from, to) =>
    moved?.samples.filter(({ timestamp }) => Date.parse(timestamp) >= from && Date.parse(timestamp) <= to) ??
    seededSamples({ from, to });
  const samples: SamplesBetween = (from, to) =>
    plain(Math.max(first, from), to).flatMap(
      (sample) => FEEDS[feed ?? '']?.(sample, now - Date.parse(sample.timestamp)) ?? sample,
    );
  const onIphone = query.get('phone') === 'ios' || mode === 'silent' || mode === 'locked';
  return {
    mode,
    kind: onIphone ? 'appleHealth' : 'healthConnect',
    samples,
    identity: [moved?.name ?? 'seeded', days, feed, mode === 'empty'].join(' '),
  };
}

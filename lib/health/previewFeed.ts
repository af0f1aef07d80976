import { FAKE_MODES, type FakeMode, type FakeSample } from './FakeHealthSource';
import { seededSamples } from './seededSamples';
import type { HealthStoreKind } from './types';

/** A recorded trace as the preview server hands it over: each reading's wall clock as epoch ms, and its value. */
export interface PreviewTrace {
  name: string;
  rows: [wallMs: number, mgdl: number, source: string, lateByMs: number][];
}

export interface PreviewFeed {
  mode: FakeMode;
  kind: HealthStoreKind;
  samples: FakeSample[];
  /** Differs between feeds that must not share a database. */
  identity: string;
}

const HOUR_MS = 3_600_000;
const DAY_MS = 24 * HOUR_MS;
const WEEK_MS = 7 * DAY_MS;

/** Keeps each reading's weekday and time of day, in the browser's zone, and ends no earlier than now. */
function movedUpToNow({ name, rows }: PreviewTrace, now: number): Pick<PreviewFeed, 'samples' | 'identity'> {
  const last = rows.reduce((latest, [wallMs]) => Math.max(latest, wallMs), -Infinity);
  const wallNow = now - new Date(now).getTimezoneOffset() * 60_000;
  const weeks = Math.ceil((wallNow - last) / WEEK_MS);
  const samples = rows.map(([wallMs, valueMgdl, source, lateByMs], row) => {
    const time = new Date(new Date(wallMs + weeks * WEEK_MS).toISOString().replace('Z', ''));
    return {
      id: `row-${row}`,
      timestamp: time.toISOString(),
      valueMgdl,
      source,
      arrivesAt: +time + lateByMs,
    };
  });
  return { samples, identity: `${name}+${weeks}` };
}

/** The stand-in that the preview's address asks for. docs/development.md lists the choices. */
export function previewFeed(
  query: URLSearchParams,
  trace: PreviewTrace | undefined,
  now: number,
): PreviewFeed {
  const mode = FAKE_MODES.find((known) => known === query.get('store')) ?? 'granted';
  const days = Number(query.get('days') ?? 45);
  const feed = query.get('feed');
  const from = new Date(now).setHours(-24 * days, 0, 0, 0);
  const to = feed === 'stopped' ? now - 5 * HOUR_MS : now + 2 * DAY_MS;
  const base = trace
    ? movedUpToNow(trace, now)
    : { samples: seededSamples({ from, to }), identity: 'seeded' };
  const samples = base.samples
    .filter(({ timestamp }) => Date.parse(timestamp) >= from && Date.parse(timestamp) <= to)
    .map((sample) =>
      feed === 'dexcom'
        ? { ...sample, source: 'Sample Dexcom', arrivesAt: Date.parse(sample.timestamp) + 3 * HOUR_MS }
        : sample,
    );
  const onIphone = query.get('phone') === 'ios' || mode === 'silent' || mode === 'locked';
  return {
    mode,
    kind: onIphone ? 'appleHealth' : 'healthConnect',
    samples,
    identity: [base.identity, days, feed, mode === 'empty'].join(' '),
  };
}

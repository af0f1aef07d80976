import { describe, expect, it } from 'vitest';
import { HealthError } from '@/lib/health/types';
import { at, DAY, feed, HOUR, MINUTE, TODAY, weekendLunches } from '@/tests/support/fixtures';
import { importedAt, inspectableApp } from '@/tests/support/stored';

const NOW = at(TODAY, 12);

/** The reads from now on, by how many days back they start. `fails(daysBack)` picks those that fail. */
function readsOf(app, fails = () => false) {
  const reads = [];
  app.interceptReads((read, from) => {
    reads.push(Math.round((NOW - from) / DAY));
    return fails(reads.at(-1)) ? Promise.reject(new HealthError('failed')) : read();
  });
  return reads;
}

it.each(['denied', 'missing', 'outdated'])('reads nothing from a store that is %s', async (mode) => {
  const app = await inspectableApp(feed(NOW - DAY, NOW));
  const reads = readsOf(app);
  app.health.mode = mode;
  expect([await app.failureAt(NOW), reads]).toEqual([mode, []]);
});

it('reads on, oldest first, however many weeks fail', async () => {
  const app = await inspectableApp(feed(NOW - DAY, NOW));
  const reads = readsOf(app, (daysBack) => daysBack > 10);
  expect([await app.failureAt(NOW), reads, await app.countReadings()]).toEqual([
    'failed',
    [30, 23, 16, 9, 2],
    288,
  ]);
});

describe('on iOS, which hides a refusal', () => {
  async function onIos(samples) {
    const app = await inspectableApp(samples);
    app.health.hasPermission = async () => 'unknown';
    return app;
  }

  it('a first import is taken for refused only when it is empty', async () => {
    const [empty, filled] = [await onIos([]), await onIos(feed(NOW - DAY, NOW))];
    expect([await empty.failureAt(NOW), await filled.failureAt(NOW)]).toEqual(['denied', null]);
  });

  it('an empty answer is no refusal when nothing is stored for the span that was read', async () => {
    const app = await onIos(feed(NOW - 41 * DAY, NOW - 40 * DAY));
    for (const days of [40, 1]) await app.syncAt(NOW - days * DAY);
    expect([await app.failureAt(NOW), (await app.snapshot()).progress.accessLost]).toEqual([null, false]);
  });
});

describe('insights do not wait 2 hours for the rest of a first import', () => {
  const typesIn = async (app) => (await app.snapshot()).insights.map(({ type }) => type);

  it('that found nothing', async () => {
    const late = weekendLunches(14).map((sample) => ({ ...sample, arrivesAt: NOW }));
    const app = await importedAt(late, NOW - HOUR);
    await app.syncAt(NOW);
    expect(await typesIn(app)).toEqual(['weekpart']);
  });

  it('that failed in part', async () => {
    const app = await inspectableApp(weekendLunches(14));
    let isFailing = true;
    readsOf(app, (daysBack) => isFailing && daysBack > 2);
    await app.syncAt(NOW);
    expect(await typesIn(app)).toEqual([]);
    isFailing = false;
    await app.syncAt(NOW + MINUTE);
    expect(await typesIn(app)).toEqual(['weekpart']);
  });
});

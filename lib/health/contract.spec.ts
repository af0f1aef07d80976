import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { healthConnectStandIn } from '@/tests/standIns/healthConnect';
import { healthKitStandIn } from '@/tests/standIns/healthKit';
import { at, DAY, feed, HOUR, sampleAt, TODAY } from '@/tests/support/fixtures';
import { FakeHealthSource } from './FakeHealthSource';
import { createHealthConnectSource } from './healthConnect';
import { createHealthKitSource } from './healthKit';
import { MAX_SAMPLES_PER_READ } from './types';

const NOW = at(TODAY, 12);
const readWeek = (source) => source.readGlucose(new Date(NOW - 7 * DAY), new Date(NOW));

function iphone(samples, state = {}) {
  const phone = {
    available: true,
    asked: false,
    allows: true,
    locked: false,
    justUnlocked: false,
    samples,
    ...state,
  };
  return {
    phone,
    source: createHealthKitSource(healthKitStandIn(phone)),
    revoke: () => (phone.allows = false),
  };
}

function android(samples, state = {}) {
  const phone = {
    sdkStatus: 3,
    allows: true,
    granted: false,
    denials: 0,
    hasBackgroundReads: true,
    quota: Infinity,
    lastToken: null,
    pagesForEver: false,
    samples,
    ...state,
  };
  return {
    phone,
    source: createHealthConnectSource(healthConnectStandIn(phone)),
    revoke: () => (phone.granted = false),
  };
}

function fake(samples) {
  const source = new FakeHealthSource(samples, () => NOW, 'revoked');
  return { source, revoke: () => (source.mode = 'revoked') };
}

async function connected(made) {
  await made.source.requestPermission();
  return made;
}

describe.each([
  ['HealthKit', iphone],
  ['Health Connect', android],
  ['the fake', fake],
])('%s', (_, make) => {
  it('refuses to read before permission is asked for', async () => {
    const { source } = make([sampleAt(NOW)]);
    expect(await source.hasPermission()).toBe('denied');
    await expect(readWeek(source)).rejects.toMatchObject({ failure: 'denied' });
    expect(await source.requestPermission()).not.toBe('denied');
    expect(await source.hasPermission()).not.toBe('denied');
  });

  it('gives the id, time, mg/dL and source, and an offset only where there is one', async () => {
    const { source } = await connected(
      make([sampleAt(NOW - HOUR, 92.5, { offsetMinutes: -240, zone: 'America/New_York' }), sampleAt(NOW)]),
    );
    const [first, second] = await readWeek(source);
    expect(first).toMatchObject({
      id: `at-${NOW - HOUR}`,
      valueMgdl: 92.5,
      source: 'cgm',
      offsetMinutes: -240,
    });
    expect(Date.parse(first.timestamp)).toBe(NOW - HOUR);
    expect(second.offsetMinutes).toBeUndefined();
  });

  it('includes both ends of the span and nothing beyond', async () => {
    const times = [NOW - 7 * DAY - 1, NOW - 7 * DAY, NOW, NOW + 1];
    const { source } = await connected(make(times.map((time) => sampleAt(time))));
    expect((await readWeek(source)).map(({ timestamp }) => Date.parse(timestamp))).toEqual(times.slice(1, 3));
  });

  it('returns a week of 1-minute readings whole, each once', async () => {
    const samples = feed(NOW - 7 * DAY, NOW, { every: 1 });
    const { source } = await connected(make(samples));
    expect((await readWeek(source)).map(({ id }) => id)).toEqual(samples.map(({ id }) => id));
  });

  it('marks what was typed in', async () => {
    const { source } = await connected(make([sampleAt(NOW - 1, 90, { manual: true }), sampleAt(NOW)]));
    expect((await readWeek(source)).map(({ manual }) => Boolean(manual))).toEqual([true, false]);
  });

  it('no longer returns a deleted sample', async () => {
    const samples = [sampleAt(NOW - 1), sampleAt(NOW)];
    const { source, phone } = await connected(make(samples));
    expect(await readWeek(source)).toHaveLength(2);
    if (phone) phone.samples.pop();
    else samples[1].leavesAt = NOW;
    expect(await readWeek(source)).toMatchObject([{ id: samples[0].id }]);
  });

  it('returns nothing from an empty store', async () => {
    expect(await readWeek((await connected(make([]))).source)).toEqual([]);
  });

  it('hands over nothing once access is revoked', async () => {
    const { source, revoke } = await connected(make([sampleAt(NOW)]));
    revoke();
    const hidden = (await source.hasPermission()) === 'unknown';
    expect(await readWeek(source).catch(({ failure }) => failure)).toEqual(hidden ? [] : 'denied');
  });
});

describe('HealthKit alone', () => {
  it('cannot tell a denial from an empty store', async () => {
    const { source } = iphone([sampleAt(NOW)], { allows: false });
    expect(await source.requestPermission()).toBe('unknown');
    expect(await readWeek(source)).toEqual([]);
  });

  it.each([
    [{ locked: true }, 'locked'],
    [{ justUnlocked: true }, 'locked'],
    [{ available: false }, 'missing'],
    [{ samples: Array(MAX_SAMPLES_PER_READ + 5).fill(sampleAt(NOW)) }, 'tooLarge'],
  ])('names failure %#', async (state, failure) => {
    await expect(readWeek(iphone([], { asked: true, ...state }).source)).rejects.toMatchObject({ failure });
  });

  it('keeps a sample whose zone is unknown', async () => {
    const [sample] = await readWeek(
      iphone([sampleAt(NOW, 120, { zone: 'Nowhere/Land' })], { asked: true }).source,
    );
    expect(sample).toMatchObject({ valueMgdl: 120, offsetMinutes: undefined });
  });

  it.each([
    ['Asia/Kolkata', 330],
    ['US/Eastern', -240],
  ])('reads %s, which Hermes’s Intl refuses', async (zone, offsetMinutes) => {
    const intl = vi.spyOn(Intl, 'DateTimeFormat').mockImplementation(function () {
      throw new RangeError('Incorrect timeZone information provided');
    });
    onTestFinished(() => intl.mockRestore());
    expect(await readWeek(iphone([sampleAt(NOW, 120, { zone })], { asked: true }).source)).toMatchObject([
      { offsetMinutes, sourceName: 'Display name' },
    ]);
  });
});

describe('Health Connect alone', () => {
  it.each([null, ''])('stops paging at the token %o', async (lastToken) => {
    const { source } = android(feed(NOW - 7 * DAY, NOW, { every: 1 }), {
      granted: true,
      lastToken,
      quota: 3,
    });
    expect(await readWeek(source)).toHaveLength(10_080);
  });

  it.each([
    [{ sdkStatus: 1 }, 'missing'],
    [{ sdkStatus: 2 }, 'outdated'],
    [{ quota: 0 }, 'rateLimited'],
    [{ pagesForEver: true, quota: 101 }, 'tooLarge'],
    [{ samples: Array(MAX_SAMPLES_PER_READ + 5).fill(sampleAt(NOW)) }, 'tooLarge'],
  ])('names failure %#', async (state, failure) => {
    await expect(readWeek(android([], { granted: true, ...state }).source)).rejects.toMatchObject({
      failure,
    });
  });

  it('stays denied after two denials, until access is given in settings', async () => {
    const { phone, source } = android([], { allows: false });
    expect([await source.requestPermission(), await source.requestPermission()]).toEqual([
      'denied',
      'denied',
    ]);
    phone.allows = true;
    expect(await source.requestPermission()).toBe('denied');
    phone.granted = true;
    expect(await source.hasPermission()).toBe('granted');
  });

  it('marks a meter’s blood sample as manual', async () => {
    const { source } = android([sampleAt(NOW, 90, { fromMeter: true })], { granted: true });
    expect(await readWeek(source)).toMatchObject([{ manual: true }]);
  });

  it('refuses a read from behind another app, though permission stands', async () => {
    const { source } = android([], { granted: true, behind: true, hasBackgroundReads: false });
    await expect(readWeek(source)).rejects.toMatchObject({ failure: 'denied' });
    expect(await source.hasPermission()).toBe('granted');
  });

  it('is granted on a phone without background reads', async () => {
    expect(await android([], { hasBackgroundReads: false }).source.requestPermission()).toBe('granted');
  });

  it('works once Health Connect has been installed, without a restart', async () => {
    const { phone, source } = android([], { sdkStatus: 2 });
    await expect(source.requestPermission()).rejects.toMatchObject({ failure: 'outdated' });
    phone.sdkStatus = 3;
    expect(await source.requestPermission()).toBe('granted');
  });
});

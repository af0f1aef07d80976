import { expect, it } from 'vitest';
import { memoryKeyValues, nodeSqlFile } from '@/scripts/support/nodeStorage';
import { createStorage } from './createStorage';
import { DEFAULT_SETTINGS, parseSettings } from './settings';

const SOUND = {
  ...DEFAULT_SETTINGS,
  unit: 'mmol',
  lowMgdl: 80,
  setupStage: 'done',
  disclaimerAcceptedAt: '2026-06-01T08:00:00.000Z',
};
const damaged = (fields) => parseSettings(JSON.stringify({ ...SOUND, ...fields }));

it('resets a damaged cosmetic setting, and nothing else', () => {
  expect(damaged({ heatmapDays: 90, largerText: 'yes', reportTime: '25:00' })).toEqual(SOUND);
});

it.each([
  { lowMgdl: 'x' },
  { lowMgdl: 200 },
  { highMgdl: undefined },
  { unit: 'kg' },
  { wakeWeekday: '22:00' },
])('asks again after %o', (fields) => {
  const settings = damaged(fields);
  expect(settings).toMatchObject({ setupStage: 'preferences', askingAgain: true });
  expect(settings.lowMgdl).toBeLessThan(settings.highMgdl);
});

it.each(['{', 'null', '7', ''])('starts from the notice when the settings read "%s"', (text) => {
  expect(parseSettings(text)).toEqual({ ...DEFAULT_SETTINGS, askingAgain: true });
});

it('holds in memory just what is stored, through quick changes of which one fails', async () => {
  const items = new Map();
  const keyValues = memoryKeyValues(items);
  let saves = 0;
  const setItem = (...call) =>
    ++saves === 2 ? Promise.reject(new Error('No space')) : keyValues.setItem(...call);
  const { settings } = createStorage(nodeSqlFile(), { ...keyValues, setItem });
  await Promise.allSettled([{ lowMgdl: 80 }, { largerText: true }, { unit: 'mmol' }].map(settings.change));
  expect(settings.current()).toEqual({ ...DEFAULT_SETTINGS, lowMgdl: 80, unit: 'mmol' });
  expect(JSON.parse(items.get('settings'))).toEqual(settings.current());
});

import { expect, it } from 'vitest';
import { MemoryScheduler } from '@/lib/device/MemoryScheduler';
import { DEFAULT_SETTINGS } from '@/lib/storage/settings';
import { at, TODAY } from '@/tests/support/fixtures';
import { announceInsight, planNotifications } from './notifications';

const SETTINGS = { ...DEFAULT_SETTINGS, setupStage: 'done', notifyReport: true, notifyInsights: true };

async function withBothWaiting() {
  const scheduler = new MemoryScheduler();
  await planNotifications(scheduler, SETTINGS);
  await announceInsight(scheduler, SETTINGS, at(TODAY, 1));
  return scheduler;
}

it.each([
  [{}, ['insight', 'report']],
  [{ notifyReport: false }, ['insight']],
  [{ notifyInsights: false }, ['report']],
  [{ setupStage: 'preferences' }, ['insight']],
])('planning again after the change %o leaves %o', async (change, topics) => {
  const scheduler = await withBothWaiting();
  await planNotifications(scheduler, { ...SETTINGS, ...change });
  expect(scheduler.scheduled.map(({ text }) => text.topic).sort()).toEqual(topics);
});

it.each(['report', 'insight'])('names the %s, and puts no figure on the lock screen', async (topic) => {
  const { text } = (await withBothWaiting()).scheduled.find(({ text }) => text.topic === topic);
  expect(text).toMatchObject({ title: expect.stringContaining(topic), body: expect.stringMatching(/^\D+$/) });
});

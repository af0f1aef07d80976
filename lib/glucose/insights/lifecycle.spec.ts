import { expect, it } from 'vitest';
import { at, TODAY } from '@/tests/support/fixtures';
import { actOn, reconcile, visibleInsights } from './lifecycle';

const finding = (more = {}) => ({
  type: 'event',
  window: 'lunch',
  subject: 'exercise',
  priority: 100,
  couldBeChance: false,
  ...more,
});

let ids = 0;
const after = (days, stored, findings) =>
  reconcile(stored, findings, at(TODAY + days, 12), () => `id-${ids++}`);

it('keeps the id, first-seen date and pin across recomputation, and a lapse of some days', () => {
  const pinned = actOn(after(0, [], [finding()])[0], 'pin', TODAY);
  const lapsed = after(1, [pinned], []);
  expect(lapsed).toMatchObject([{ state: 'expired' }]);
  expect(visibleInsights(lapsed, TODAY + 1)).toEqual([]);
  expect(after(7, lapsed, [finding({ priority: 5 })])).toMatchObject([
    { id: pinned.id, firstSeen: TODAY, state: 'pinned', priority: 5 },
  ]);
});

it('forgets a pattern that has been gone for over two weeks', () => {
  expect(after(15, after(0, [], [finding()]), [])).toEqual([]);
});

it('hides a dismissed type and window for 14 days', () => {
  const dismissed = [actOn(after(0, [], [finding()])[0], 'dismiss', TODAY)];
  const all = [finding(), finding({ subject: 'alcohol' }), finding({ window: 'dinner' })];
  const shownAfter = (days) => visibleInsights(after(days, dismissed, all), TODAY + days).length;
  expect([0, 13, 14].map(shownAfter)).toEqual([1, 1, 3]);
});

it('restores the pin when a dismissal is undone', () => {
  const undone = ['pin', 'dismiss', 'restore'].reduce(
    (insight, action) => actOn(insight, action, TODAY),
    after(0, [], [finding()])[0],
  );
  expect(undone.state).toBe('pinned');
});

it('orders pinned, then untagged, then by priority, then newest', () => {
  const older = [
    finding({ subject: 'pinned', couldBeChance: true, priority: 1 }),
    finding({ subject: 'tagged', couldBeChance: true, priority: 900 }),
    finding({ subject: 'older' }),
    finding({ subject: 'strong', priority: 500 }),
  ];
  const [first, ...rest] = after(1, after(0, [], older), [...older, finding({ subject: 'newer' })]);
  const shown = visibleInsights([...rest, actOn(first, 'pin', TODAY)], TODAY + 1);
  expect(shown.map(({ subject }) => subject)).toEqual(['pinned', 'strong', 'newer', 'older', 'tagged']);
});

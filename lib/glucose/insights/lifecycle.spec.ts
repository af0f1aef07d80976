import { expect, it } from 'vitest';
import { at, TODAY } from '@/tests/support/fixtures';
import { actOn, hiddenInsights, reconcile, visibleInsights } from './lifecycle';

const finding = (more = {}) => ({
  type: 'event',
  window: 'lunch',
  subject: 'exercise',
  evidence: [{ tir: 0.5 }, { tir: 0.8 }],
  priority: 100,
  couldBeChance: false,
  ...more,
});

let ids = 0;
const after = (days, stored, findings) =>
  reconcile(stored, findings, at(TODAY + days, 12), () => `id-${ids++}`);
const foundAnd = (action, date = TODAY) => actOn(after(0, [], [finding()])[0], action, date);

it('keeps the id, first-seen date and pin across recomputation, and a lapse of some days', () => {
  const pinned = foundAnd('pin');
  const lapsed = after(1, [pinned], []);
  expect(lapsed).toMatchObject([{ state: 'expired' }]);
  expect(visibleInsights(lapsed, TODAY + 1)).toEqual([]);
  expect(after(7, lapsed, [finding({ priority: 5 })])).toMatchObject([
    { id: pinned.id, firstSeen: TODAY, state: 'pinned', priority: 5 },
  ]);
});

it('ends an insight whose direction turns, and starts a new one', () => {
  const pinned = foundAnd('pin');
  expect(after(7, [pinned], [finding({ evidence: [{ tir: 1 }, { tir: 0.8 }] })])).toMatchObject([
    { state: 'active', firstSeen: TODAY + 7 },
    { id: pinned.id, state: 'expired' },
  ]);
});

it('keeps a pin through a long lapse, but dates the pattern afresh', () => {
  const lapsed = after(400, [foundAnd('pin')], []);
  expect([14, 15].map((days) => after(days, lapsed, [finding()])[0])).toMatchObject([
    { state: 'pinned', firstSeen: TODAY },
    { state: 'pinned', firstSeen: TODAY + 15 },
  ]);
  expect(actOn(lapsed[0], 'unpin', TODAY)).toMatchObject({ state: 'expired', pinned: false });
});

it('counts what is hidden, even by the dismissal of an insight that has since ended', () => {
  const dismissed = foundAnd('dismiss');
  const all = after(1, [dismissed], [finding({ subject: 'alcohol' }), finding({ type: 'weekpart' })]);
  expect(hiddenInsights(all, TODAY + 1)).toEqual({ count: 1, dismissedIds: [dismissed.id] });
});

it('forgets a pattern that has been gone for over two weeks', () => {
  expect([14, 15].map((days) => after(days, after(0, [], [finding()]), []).length)).toEqual([1, 0]);
});

it('hides a dismissed type and window for 14 days', () => {
  const dismissed = [foundAnd('dismiss')];
  const all = [finding(), finding({ subject: 'alcohol' }), finding({ window: 'dinner' })];
  const shownAfter = (days) => visibleInsights(after(days, dismissed, all), TODAY + days).length;
  expect([0, 13, 14].map(shownAfter)).toEqual([1, 1, 3]);
});

it('hides a pinned insight too once it is dismissed', () => {
  const pinned = foundAnd('pin');
  const all = after(1, [actOn(pinned, 'dismiss', TODAY)], [finding()]);
  expect([all[0].state, visibleInsights(all, TODAY + 1)]).toEqual(['dismissed', []]);
});

it('brings back the date of a dismissal made by a clock over two weeks ahead', () => {
  const dismissedIn = (days) => [foundAnd('dismiss', TODAY + days)];
  expect([14, 15].map((days) => after(0, dismissedIn(days), [finding()])[0].dismissedOn)).toEqual([
    TODAY + 14,
    TODAY,
  ]);
});

it('remembers a dismissal through a date far ahead', () => {
  const lapsed = after(400, [foundAnd('dismiss')], []);
  expect(after(1, lapsed, [finding()])).toMatchObject([{ state: 'dismissed' }]);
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

it('keeps the first-seen date of a pattern that never lapsed, however long the app was closed', () => {
  expect(after(40, after(0, [], [finding()]), [finding()])).toMatchObject([{ firstSeen: TODAY }]);
});

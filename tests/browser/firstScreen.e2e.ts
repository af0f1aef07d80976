import { expect, test } from '@playwright/test';
import { completeSetup } from '@/scripts/support/browser';
import { isWeekend, pointsOf, sampleAt, wobbled } from '@/tests/support/fixtures';
import { button, openPreview, shownText } from './user';

/** Lows on two tiles, one of them the current one, and a report with every clause. */
function valueAt({ date, ago, hour }) {
  if (ago % 3 === 1 && [10, 15].includes(Math.floor(hour))) return 60;
  if (hour >= 18 && hour < 20) return 300;
  return isWeekend(date) && hour >= 11 && hour < 14 ? 220 : hour >= 7 && hour < 9 ? 190 : 120;
}

const samples = pointsOf(28, valueAt, 24).map(([ms, , value]) => sampleAt(ms, wobbled(value, ms)));

for (const [unit, locale] of [
  ['mg/dL', 'en-US'],
  ['mmol/L', 'en-GB'],
]) {
  test.describe(() => {
    test.use({ timezoneId: 'UTC', locale });
    test(`the whole day shows without scrolling at breakfast, in ${unit}`, async ({ page }) => {
      await page.addInitScript((trace) => Object.assign(globalThis, { previewTrace: trace }), {
        name: 'lows',
        samples,
      });
      await openPreview(page, '', '2026-06-10T07:45:00Z');
      await completeSetup(page, unit);

      await expect(button(page, /Lows on \d+ of/)).toHaveCount(2);
      const parts = [
        shownText(page, /Lows came.*looks best.*Yesterday scored \d+; /),
        shownText(page, /^From your/),
        page.getByLabel(/^Latest, /),
        button(page, /^Last night, /),
        button(page, /^Score so far, \d/),
        ...['Morning', 'Lunch', 'Afternoon', 'Dinner', 'Overnight'].flatMap((name) => {
          const tile = button(page, new RegExp(`^${name}\\.`));
          return [
            tile.getByText(name, { exact: true }),
            tile.getByTestId('tile-icon'),
            tile.getByTestId('tile-range'),
          ];
        }),
      ];
      for (const part of parts) await expect(part).toBeInViewport({ ratio: 1 });
    });
  });
}

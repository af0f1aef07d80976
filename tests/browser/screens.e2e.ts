import { AxeBuilder } from '@axe-core/playwright';
import { expect, test, type Page } from '@playwright/test';
import { setTextScale } from '@/scripts/support/browser';
import { textFaults } from './textFaults';
import { settle, TOURS } from './tours';

async function seriousViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page }).options({ resultTypes: ['violations'] }).analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

test.use({ viewport: { width: 320, height: 568 } });

for (const colorScheme of ['light', 'dark'] as const) {
  for (const scale of [1, 1.6]) {
    for (const [name, tour] of Object.entries(TOURS)) {
      test(`a small phone can be read in ${name}: ${colorScheme}, text at ${scale}x`, async ({ page }) => {
        await page.emulateMedia({ colorScheme });
        await setTextScale(page, scale);
        await tour(page, async (screen) => {
          await settle(page);
          expect.soft(await page.evaluate(textFaults), screen).toEqual([]);
          if (scale === 1) expect.soft(await seriousViolations(page), screen).toEqual([]);
        });
      });
    }
  }
}

test('the check notices text that is clipped, off the screen or overlapping', async ({ page }) => {
  await page.setContent(`
    <p style="width: 20px; overflow: hidden">Narrow</p>
    <p style="margin-left: 300px">Outside</p>
    <p style="height: 0; margin: 0">Under</p><p style="margin: 0">Over</p>`);
  expect(await page.evaluate(textFaults)).toEqual([
    'clipped: Narrow',
    'off the screen: Outside',
    'overlap: Under / Over',
  ]);
});

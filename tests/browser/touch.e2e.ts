import { expect, test, type Locator } from '@playwright/test';
import { completeSetup } from '@/scripts/support/browser';
import { button, openPreview, openTab, shownText } from './user';

/** The taps carry their own times, so that a slow machine does not draw them apart. */
async function doubleTap(target: Locator, between: () => Promise<void>): Promise<void> {
  const page = target.page();
  await target.click({ trial: true });
  const { x, y, width, height } = (await target.boundingBox())!;
  const devtools = await page.context().newCDPSession(page);
  const start = Date.now() / 1000;
  for (const timestamp of [start, start + 0.22]) {
    for (const type of ['mousePressed', 'mouseReleased'] as const)
      await devtools.send('Input.dispatchMouseEvent', {
        type,
        timestamp,
        x: x + width * 0.6,
        y: y + height / 2,
        button: 'left',
        clickCount: 1,
      });
    await between();
  }
  await page.waitForTimeout(500);
  await between();
}

test.beforeEach(async ({ page }) => {
  await openPreview(page);
  await completeSetup(page);
});

test('a double tap neither clears an answer nor falls through the closing sheet', async ({ page }) => {
  await button(page, /^Daily questions\./).click();
  // The sheet has finished sliding in.
  await expect(button(page, 'Skip')).toBeInViewport({ ratio: 1 });
  const yes = page.getByRole('radio', { name: 'Yes', exact: true }).first();
  await doubleTap(yes, () => expect(yes).toBeChecked());
  await doubleTap(button(page, 'Done'), () =>
    expect(page.getByRole('tab', { name: 'Today', selected: true })).toBeVisible(),
  );
});

test('a double tap dismisses one insight', async ({ page }) => {
  await openTab(page, 'Insights');
  await button(page, /that could be chance$/).click();
  await button(page, /^Pin: /)
    .last()
    .click();
  await button(page, /^Unpin: /).waitFor();
  await doubleTap(button(page, /^Dismiss: /).first(), () =>
    expect(shownText(page, '1 insight hidden')).toBeVisible(),
  );
});

test('the heatmap’s panel never covers the picked cell', async ({ page }) => {
  await openTab(page, 'Heatmap');
  await page
    .getByTestId('heatmap-row')
    .nth(11)
    .click({ position: { x: 150, y: 10 } });
  await expect(page.getByTestId('heatmap-outline')).toBeInViewport({ ratio: 1 });
  await button(page, 'Day before').dblclick();
  await expect(page.getByRole('status')).toContainText('Thu 28 May');
  await expect(page.getByTestId('heatmap-outline')).toBeInViewport({ ratio: 1 });
});

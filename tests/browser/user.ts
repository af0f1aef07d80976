import type { Locator, Page } from '@playwright/test';
import { BETWEEN_TAPS_MS, PREVIEW_TIME } from '@/scripts/support/browser';

export async function openPreview(page: Page, query = '', time = PREVIEW_TIME): Promise<void> {
  await page.clock.setSystemTime(time);
  await page.goto(`/${query}`);
}

export function button(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name, exact: true });
}

export function heading(page: Page, name: string | RegExp): Locator {
  return page.getByRole('heading', { name, exact: true });
}

/** Earlier screens stay in the page, hidden, and may hold the same words. */
export function shownText(page: Page, text: string | RegExp): Locator {
  return page.getByText(text).filter({ visible: true }).first();
}

export async function openTab(page: Page, name: string): Promise<void> {
  await page.getByRole('tab', { name }).click();
  await heading(page, name).first().waitFor();
}

export async function openMorning(page: Page): Promise<void> {
  await button(page, /^Morning\./).click();
  await heading(page, 'Morning').waitFor();
  await glucoseChart(page).waitFor();
}

export async function tapHeatmapCell(page: Page): Promise<void> {
  await page
    .getByTestId('heatmap-row')
    .nth(2)
    .click({ position: { x: 150, y: 10 } });
  await button(page, 'Open day').waitFor();
}

export function glucoseChart(page: Page): Locator {
  return page.getByRole('img', { name: /^Glucose chart/ });
}

export async function goBack(page: Page): Promise<void> {
  await button(page, 'Back').click();
  await page.waitForTimeout(BETWEEN_TAPS_MS);
}

import { mkdirSync } from 'node:fs';
import type { AddressInfo } from 'node:net';
import { chromium, type Page } from '@playwright/test';
import { buildPreview, servePreview } from '@/scripts/preview/server';
import { completeSetup, LAUNCH_OPTIONS, PHONE } from '@/scripts/support/browser';
import { runCommand } from '@/scripts/support/command';

const FOLDER = 'docs/screenshots';
const BREAKFAST = '2026-06-10T07:52:00+01:00';
/** Long enough for a pressed button to fade and a chart to draw. */
const SETTLE_MS = 800;

async function save(page: Page, name: string): Promise<void> {
  await page.waitForTimeout(SETTLE_MS);
  await page.screenshot({ path: `${FOLDER}/${name}.png` });
  console.log(`Wrote ${FOLDER}/${name}.png`);
}

async function photograph(page: Page, address: string): Promise<void> {
  await page.clock.setSystemTime(BREAKFAST);
  await page.goto(address);
  await completeSetup(page);
  await save(page, 'today');

  await page.getByRole('button', { name: /^Afternoon\./ }).click();
  await page.getByRole('heading', { name: 'Afternoon', exact: true }).waitFor();
  await save(page, 'window');
  await page.getByRole('button', { name: 'Back', exact: true }).click();

  await page.getByRole('tab', { name: 'Heatmap' }).click();
  await save(page, 'heatmap');

  await page.getByRole('tab', { name: 'Score' }).click();
  await page
    .getByRole('button', { name: / Score \d+/ })
    .nth(1)
    .click();
  await save(page, 'day');
}

runCommand(async () => {
  buildPreview();
  mkdirSync(FOLDER, { recursive: true });
  const browser = await chromium.launch(LAUNCH_OPTIONS);
  const server = await servePreview(0);
  try {
    const page = await browser.newPage({ ...PHONE, deviceScaleFactor: 2 });
    await photograph(page, `http://127.0.0.1:${(server.address() as AddressInfo).port}`);
  } finally {
    await browser.close();
    server.close();
  }
});

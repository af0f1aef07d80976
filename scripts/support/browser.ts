import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import type { BrowserContextOptions, LaunchOptions, Page } from '@playwright/test';

function onPath(program: string): string | undefined {
  return (process.env.PATH ?? '')
    .split(delimiter)
    .map((folder: string) => join(folder, program))
    .find(existsSync);
}

/** CHROMIUM_PATH, else a Chromium on the PATH, else Playwright's own. */
export const LAUNCH_OPTIONS: LaunchOptions = {
  executablePath: process.env.CHROMIUM_PATH ?? onPath('chromium') ?? onPath('chromium-browser'),
  args: ['--disable-quic', '--disable-background-networking', '--disable-component-update'],
};

export const PHONE: BrowserContextOptions = {
  viewport: { width: 390, height: 844 },
  hasTouch: true,
  locale: 'en-GB',
  timezoneId: 'Europe/London',
};

/** A Wednesday, late in the morning. */
export const PREVIEW_TIME = '2026-06-10T12:22:00+01:00';

/** Stands in for the phone's text size setting. */
export async function setTextScale(page: Page, scale: number): Promise<void> {
  await page.addInitScript(`{
    const sheet = new CSSStyleSheet();
    sheet.replaceSync('html { font-size: ${16 * scale}px }');
    document.adoptedStyleSheets = [sheet];
  }`);
}

/** A second tap on the same spot counts only after this long. */
export const BETWEEN_TAPS_MS = 400;

export async function acceptNotice(page: Page): Promise<void> {
  await page.getByRole('checkbox', { name: 'I understand' }).click();
  await page.getByRole('button', { name: 'Continue' }).click();
}

export async function allowAccess(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Allow access and import' }).click();
}

/** From Welcome to the tabs. */
export async function completeSetup(page: Page, unit = 'mg/dL'): Promise<void> {
  await acceptNotice(page);
  await page.getByRole('radio', { name: unit }).click();
  await allowAccess(page);
  await page.getByRole('button', { name: 'Sync now' }).waitFor();
}

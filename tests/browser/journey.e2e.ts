import { expect, test } from '@playwright/test';
import { completeSetup } from '@/scripts/support/browser';
import {
  button,
  glucoseChart,
  heading,
  openMorning,
  openPreview,
  openTab,
  shownText,
  tapHeatmapCell,
} from './user';

const TILE = /^(Morning|Lunch|Afternoon|Dinner|Overnight)\./;
/** Any number that could be a reading, in either unit. */
const GLUCOSE_VALUE = /\b(\d{2,3}|\d{1,2}\.\d)\b/;

test('the whole journey works offline, and nothing is sent or logged', async ({ page, context, baseURL }) => {
  const origins = new Set<string>();
  const logged: string[] = [];
  const crashes: Error[] = [];
  context.on('request', (request) => origins.add(new URL(request.url()).origin));
  page.on('websocket', (socket) => origins.add(socket.url()));
  page.on('console', (message) => logged.push(message.text()));
  page.on('pageerror', (error) => crashes.push(error));

  await test.step('Welcome, Setup and Today', async () => {
    await openPreview(page);
    await expect(button(page, 'Continue')).toBeDisabled();
    await completeSetup(page);
    await expect(button(page, TILE)).toHaveCount(5);
  });

  // The database's worker has loaded by now.
  await context.setOffline(true);

  await test.step('Window Detail', async () => {
    await openMorning(page);
    await expect(glucoseChart(page)).toHaveAccessibleName(/in mg\/dL/);
    await button(page, 'Back').click();
  });

  await test.step('pin, dismiss and restore an insight', async () => {
    await openTab(page, 'Insights');
    const pin = button(page, /^Pin: /).first();
    const title = (await pin.getAttribute('aria-label'))!.replace('Pin: ', '');
    await pin.click();
    await expect(button(page, `Unpin: ${title}`)).toBeVisible();
    await button(page, `Dismiss: ${title}`).click();
    await expect(button(page, `Dismiss: ${title}`)).toBeHidden();
    await button(page, 'Undo').click();
    await expect(button(page, `Dismiss: ${title}`)).toBeVisible();
  });

  await test.step('open a day from the heatmap', async () => {
    await openTab(page, 'Heatmap');
    await tapHeatmapCell(page);
    await expect(shownText(page, /^Mean \d+ mg\/dL$/)).toBeVisible();
    await button(page, 'Open day').click();
    await expect(shownText(page, 'Parts of the day')).toBeVisible();
    await button(page, 'Back').click();
  });

  await test.step('Score', async () => {
    await openTab(page, 'Score');
    await expect(button(page, /^Mon 8/)).toBeVisible();
  });

  await test.step('answer a question', async () => {
    await openTab(page, 'Today');
    await button(page, /^Daily questions\./).click();
    await page.getByRole('radio', { name: 'Yes', exact: true }).first().click();
    await button(page, 'Done').click();
    await expect(button(page, /^Daily questions\. 1 of \d answered/)).toBeVisible();
  });

  await test.step('change the unit', async () => {
    await button(page, 'Settings').click();
    await page.getByRole('radio', { name: 'mmol/L' }).click();
    await button(page, 'Back').click();
    await expect(shownText(page, 'Expected range, mmol/L')).toBeVisible();
  });

  await test.step('delete all data', async () => {
    await button(page, 'Settings').click();
    await button(page, 'Delete all data').click();
    await button(page, 'Delete everything').click();
    await expect(page.getByRole('checkbox', { name: 'I understand' })).not.toBeChecked();
  });

  expect([...origins]).toEqual([baseURL]);
  expect(logged.filter((text) => GLUCOSE_VALUE.test(text))).toEqual([]);
  expect(crashes).toEqual([]);
});

test('readings and settings are still there after a reload', async ({ page }) => {
  await openPreview(page);
  await completeSetup(page, 'mmol/L');
  const forecast = await button(page, /^Morning\./).getAttribute('aria-label');

  // With access revoked, the forecast can only come from what was stored.
  await page.goto('/?store=revoked');

  await expect(heading(page, 'Today')).toBeVisible();
  await expect(shownText(page, 'Health access is off')).toBeVisible();
  await expect(button(page, /^Morning\./)).toHaveAttribute('aria-label', forecast!);
  await expect(shownText(page, 'Expected range, mmol/L')).toBeVisible();
});

test('a notice that two sources disagree leads to a choice, and the figures follow it', async ({ page }) => {
  await openPreview(page, '?feed=two');
  await completeSetup(page);
  const dinnerFrom = async () =>
    Number(/Expected (\d+)/.exec((await button(page, /^Dinner\./).getAttribute('aria-label'))!)![1]);
  const before = await dinnerFrom();
  await expect(shownText(page, /Sample CGM and Juggluco gave very different values/)).toBeVisible();

  await button(page, 'Choose a source').click();
  await expect(shownText(page, /^0 of [\d,]+ readings counted/)).toBeVisible();
  await page.getByRole('radio', { name: 'Juggluco' }).click();
  await expect(shownText(page, 'Your figures now use Juggluco first.')).toBeVisible();
  await button(page, 'Back').click();

  await expect(heading(page, 'Today')).toBeVisible();
  await expect(shownText(page, 'Your sources disagree')).toBeHidden();
  expect(await dinnerFrom()).toBe(before - 40);
});

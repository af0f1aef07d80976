import type { Page } from '@playwright/test';
import { acceptNotice, allowAccess, completeSetup } from '@/scripts/support/browser';
import {
  button,
  glucoseChart,
  goBack,
  heading,
  openMorning,
  openPreview,
  openTab,
  shownText,
  tapHeatmapCell,
} from './user';

type Inspect = (screen: string) => Promise<void>;

/** Walks through the app, and stops for `inspect` at each screen. */
type Tour = (page: Page, inspect: Inspect) => Promise<void>;

const DETAILS = {
  figures: 'All figures',
  lows: 'Lows',
  record: 'Track record',
  'day/2026-06-09': 'Tue 9 Jun',
};

async function visitDetails(page: Page, inspect: Inspect, state: string): Promise<void> {
  for (const [path, title] of Object.entries(DETAILS)) {
    await page.goto(`/${path}`);
    await heading(page, title).waitFor();
    await inspect(`${title} ${state}`);
  }
}

export const TOURS: Record<string, Tour> = {
  async 'the tabs and their details'(page, inspect) {
    await openPreview(page);
    await completeSetup(page, 'mmol/L');
    await inspect('Today');
    await openMorning(page);
    await inspect('Window Detail');
    await goBack(page);
    await openTab(page, 'Insights');
    await inspect('Insights');
    const pin = await button(page, /^Pin: /)
      .first()
      .getAttribute('aria-label');
    await page.getByRole('button', { name: `${pin?.replace('Pin: ', '')}. ` }).click();
    await heading(page, 'Insight').waitFor();
    await inspect('Insight Detail');
    await goBack(page);
    await openTab(page, 'Score');
    await inspect('Score');
    await openTab(page, 'Heatmap');
    await inspect('Heatmap');
    await tapHeatmapCell(page);
    await inspect('Heatmap with a cell picked');
    await button(page, 'Open day').click();
    await glucoseChart(page).waitFor();
    await inspect('Day Detail');
  },

  async 'the period and the track record'(page, inspect) {
    await openPreview(page, '?feed=dexcom');
    await completeSetup(page);
    await inspect('Today with a late feed');
    await button(page, 'Track record').click();
    await heading(page, 'Track record').waitFor();
    await button(page, 'How this works').click();
    await inspect('Track record');
    await goBack(page);
    await openTab(page, 'Heatmap');
    await button(page, 'All figures').click();
    await glucoseChart(page).waitFor();
    await inspect('All figures');
    await goBack(page);
    await button(page, / lows$/).click();
    await heading(page, 'Lows').waitFor();
    await inspect('Lows');
  },

  async 'the questions and the settings'(page, inspect) {
    await openPreview(page, '?feed=faulty');
    await completeSetup(page);
    await inspect('Today with notices');
    await button(page, /^Daily questions\./).click();
    await button(page, 'Skip').click({ trial: true });
    await inspect('Questions');
    await button(page, 'Skip').click();
    await button(page, 'Settings').click();
    await heading(page, 'Settings').waitFor();
    await inspect('Settings');
    for (const title of ['Getting readings in', 'Feedback', 'Privacy', 'Disclaimer']) {
      await page.getByLabel(title, { exact: true }).click();
      await heading(page, title).waitFor();
      await inspect(title);
      await goBack(page);
    }
    await button(page, 'Delete all data').click();
    await button(page, 'Keep my data').click({ trial: true });
    await inspect('Delete dialog');
  },

  async 'a setup with access denied'(page, inspect) {
    await openPreview(page, '?store=denied');
    await button(page, 'Continue').waitFor();
    await inspect('Welcome');
    await acceptNotice(page);
    await heading(page, 'Set up').waitFor();
    await inspect('Setup');
    await allowAccess(page);
    await shownText(page, 'Health access needed').waitFor();
    await inspect('Access denied');
  },

  async 'the first days, then access revoked'(page, inspect) {
    await openPreview(page, '?days=4');
    await completeSetup(page);
    await inspect('Today while learning');
    await openTab(page, 'Insights');
    await inspect('Insights while learning');
    await visitDetails(page, inspect, 'with little data');
    await page.goto('/?days=4&store=revoked');
    await shownText(page, 'Health access is off').waitFor();
    await inspect('Today with access revoked');
    await visitDetails(page, inspect, 'with access revoked');
  },

  async 'an empty health store'(page, inspect) {
    await openPreview(page, '?store=empty');
    await completeSetup(page);
    for (const tab of ['Today', 'Heatmap', 'Score']) {
      await openTab(page, tab);
      await inspect(`${tab} with no data`);
    }
    await visitDetails(page, inspect, 'with no data');
  },
};

/** Waits for fonts and fades, which would change what is measured. */
export async function settle(page: Page): Promise<void> {
  await page.evaluate(async () => {
    await document.fonts.ready;
    // What is out of sight is drawn a frame after the rest.
    await new Promise((resolve) => requestAnimationFrame(() => requestIdleCallback(resolve)));
    const ending = document
      .getAnimations()
      .filter(({ effect }) => effect?.getTiming().iterations !== Infinity);
    await Promise.allSettled(ending.map(({ finished }) => finished));
  });
}

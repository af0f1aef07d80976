import { expect, test } from '@playwright/test';
import { completeSetup } from '@/scripts/support/browser';
import { button, glucoseChart, openMorning, openPreview } from './user';

/** Runs in the page. Where the limit lines, the median and the bands lie on the screen. */
function measure(chart: Element) {
  const [lowY, highY] = [...chart.querySelectorAll('line[stroke-dasharray]')].map((line) => {
    const { top, bottom } = line.getBoundingClientRect();
    return (top + bottom) / 2;
  });
  const paths = [...chart.querySelectorAll('path')].filter((path) => path.getTotalLength() > 0);
  const painted = (colour: string) => colour !== 'none' && colour !== 'rgba(0, 0, 0, 0)';
  const bands = paths.filter((path) => painted(getComputedStyle(path).fill));
  // The readings are drawn last, over the median.
  const median = paths.find((path) => !bands.includes(path) && painted(getComputedStyle(path).stroke))!;
  const points = Array.from({ length: 501 }, (_, i) =>
    median.getPointAtLength((median.getTotalLength() * i) / 500).matrixTransform(median.getScreenCTM()!),
  );
  // The line's two ends lie on the bands' edges.
  const inner = points.slice(5, -5);
  const enclosed = bands.map((band) =>
    inner.every((point) => band.isPointInFill(point.matrixTransform(band.getScreenCTM()!.inverse()))),
  );
  return { lowY, highY, medianYs: points.map(({ y }) => y), enclosed };
}

const UNITS = [
  { unit: 'mg/dL', mgdlPerUnit: 1, toleranceMgdl: 1 },
  { unit: 'mmol/L', mgdlPerUnit: 18.016, toleranceMgdl: 1.5 },
];

for (const { unit, mgdlPerUnit, toleranceMgdl } of UNITS) {
  test(`the band is drawn at the height of its values in ${unit}`, async ({ page }) => {
    await openPreview(page);
    await completeSetup(page, unit);
    await openMorning(page);
    const chart = glucoseChart(page);
    const summary = (await chart.getAttribute('aria-label'))!;
    expect(summary).toContain(`in ${unit}`);
    const [lowest, highest] = [/lowest at ([\d.]+)/, /highest at ([\d.]+)/].map(
      (pattern) => Number(pattern.exec(summary)![1]) * mgdlPerUnit,
    );

    await expect(async () => {
      const { lowY, highY, medianYs, enclosed } = await chart.evaluate(measure);
      const drawn = medianYs.map((y) => 70 + ((180 - 70) * (y - lowY)) / (highY - lowY));
      expect(Math.abs(Math.min(...drawn) - lowest)).toBeLessThan(toleranceMgdl);
      expect(Math.abs(Math.max(...drawn) - highest)).toBeLessThan(toleranceMgdl);
      expect(enclosed).toEqual([true, true]);
    }).toPass({ timeout: 10_000 });
  });
}

test('a chart is read by touch, and by steps', async ({ page }) => {
  await openPreview(page);
  await completeSetup(page);
  await openMorning(page);
  const { width } = (await glucoseChart(page).boundingBox())!;
  await glucoseChart(page).tap({ position: { x: width / 4 + 2, y: 80 } });
  const readout = page.getByRole('status');
  await expect(readout).toHaveText(
    /^08:00 · \d+.mg\/dLUsually \d+–\d+\sA low in this hour on \d+ of 21 days$/,
  );
  await button(page, 'Later').dblclick();
  await expect(readout).toHaveText(/^08:30/);
});

import { AxeBuilder } from '@axe-core/playwright';
import { expect, test } from '@playwright/test';
import { settle, TOURS } from './tours';

for (const [name, tour] of Object.entries(TOURS)) {
  test(`axe finds nothing serious in ${name}`, async ({ page }) => {
    await tour(page, async (screen) => {
      await settle(page);
      const { violations } = await new AxeBuilder({ page })
        .options({ resultTypes: ['violations'] })
        .analyze();
      const findings = violations
        .filter(({ impact }) => impact === 'serious' || impact === 'critical')
        .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
      expect.soft(findings, screen).toEqual([]);
    });
  });
}

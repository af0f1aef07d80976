import { ESLint } from 'eslint';
import { expect, it } from 'vitest';

const eslint = new ESLint();

async function restrictionsIn(filePath, code) {
  const [{ messages }] = await eslint.lintText(code, { filePath });
  return messages.filter(({ ruleId }) => /no-restricted|no-console/.test(ruleId)).length;
}

it.each([
  ['lib/sync/a.ts', "fetch('/a');"],
  ['components/a.tsx', 'new globalThis.WebSocket("/a");'],
  ['app/a.tsx', 'new XMLHttpRequest();'],
  ['lib/state/a.ts', 'console.log(120);'],
  ['lib/glucose/a.ts', "import { View } from 'react-native';"],
  ['lib/glucose/a.ts', "import { upgradeFormat } from '../storage/migrations';"],
  ['lib/sync/a.ts', "import { appStorage } from '@/lib/storage/appStorage';"],
  ['components/a.tsx', "import { forecastFor } from '@/lib/glucose/forecast/forecast';"],
  ['components/a.tsx', "import { getState } from '@/lib/state/store';"],
  ['app/a.tsx', "import { appStorage } from '@/lib/storage/appStorage';"],
])('refuses in %s: %s', async (path, code) => expect(await restrictionsIn(path, code)).toBeGreaterThan(0));

it('lets components use the rules’ types and constants', async () => {
  expect(
    await restrictionsIn(
      'components/a.tsx',
      "import { SPIKE_MGDL, type Level } from '@/lib/glucose/readings/tally';",
    ),
  ).toBe(0);
});

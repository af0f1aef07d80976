import { parseArgs } from 'node:util';
import { parseDateKey, type DayNumber } from '@/lib/format/dates';
import { parseDecimal } from '@/lib/format/numbers';
import { MINUTE_MS } from '@/lib/glucose/calendar';
import { loadMonthBefore } from '@/lib/storage/snapshot';
import { runCommand } from '@/scripts/support/command';
import { headlessApp, type HeadlessApp } from '@/scripts/support/headlessApp';
import { folderStorage } from '@/scripts/support/nodeStorage';
import { parseTime, readTrace } from '@/scripts/support/trace';
import { summarise } from './summary';
import { summaryAsText } from './text';

const USAGE =
  'Usage: npm run -s replay -- FILE --at TIME [--from TIME --every MINUTES] [--prefer SOURCE] [--leave-out DATE,DATE] [--store FOLDER] [--json]';

function parseDate(text: string): DayNumber {
  const date = parseDateKey(text);
  if (date === null) throw new Error(`--leave-out holds "${text}", not a date such as 2026-06-10.`);
  return date;
}

async function prefer(
  app: HeadlessApp,
  source: string,
  samples: readonly { source: string }[],
): Promise<void> {
  const stored = await app.sync.read(({ sources }) => sources.names());
  const known = new Set([...stored.keys(), ...samples.map((sample) => sample.source)]);
  if (!known.has(source))
    throw new Error(`--prefer is "${source}", not one of the sources: ${[...known].join(', ')}.`);
  await app.storage.settings.change({ preferredSource: source });
}

runCommand(async () => {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      at: { type: 'string' },
      from: { type: 'string' },
      every: { type: 'string' },
      prefer: { type: 'string' },
      'leave-out': { type: 'string', default: '' },
      store: { type: 'string' },
      json: { type: 'boolean' },
    },
  });
  if (positionals.length !== 1 || !values.at) throw new Error(USAGE);
  const at = parseTime(values.at, '--at').epochMs;
  const from = values.from ? parseTime(values.from, '--from').epochMs : at;
  const every = values.every === undefined ? Infinity : (parseDecimal(values.every) ?? 0);
  if (from > at) throw new Error('--from must not be after --at.');
  if (every < 1) throw new Error(`--every is "${values.every}", not a number of minutes from 1 up.`);

  const leftOut = values['leave-out']
    .split(/[,;\s]+/)
    .filter(Boolean)
    .map(parseDate);

  const samples = readTrace(positionals[0]);
  const storage = values.store === undefined ? undefined : folderStorage(values.store);
  if ((await storage?.settings.load())?.askingAgain) {
    console.error(
      'The stored range, unit or wake times are damaged. The app would keep the readings and ask again; this run accepts what Setup offers.',
    );
  }
  const app = await headlessApp(samples, storage);
  for (let time = from; time < at; time += every * MINUTE_MS) await app.syncAt(time);
  if (values.prefer !== undefined) await prefer(app, values.prefer.trim(), samples);
  for (const date of leftOut) await app.sync.save({ of: 'day', date, leftOut: true });
  const started = performance.now();
  const failure = (await app.syncAt(at))?.failure;
  const syncMs = performance.now() - started;
  if (failure) console.error(`The last sync could not read everything: ${failure}.`);

  const snapshot = await app.snapshot();
  const summary = summarise(
    snapshot,
    await app.sync.read((records) => loadMonthBefore(records, snapshot)),
    at,
  );
  const text = `${summaryAsText(summary)}\n\nThe last sync took ${syncMs.toFixed(1)} ms.`;
  console.log(values.json ? JSON.stringify({ ...summary, syncMs }) : text);
});

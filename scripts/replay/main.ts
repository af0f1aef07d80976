import { parseArgs } from 'node:util';
import { parseDecimal } from '@/lib/format/numbers';
import { MINUTE_MS } from '@/lib/glucose/calendar';
import { runCommand } from '@/scripts/support/command';
import { headlessApp } from '@/scripts/support/headlessApp';
import { parseTime, readTrace } from '@/scripts/support/trace';
import { summarise, summaryAsText } from './summary';

const USAGE = 'Usage: npm run -s replay -- FILE --at TIME [--from TIME --every MINUTES] [--json]';

runCommand(async () => {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      at: { type: 'string' },
      from: { type: 'string' },
      every: { type: 'string' },
      json: { type: 'boolean' },
    },
  });
  if (positionals.length !== 1 || !values.at) throw new Error(USAGE);
  const at = parseTime(values.at, '--at').epochMs;
  const from = values.from ? parseTime(values.from, '--from').epochMs : at;
  const every = values.every === undefined ? Infinity : (parseDecimal(values.every) ?? 0);
  if (from > at) throw new Error('--from must not be after --at.');
  if (every < 1) throw new Error(`--every is "${values.every}", not a number of minutes from 1 up.`);

  const app = await headlessApp(readTrace(positionals[0]));
  for (let time = from; time < at; time += every * MINUTE_MS) await app.syncAt(time);
  const started = performance.now();
  const failure = await app.syncAt(at);
  const syncMs = performance.now() - started;
  if (failure) console.error(`The last sync could not read everything: ${failure}.`);

  const summary = summarise(await app.snapshot(), at);
  const text = `${summaryAsText(summary)}\n\nThe last sync took ${syncMs.toFixed(1)} ms.`;
  console.log(values.json ? JSON.stringify({ ...summary, syncMs }) : text);
});

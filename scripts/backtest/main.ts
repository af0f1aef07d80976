import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { parseArgs } from 'node:util';
import { toDateKey } from '@/lib/format/dates';
import { formatCount } from '@/lib/format/numbers';
import { runCommand } from '@/scripts/support/command';
import { readTrace } from '@/scripts/support/trace';
import { casesIn, type Case } from './cases';
import { errorsOf, meanErrors, type Errors } from './measures';
import { dayAheadOf, outlookOf, profileOf, type Prediction } from './methods';

function printRow(name: string, cells: string[]): void {
  console.log(name.padEnd(24) + cells.map((cell) => cell.padStart(21)).join(''));
}

const isDaytimeStart = ({ window, midway }: Case): boolean => window !== 'overnight' && !midway;

const GROUPS: Record<string, (one: Case) => boolean> = {
  'daytime windows, at their start': isDaytimeStart,
  'daytime windows, from halfway': ({ window, midway }) => window !== 'overnight' && midway,
  'nights, at their start': ({ window, midway }) => window === 'overnight' && !midway,
  'nights, from halfway': ({ window, midway }) => window === 'overnight' && midway,
};

function printSummary(group: string, cases: readonly Case[]): void {
  if (cases.length === 0) return;
  const profiles = cases.map(profileOf);
  const outlooks = cases.map(outlookOf);
  // Where a method has nothing to say, it is scored as the profile.
  const judge = (predictions: (Prediction | null)[]): Errors =>
    meanErrors(cases.map((one, i) => errorsOf(predictions[i] ?? profiles[i], one)));
  const profile = judge(profiles);
  const outlook = judge(outlooks);
  const withheld = outlooks.filter((prediction) => !prediction).length;

  console.log(
    `${formatCount(cases.length)} cases (${group}); the outlook is withheld in ${formatCount(withheld)}.\n`,
  );
  printRow('Method', ['Time-in-range error', 'Spike Brier', 'Range loss', 'In band']);
  const rows = {
    '14-day profile': profile,
    'Day-ahead forecast': judge(cases.map(dayAheadOf)),
    Outlook: outlook,
  };
  for (const [name, { tirError, spikeBrier, rangeLoss, inBand }] of Object.entries(rows)) {
    printRow(name, [
      tirError.toFixed(2),
      spikeBrier.toFixed(4),
      rangeLoss.toFixed(2),
      `${(inBand * 100).toFixed(1)}%`,
    ]);
  }
  const compared = ['tirError', 'spikeBrier', 'rangeLoss'] as const;
  printRow(
    'Outlook against profile',
    compared.map((measure) => `${(outlook[measure] / profile[measure]).toFixed(3)}×`),
  );
  console.log();
}

runCommand(() => {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { rows: { type: 'boolean' } },
  });
  if (positionals.length !== 1) throw new Error('Usage: npm run -s backtest -- FOLDER [--rows]');
  // A trace's +00:00 is its real offset, and must not give way to this computer's zone.
  process.env.TZ = 'UTC';
  const [folder] = positionals;
  const files = readdirSync(folder).filter((file) => /\.csv$/i.test(file));
  if (files.length === 0) throw new Error(`${folder} holds no .csv file.`);
  const cases = files
    .sort()
    .flatMap((file) => casesIn(readTrace(join(folder, file))).map((one) => ({ ...one, file })));
  if (!values.rows) {
    if (cases.length === 0)
      throw new Error('No window could be judged: a trace needs more than 7 usable days.');
    return Object.entries(GROUPS).forEach(([group, holds]) => printSummary(group, cases.filter(holds)));
  }
  for (const one of cases.filter(isDaytimeStart)) {
    const outlook = outlookOf(one);
    const { file, date, window } = one;
    if (outlook) console.log(JSON.stringify({ file, date: toDateKey(date), window, ...outlook }));
  }
});

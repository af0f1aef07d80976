import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { runCommand } from './support/command';
import { runExpo } from './support/expo';

const FOLDER = 'dist/phones';

/** Text that only the preview's stand-ins hold. */
const SAMPLE_DATA_MARKS = ['Sample CGM', 'Sample data', 'FakeHealthSource'];

runCommand(() => {
  // Hermes' compiler is not built for Arm Linux.
  const bytecode = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
  runExpo(['export', '--platform', 'ios', '--platform', 'android', '--output-dir', FOLDER, ...bytecode]);
  for (const platform of ['ios', 'android']) {
    const folder = join(FOLDER, '_expo/static/js', platform);
    const bundle = readFileSync(join(folder, readdirSync(folder)[0]));
    const mark = SAMPLE_DATA_MARKS.find((text) => bundle.includes(text));
    if (mark) throw new Error(`The ${platform} bundle holds sample data: "${mark}".`);
  }
});

import { execFileSync } from 'node:child_process';
import { readdirSync, rmSync } from 'node:fs';
import { runCommand } from './support/command';

const AUTOLINKING = 'node_modules/expo-modules-autolinking/bin/expo-modules-autolinking.js';
const CODEGEN = 'node_modules/react-native/scripts/generate-codegen-artifacts.js';

function node(...args: string[]): string {
  return execFileSync(process.execPath, args, { encoding: 'utf8' });
}

/** The steps of a native build that need no SDK. */
runCommand(() => {
  for (const platform of ['ios', 'android']) {
    // `verify` only warns of duplicates, and still exits with 0.
    const { duplicates } = JSON.parse(node(AUTOLINKING, 'verify', '--platform', platform, '--json'));
    const names = duplicates.map(({ name }: { name: string }) => name);
    if (names.length > 0)
      throw new Error(`Native modules installed twice for ${platform}: ${names.join(', ')}.`);

    const folder = `dist/codegen/${platform}`;
    rmSync(folder, { recursive: true, force: true });
    node(CODEGEN, '--path', '.', '--targetPlatform', platform, '--outputPath', folder);
    console.log(
      `${platform}: modules link, and codegen wrote ${readdirSync(folder, { recursive: true }).length} entries.`,
    );
  }
});

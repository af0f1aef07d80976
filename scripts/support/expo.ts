import { execFileSync } from 'node:child_process';
import { createRequire } from 'node:module';
import { resolve } from 'node:path';

const CLI = createRequire(resolve('package.json')).resolve('expo/bin/cli');

/** Runs Expo's command line without its calls home, which none of the project's uses need. */
export function runExpo(args: string[], options: { cwd?: string; quiet?: boolean } = {}): void {
  const env = {
    ...process.env,
    CI: '1',
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    NODE_ENV: undefined as never,
  };
  execFileSync(process.execPath, [CLI, ...args], {
    cwd: options.cwd,
    env,
    stdio: options.quiet ? 'pipe' : 'inherit',
  });
}

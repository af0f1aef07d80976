import { cpSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { withDangerousMod, type ConfigPlugin } from 'expo/config-plugins';

/** Copies plugins/android into the app's main source set, and adds the Privacy screen's text for PrivacyActivity. */
const withAndroidFiles: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    (mod) => {
      const { projectRoot, platformProjectRoot } = mod.modRequest;
      const main = join(platformProjectRoot, 'app/src/main');
      cpSync(join(projectRoot, 'plugins/android'), main, { recursive: true });
      const policy: { title: string; text: string }[] = JSON.parse(
        readFileSync(join(projectRoot, 'assets/privacyPolicy.json'), 'utf8'),
      );
      const parts = policy.map(({ title, text }) => `${title}\n${text}`);
      mkdirSync(join(main, 'assets'), { recursive: true });
      writeFileSync(
        join(main, 'assets/privacy.txt'),
        [`${config.name}: privacy`, ...parts, `Contact\n${config.extra?.supportAddress}`].join('\n\n'),
      );
      return mod;
    },
  ]);

export default withAndroidFiles;

import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import {
  AndroidConfig,
  withAndroidManifest,
  withAppDelegate,
  withDangerousMod,
  withPlugins,
  type ConfigPlugin,
} from 'expo/config-plugins';

const EXCLUSIONS = ['root', 'file', 'database', 'sharedpref', 'external']
  .map((domain) => `    <exclude domain="${domain}" path="." />`)
  .join('\n');

const EXTRACTION_RULES = `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
  <cloud-backup>
${EXCLUSIONS}
  </cloud-backup>
  <device-transfer>
${EXCLUSIONS}
  </device-transfer>
</data-extraction-rules>
`;

const EXCLUDE_DATABASE_FOLDER = `
    // Keeps glucose data out of iCloud and computer backups.
    var databaseFolder = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
      .appendingPathComponent("SQLite", isDirectory: true)
    var backupValues = URLResourceValues()
    backupValues.isExcludedFromBackup = true
    try? FileManager.default.createDirectory(at: databaseFolder, withIntermediateDirectories: true)
    try? databaseFolder.setResourceValues(backupValues)
`;

const LAUNCH_METHOD = /didFinishLaunchingWithOptions[^{]*\{/;

/** expo-sqlite cannot exclude its folder, so the app delegate does, before the database opens. */
const withoutIosBackups: ConfigPlugin = (config) =>
  withAppDelegate(config, (mod) => {
    const { contents } = mod.modResults;
    if (!LAUNCH_METHOD.test(contents))
      throw new Error('No launch method in the app delegate to keep the database out of backups.');
    if (!contents.includes(EXCLUDE_DATABASE_FOLDER)) {
      mod.modResults.contents = contents.replace(LAUNCH_METHOD, (start) => start + EXCLUDE_DATABASE_FOLDER);
    }
    return mod;
  });

/** From Android 12, `allowBackup: false` no longer stops a transfer to another phone. */
const withExtractionRules: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    (mod) => {
      const folder = join(mod.modRequest.platformProjectRoot, 'app/src/main/res/xml');
      mkdirSync(folder, { recursive: true });
      writeFileSync(join(folder, 'no_backups.xml'), EXTRACTION_RULES);
      return mod;
    },
  ]);

const withExtractionRulesInManifest: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults).$['android:dataExtractionRules'] =
      '@xml/no_backups';
    return mod;
  });

const withoutBackups: ConfigPlugin = (config) =>
  withPlugins(config, [withoutIosBackups, withExtractionRules, withExtractionRulesInManifest]);

export default withoutBackups;

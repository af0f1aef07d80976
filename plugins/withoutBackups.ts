import { AndroidConfig, withAndroidManifest, withAppDelegate, type ConfigPlugin } from 'expo/config-plugins';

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
  withAndroidManifest(config, (mod) => {
    AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults).$['android:dataExtractionRules'] =
      '@xml/no_backups';
    return mod;
  });

const withoutBackups: ConfigPlugin = (config) => withExtractionRules(withoutIosBackups(config));

export default withoutBackups;

import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import policy from '@/assets/privacyPolicy.json';
import { runExpo } from '@/scripts/support/expo';

let project;
const read = (path) => readFileSync(join(project, path), 'utf8');
const matches = (text, pattern) => [...text.matchAll(pattern)].map(([, found]) => found).sort();

// In a copy, so that a developer's own ios and android folders stay as they are.
beforeAll(() => {
  project = mkdtempSync(join(tmpdir(), 'prebuild-'));
  for (const entry of ['app.config.ts', 'package.json', 'assets', 'plugins'])
    cpSync(entry, join(project, entry), { recursive: true });
  symlinkSync(resolve('node_modules'), join(project, 'node_modules'), 'junction');
  runExpo(['prebuild', '--no-install'], { cwd: project, quiet: true });
}, 180_000);

afterAll(() => rmSync(project, { recursive: true }));

describe('the iOS project', () => {
  const file = (name) => read(`ios/GlucoseForecast/${name}`);

  it('is entitled to HealthKit alone: no push, no background delivery', () => {
    expect(matches(file('GlucoseForecast.entitlements'), /<key>(.+?)</g)).toEqual([
      'com.apple.developer.healthkit',
    ]);
  });

  it('explains its use of health data, and asks for nothing else', () => {
    const plist = file('Info.plist');
    expect(plist).toMatch(
      /NSHealthShareUsageDescription<\/key>\s*<string>Your blood glucose.*stay on this phone/,
    );
    expect(plist).toMatch(/NSHealthUpdateUsageDescription<\/key>\s*<string>This app never writes/);
    // The development client's local-network text is stripped from release builds by a build phase.
    expect(matches(plist, /<key>NS(\w+)UsageDescription/g)).toEqual([
      'HealthShare',
      'HealthUpdate',
      'LocalNetwork',
    ]);
    expect(read('ios/GlucoseForecast.xcodeproj/project.pbxproj')).toContain(
      'Strip Local Network Keys for Release',
    );
    expect(plist).not.toContain('remote-notification');
    expect(plist).toContain('<string>processing</string>');
  });

  it('adopts scenes, and stays left to right', () => {
    expect(file('Info.plist')).toMatch(/UIApplicationSceneManifest[^]*EXExpoAppSceneDelegate/);
    expect(file('AppDelegate.swift')).toContain('ExpoReactNativeFactoryProvider');
    expect(file('Info.plist')).toMatch(/ExpoLocalization_supportsRTL<\/key>\s*<false/);
  });

  it('keeps the database folder out of backups before React Native starts', () => {
    expect(file('AppDelegate.swift')).toMatch(
      /didFinishLaunchingWithOptions[^]*"SQLite"[^]*isExcludedFromBackup = true[^]*setResourceValues[^]*ReactNativeDelegate\(\)/,
    );
  });
});

describe('the Android project', () => {
  const manifest = (variant = 'main') => read(`android/app/src/${variant}/AndroidManifest.xml`);

  it('asks to read glucose and to vibrate, and keeps the network permission that background tasks need', () => {
    expect(
      matches(manifest(), /<uses-permission android:name="android\.permission\.([^"]+)"\s*\/>/g),
    ).toEqual(['INTERNET', 'VIBRATE', 'health.READ_BLOOD_GLUCOSE', 'health.READ_HEALTH_DATA_IN_BACKGROUND']);
    expect(() => manifest('release')).toThrow('ENOENT');
    expect(matches(manifest(), /name="[\w.]+\.(\w+)"[^>]*tools:node="remove"/g)).toEqual(
      expect.arrayContaining([
        'READ_EXTERNAL_STORAGE',
        'WRITE_EXTERNAL_STORAGE',
        'SYSTEM_ALERT_WINDOW',
        'RECEIVE',
      ]),
    );
  });

  it('is left out of cloud backups and phone-to-phone transfers', () => {
    expect(manifest()).toContain('android:allowBackup="false"');
    expect(manifest()).toContain('android:dataExtractionRules="@xml/no_backups"');
    const rules = read('android/app/src/main/res/xml/no_backups.xml');
    for (const kind of ['cloud-backup', 'device-transfer']) {
      expect(matches(rules.split(kind)[1], /exclude domain="(\w+)"/g)).toEqual([
        'database',
        'external',
        'file',
        'root',
        'sharedpref',
      ]);
    }
  });

  it('meets Health Connect’s requirements', () => {
    expect(read('android/gradle.properties')).toContain('android.minSdkVersion=26');
  });

  it('shows the privacy policy for both of Health Connect’s intents, outside the main activity', () => {
    const activity = 'glucoseforecast.privacy.PrivacyActivity';
    const handlersOf = (action) =>
      manifest()
        .split('<activity')
        .filter((part) => part.includes(action));
    expect(handlersOf('ACTION_SHOW_PERMISSIONS_RATIONALE')).toEqual([
      expect.stringContaining(`name="${activity}"`),
    ]);
    expect(handlersOf('action.VIEW_PERMISSION_USAGE')).toEqual([
      expect.stringContaining(`targetActivity="${activity}"`),
    ]);
    expect(read(`android/app/src/main/java/${activity.replaceAll('.', '/')}.java`)).toContain(
      'open("privacy.txt")',
    );
    for (const { text } of policy) expect(read('android/app/src/main/assets/privacy.txt')).toContain(text);
  });

  it('stays left to right', () => {
    expect(read('android/app/src/main/res/values/strings.xml')).toMatch(
      /ExpoLocalization_supportsRTL"[^>]*>false</,
    );
  });
});

import type { ExpoConfig } from 'expo/config';

/** Both must be set before publishing. */
const APP_ID = 'example.glucoseforecast.companion';
const SUPPORT_ADDRESS = 'support@glucose-forecast-companion.example';

const ACCENT = '#1F7A68';

/**
 * Added by Expo's template or by libraries, for features that the app does not have.
 * INTERNET stays: without it Android reports no network, and the background task never runs.
 */
const UNUSED_PERMISSIONS = [
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'com.google.android.c2dm.permission.RECEIVE',
  // expo-notifications brings a library for launcher badges, which asks for these.
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

const config: ExpoConfig = {
  name: 'Glucose Forecast',
  slug: 'glucose-forecast-companion',
  scheme: 'glucoseforecast',
  version: '1.1.0',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  extra: { supportAddress: SUPPORT_ADDRESS },
  ios: { bundleIdentifier: APP_ID, config: { usesNonExemptEncryption: false } },
  android: {
    package: APP_ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: ACCENT,
    },
    permissions: [
      'android.permission.health.READ_BLOOD_GLUCOSE',
      'android.permission.health.READ_HEALTH_DATA_IN_BACKGROUND',
    ],
    blockedPermissions: UNUSED_PERMISSIONS,
  },
  web: { output: 'single', favicon: './assets/icon.png' },
  experiments: { reactCompiler: true },
  plugins: [
    // Listed first so that it runs last, after expo-notifications has added its entitlement.
    './plugins/withoutPush.ts',
    './plugins/withoutBackups.ts',
    './plugins/withPrivacyActivity.ts',
    './plugins/withAndroidFiles.ts',
    'expo-router',
    'expo-background-task',
    'expo-mail-composer',
    // Charts, and taps on them, run from left to right.
    ['expo-localization', { supportsRTL: false }],
    // Without scene support, an app built with Xcode 27 crashes at launch.
    ['expo-build-properties', { android: { minSdkVersion: 26 }, ios: { enableSceneSupport: true } }],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: ACCENT }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 160,
        backgroundColor: '#F2F8F6',
        dark: { backgroundColor: '#0E1614' },
      },
    ],
    [
      '@kingstinct/react-native-healthkit',
      {
        background: false,
        NSHealthShareUsageDescription:
          'Your blood glucose readings are used to make your forecast, heatmap and scores. They stay on this phone.',
        // App Store upload demands this text even of an app that only reads.
        NSHealthUpdateUsageDescription: 'This app never writes to Apple Health.',
      },
    ],
  ],
};

export default config;

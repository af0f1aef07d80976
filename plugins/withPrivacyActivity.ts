import { AndroidConfig, withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins';

const ACTIVITY = 'glucoseforecast.privacy.PrivacyActivity';

function named(name: string): { $: { 'android:name': string } }[] {
  return [{ $: { 'android:name': name } }];
}

/**
 * Answers Health Connect's privacy-policy link, in place of react-native-health-connect's own plugin.
 * That one points the link at the main activity, which is `singleTask` and so would close the permission dialog.
 */
const withPrivacyActivity: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    const others = (application.activity ?? []).filter(({ $ }) => $['android:name'] !== ACTIVITY);
    const upToAndroid13 = {
      $: { 'android:name': ACTIVITY, 'android:exported': 'true' },
      'intent-filter': [{ action: named('androidx.health.ACTION_SHOW_PERMISSIONS_RATIONALE') }],
    };
    const fromAndroid14 = {
      $: {
        'android:name': 'ViewPermissionUsageActivity',
        'android:exported': 'true',
        'android:targetActivity': ACTIVITY,
        'android:permission': 'android.permission.START_VIEW_PERMISSION_USAGE',
      },
      'intent-filter': [
        {
          action: named('android.intent.action.VIEW_PERMISSION_USAGE'),
          category: named('android.intent.category.HEALTH_PERMISSIONS'),
        },
      ],
    };
    Object.assign(application, { activity: [...others, upToAndroid13], 'activity-alias': [fromAndroid14] });
    return mod;
  });

export default withPrivacyActivity;

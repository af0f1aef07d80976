import { openURL } from 'expo-linking';
import * as HealthConnect from 'react-native-health-connect';
import { createHealthConnectSource } from './healthConnect';
import type { HealthStore } from './types';

const PLAY_STORE_PAGE = 'market://details?id=com.google.android.apps.healthdata';

export const healthStore: HealthStore = {
  kind: 'healthConnect',
  source: createHealthConnectSource(HealthConnect),
  async openSettings() {
    const installed =
      (await HealthConnect.getSdkStatus()) === HealthConnect.SdkAvailabilityStatus.SDK_AVAILABLE;
    if (installed) HealthConnect.openHealthConnectSettings();
    else await openURL(PLAY_STORE_PAGE);
  },
};

import * as HealthKit from '@kingstinct/react-native-healthkit';
import { openSettings } from 'expo-linking';
import { createHealthKitSource } from './healthKit';
import type { HealthStore } from './types';

export const healthStore: HealthStore = {
  kind: 'appleHealth',
  source: createHealthKitSource(HealthKit),
  openSettings,
};

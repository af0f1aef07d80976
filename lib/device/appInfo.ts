import Constants from 'expo-constants';

export interface AppInfo {
  name: string;
  version: string;
  supportAddress: string;
}

export function appInfo(): AppInfo {
  const { name, version = '', extra } = Constants.expoConfig!;
  return { name, version, supportAddress: extra?.supportAddress };
}

import { selectionAsync } from 'expo-haptics';

/** Not every device can, and nothing depends on it. */
export function hapticTick(): void {
  selectionAsync().catch(() => {});
}

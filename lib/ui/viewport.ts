import { useWindowDimensions } from 'react-native';

/** The phone's text size setting, and the width that the app has. */
export function useViewport(): { textScale: number; width: number } {
  const { fontScale, width } = useWindowDimensions();
  return { textScale: fontScale, width };
}

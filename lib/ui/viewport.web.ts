import { useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { PREVIEW_WIDTH } from './tokens';

/** The browser's font size setting stands in for the phone's. */
export function useViewport(): { textScale: number; width: number } {
  const [textScale] = useState(() => parseFloat(getComputedStyle(document.documentElement).fontSize) / 16);
  return { textScale, width: Math.min(useWindowDimensions().width, PREVIEW_WIDTH) };
}

import { useCallback, useEffect, useRef, type RefObject } from 'react';
import type { ScrollView, View } from 'react-native';
import { GAP } from '@/lib/ui/tokens';
import type { Scrolling } from './Page';

/**
 * Scrolls a page just far enough to show one view, whenever `key` changes or the page is resized.
 * Returns the ref for that view, and the props for the page.
 */
export function useKeptInView(key: string | null): [RefObject<View | null>, Scrolling] {
  const target = useRef<View>(null);
  const page = useRef<ScrollView>(null);
  const offset = useRef(0);

  const reveal = useCallback(() => {
    target.current?.measureInWindow((_x, top, _width, height) =>
      page.current?.getNativeScrollRef()?.measureInWindow((_pageX, pageTop, _pageWidth, pageHeight) => {
        const above = Math.min(0, top - GAP.small - pageTop);
        const below = Math.max(0, top + height + GAP.small - pageTop - pageHeight);
        if (above || below) page.current?.scrollTo({ y: offset.current + above + below, animated: false });
      }),
    );
  }, []);

  useEffect(reveal, [reveal, key]);
  return [
    target,
    {
      ref: page,
      onLayout: reveal,
      scrollEventThrottle: 16,
      onScroll: ({ nativeEvent }) => void (offset.current = nativeEvent.contentOffset.y),
    },
  ];
}

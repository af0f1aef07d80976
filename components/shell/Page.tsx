import type { ReactElement, ReactNode, Ref } from 'react';
import { KeyboardAvoidingView, Platform, ScrollView, View, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { stylesFor } from '@/lib/ui/look';
import { GAP } from '@/lib/ui/tokens';

export const usePageStyles = stylesFor(({ palette }) => ({
  page: { flex: 1, backgroundColor: palette.page },
  content: { padding: GAP.large, paddingTop: GAP.tight, gap: GAP.medium, flexGrow: 1 },
}));

/** Fills the screen below the status bar, or below the header if there is one. */
export function PageFrame({
  underHeader,
  children,
}: {
  underHeader?: boolean;
  children: ReactNode;
}): ReactElement {
  const { top } = useSafeAreaInsets();
  return <View style={[usePageStyles().page, { paddingTop: underHeader ? 0 : top }]}>{children}</View>;
}

export interface Scrolling extends Pick<ScrollViewProps, 'onLayout' | 'onScroll' | 'scrollEventThrottle'> {
  ref?: Ref<ScrollView>;
}

interface PageProps extends Scrolling, Pick<ScrollViewProps, 'refreshControl' | 'children'> {
  headerHeight?: number;
  /** Stays in view while the rest scrolls. */
  bottom?: ReactNode;
  /** The tab bar already keeps clear of the home bar. */
  aboveTabs?: boolean;
}

export function Page({ headerHeight, bottom, aboveTabs, ...scroll }: PageProps): ReactElement {
  const styles = usePageStyles();
  const insets = useSafeAreaInsets();
  return (
    <PageFrame underHeader={headerHeight !== undefined}>
      {/* iOS insets the scroll view itself; Android, drawn edge to edge, no longer resizes the window. */}
      <KeyboardAvoidingView
        enabled={Platform.OS === 'android'}
        behavior="padding"
        keyboardVerticalOffset={headerHeight}
        style={styles.page}
      >
        <ScrollView
          automaticallyAdjustKeyboardInsets
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="interactive"
          tabIndex={Platform.OS === 'web' ? 0 : undefined}
          contentContainerStyle={[
            styles.content,
            { paddingBottom: GAP.wide + (aboveTabs ? 0 : insets.bottom) },
          ]}
          {...scroll}
        />
      </KeyboardAvoidingView>
      {bottom}
    </PageFrame>
  );
}

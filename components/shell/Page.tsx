import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Platform, ScrollView, View, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { stylesFor } from '@/lib/ui/look';
import { GAP } from '@/lib/ui/tokens';

export const usePageStyles = stylesFor(({ palette }) => ({
  page: { flex: 1, backgroundColor: palette.page },
  content: { padding: GAP.large, paddingTop: GAP.tight, gap: GAP.medium, flexGrow: 1 },
}));

/** Fills the screen below the status bar. */
export function PageFrame({ children }: { children: ReactNode }): ReactElement {
  return <View style={[usePageStyles().page, { paddingTop: useSafeAreaInsets().top }]}>{children}</View>;
}

interface PageProps extends Pick<ScrollViewProps, 'refreshControl' | 'children'> {
  /** These stay in view while the rest scrolls. */
  top?: ReactNode;
  bottom?: ReactNode;
  /** The tab bar already keeps clear of the home bar. */
  aboveTabs?: boolean;
}

export function Page({ top, bottom, aboveTabs, ...scroll }: PageProps): ReactElement {
  const styles = usePageStyles();
  const insets = useSafeAreaInsets();
  return (
    <PageFrame>
      {top}
      {/* iOS insets the scroll view itself; Android, drawn edge to edge, no longer resizes the window. */}
      <KeyboardAvoidingView enabled={Platform.OS === 'android'} behavior="padding" style={styles.page}>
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

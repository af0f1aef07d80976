import { router, Stack } from 'expo-router';
import { useHeaderHeight } from 'expo-router/react-navigation';
import { useMemo, type ComponentProps, type ReactElement, type ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { IconButton } from '@/components/common/buttons';
import { Message } from '@/components/common/Message';
import { NOTHING_DELETED } from '@/components/common/wording';
import { useLook } from '@/lib/ui/look';
import { TYPE_SCALE, TYPEFACE } from '@/lib/ui/tokens';
import { Page } from './Page';

/** A screen opened by a link or a reload has nothing behind it. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

/** The header has one line, so its title grows only as far as the longest still fits. */
export function useHeaderFontSize(): number {
  const { scale, contentWidth } = useLook();
  return Math.min(TYPE_SCALE.lead[0] * scale, contentWidth / 17);
}

export function useStackOptions(): ComponentProps<typeof Stack>['screenOptions'] {
  const { palette } = useLook();
  return {
    contentStyle: { backgroundColor: palette.page },
    headerStyle: { backgroundColor: palette.page },
    headerShadowVisible: false,
    headerTitleAlign: 'center',
    headerTitleStyle: { fontFamily: TYPEFACE.bold, fontSize: useHeaderFontSize(), color: palette.ink },
    headerLeft: () => <IconButton icon="arrow-back" label="Back" onPress={goBack} />,
    title: '',
  };
}

/** A screen above the tabs. `title` replaces the route's own; one that draws itself must be memoised. */
export function SubPage({
  title,
  children,
}: {
  title?: string | (() => ReactElement);
  children: ReactNode;
}): ReactElement {
  const options = useMemo(() => ({ headerTitle: title }), [title]);
  return (
    <Page headerHeight={useHeaderHeight()}>
      {title ? <Stack.Screen options={options} /> : null}
      {children}
    </Page>
  );
}

/** Stands in for a page's content until that has been read from storage. */
export function Pending({ failed }: { failed: boolean }): ReactElement {
  const { palette } = useLook();
  if (!failed)
    return <ActivityIndicator aria-label="Loading" color={palette.accent} style={{ margin: 48 }} />;
  return (
    <Message
      icon="alert-circle-outline"
      title="This could not be read"
      text={`${NOTHING_DELETED} Go back and open it again.`}
    />
  );
}

export function MissingPage(): ReactElement {
  return (
    <SubPage title="Not found">
      <Message
        icon="compass-outline"
        title="There is nothing here"
        text="The link may be out of date. Go back to find your day."
      />
    </SubPage>
  );
}

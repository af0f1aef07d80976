import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { IconButton } from '@/components/common/buttons';
import { FILL, Row } from '@/components/common/layout';
import { Message } from '@/components/common/Message';
import { Heading } from '@/components/common/Txt';
import { useLook } from '@/lib/ui/look';
import { CONTROL_HEIGHT, GAP } from '@/lib/ui/tokens';
import { Page } from './Page';

const BAR = {
  minHeight: CONTROL_HEIGHT,
  paddingLeft: GAP.tight,
  paddingRight: GAP.large,
  paddingTop: GAP.tight,
};

/** A screen opened by a link or a reload has nothing behind it. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

/** A screen above the tabs, with its way back. */
export function SubPage({ title, children }: { title: string; children: ReactNode }): ReactElement {
  const bar = (
    <Row gap="tight" style={BAR}>
      <IconButton icon="arrow-back" label="Back" onPress={goBack} />
      <Heading size="lead" style={FILL}>
        {title}
      </Heading>
    </Row>
  );
  return <Page top={bar}>{children}</Page>;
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
      text="Nothing has been deleted. Go back and open it again."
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

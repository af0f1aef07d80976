import { useEffect, useRef, type ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { useFormats } from '@/components/common/formats';
import { Column, Row } from '@/components/common/layout';
import { Note, Overline } from '@/components/common/Txt';
import type { WindowStatus } from '@/lib/glucose/forecast/windowStatus';
import { useLook } from '@/lib/ui/look';
import { GAP } from '@/lib/ui/tokens';
import { ForecastTile, TILE_WIDTH } from './ForecastTile';

/** The strip runs to the screen's edges, and leaves room for the tiles' shadows. */
const STRIP = { marginHorizontal: -GAP.large, marginBottom: -GAP.medium, flexGrow: 0 };
const TILES = {
  paddingHorizontal: GAP.large,
  paddingTop: GAP.small,
  paddingBottom: GAP.large,
  gap: GAP.small,
};

/** How much of the tile before the current one stays in view. */
const PEEK = 10;

export function ForecastStrip({ windows }: { windows: WindowStatus[] }): ReactElement {
  const strip = useRef<ScrollView>(null);
  const { scale } = useLook();
  const current = windows.findIndex(({ phase }) => phase === 'now');
  const x = Math.max(0, current * (TILE_WIDTH * scale + GAP.small) - PEEK);
  const showCurrent = (): void => strip.current?.scrollTo({ x, animated: false });
  useEffect(showCurrent, [x]);
  return (
    <Column gap="none" style={{ marginTop: GAP.tight }}>
      <Row wrap spread style={{ rowGap: 0 }}>
        <Overline>Forecast</Overline>
        <Note style={{ flexShrink: 1 }}>Expected range, {useFormats().unitLabel}</Note>
      </Row>
      <ScrollView
        ref={strip}
        horizontal
        showsHorizontalScrollIndicator={false}
        style={STRIP}
        contentContainerStyle={TILES}
        onLayout={({ nativeEvent }) => nativeEvent.layout.width > 0 && showCurrent()}
      >
        {windows.map((status) => (
          <ForecastTile key={status.window} status={status} />
        ))}
      </ScrollView>
    </Column>
  );
}

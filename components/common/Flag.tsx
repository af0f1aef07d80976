import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useLook } from '@/lib/ui/look';
import { TYPE_SCALE, type TextSize } from '@/lib/ui/tokens';
import { Row, SHRINK } from './layout';
import { Mark } from './Mark';
import { Txt } from './Txt';

const KINDS = {
  low: { points: 'down', mark: 'lowLine', ink: 'alertInk' },
  high: { points: 'up', mark: 'highLine', ink: 'warnInk' },
} as const;

/** Words about a low or a spike, behind the triangle that marks one everywhere. */
export function Flag({
  kind,
  size = 'small',
  children,
}: {
  kind: keyof typeof KINDS;
  size?: TextSize;
  children: ReactNode;
}): ReactElement {
  const { palette, scale } = useLook();
  const { points, mark, ink } = KINDS[kind];
  return (
    <Row gap="tight" style={{ alignItems: 'flex-start', flexShrink: 1 }}>
      <View style={{ height: TYPE_SCALE[size][1] * scale, justifyContent: 'center' }}>
        <Mark points={points} colour={palette[mark]} size={10 * scale} />
      </View>
      <Txt bold size={size} colour={ink} style={SHRINK}>
        {children}
      </Txt>
    </Row>
  );
}

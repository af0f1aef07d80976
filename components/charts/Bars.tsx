import type { ReactElement } from 'react';
import { View } from 'react-native';
import { BarChart } from 'react-native-gifted-charts';
import { Later } from '@/components/common/Later';
import { Row } from '@/components/common/layout';
import { Note } from '@/components/common/Txt';
import { useLook } from '@/lib/ui/look';
import { GAP, TYPE_SCALE, type Colour } from '@/lib/ui/tokens';
import { BARE_CHART } from './bareChart';

interface BarsProps {
  /** From 0 to `top`. Null leaves a gap. */
  bars: { value: number | null; colour: Colour }[];
  /** Spread along the bottom, or one under each bar when there are as many. */
  labels: string[];
  summary: string;
  suffix?: string;
  /** An even number. */
  top?: number;
}

const HEIGHT = 120;

/** A bar chart that fills a card's width. */
export function Bars({ bars, labels, summary, suffix = '', top = 100 }: BarsProps): ReactElement {
  const { palette, scale, contentWidth } = useLook();
  const axisWidth = (suffix ? 44 : 32) * scale;
  const lineHeight = TYPE_SCALE.small[1] * scale;
  const width = contentWidth - 2 * GAP.large - axisWidth;
  const pitch = width / bars.length;
  const barWidth = Math.min(64, pitch * 0.72);
  const underEach = labels.length === bars.length;
  return (
    <View accessible role="img" aria-label={summary}>
      <View aria-hidden style={{ marginLeft: axisWidth, marginTop: lineHeight / 2, pointerEvents: 'none' }}>
        <View style={{ height: HEIGHT + GAP.small }}>
          {[0, top / 2, top].map((level) => (
            <View
              key={level}
              style={{
                position: 'absolute',
                top: HEIGHT * (1 - level / top),
                width,
                height: 1,
                backgroundColor: palette.divider,
              }}
            >
              <Note style={{ position: 'absolute', left: -axisWidth, top: -lineHeight / 2 }}>
                {level + suffix}
              </Note>
            </View>
          ))}
          <View style={{ position: 'absolute', left: (pitch - barWidth) / 2, width }}>
            <Later>
              <BarChart
                {...BARE_CHART}
                data={bars.map(({ value, colour }) => ({
                  value: value ?? 0,
                  frontColor: value === null ? 'transparent' : palette[colour],
                }))}
                maxValue={top}
                height={HEIGHT}
                width={width}
                barWidth={barWidth}
                spacing={pitch - barWidth}
                barBorderTopLeftRadius={Math.min(8, barWidth / 2)}
                barBorderTopRightRadius={Math.min(8, barWidth / 2)}
                minHeight={2}
                disablePress
              />
            </Later>
          </View>
        </View>
        <Row spread gap="none" style={{ alignItems: 'flex-start' }}>
          {labels.map((label, index) => (
            <Note key={index} centred style={underEach && { width: pitch }}>
              {label}
            </Note>
          ))}
        </Row>
      </View>
    </View>
  );
}

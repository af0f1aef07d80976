import { useMemo, type ReactElement } from 'react';
import { AccessibilityInfo, Platform, View, type GestureResponderEvent } from 'react-native';
import { IconButton } from '@/components/common/buttons';
import { useFormats } from '@/components/common/formats';
import { Column, Row } from '@/components/common/layout';
import { Note, Txt } from '@/components/common/Txt';
import type { WallTime } from '@/lib/glucose/calendar';
import type { GlucosePlot } from '@/lib/glucose/plot';
import { SLOT_MINUTES } from '@/lib/glucose/readings/slots';
import type { TargetRange } from '@/lib/glucose/readings/tally';
import { stylesFor, useLook } from '@/lib/ui/look';
import { CORNER, GAP, MIN_TARGET, TYPE_SCALE } from '@/lib/ui/tokens';
import { AXIS_WIDTH, PlotLayers } from './PlotLayers';
import { plotSummary, readoutText } from './plotSummary';
import { frameOf } from './scales';
import { STEP_MINUTES, useCursor } from './useCursor';

interface GlucoseChartProps {
  plot: GlucosePlot;
  range: TargetRange;
  /** Null unless it lies within the plot. */
  now: WallTime | null;
}

const DOT = 12;
const NOW_LABEL_WIDTH = 34;

const useStyles = stylesFor(({ palette, scale }) => {
  const line = TYPE_SCALE.small[1] * scale;
  return {
    plot: { paddingTop: GAP.small, marginLeft: AXIS_WIDTH * scale, paddingBottom: line + GAP.tight },
    underNow: { paddingTop: line },
    steps: { position: 'absolute', top: -GAP.medium, right: -GAP.medium },
    cursor: {
      position: 'absolute',
      top: 0,
      bottom: 0,
      width: 2,
      marginLeft: -1,
      backgroundColor: palette.accent,
    },
    now: { position: 'absolute', top: 0, bottom: 0, width: 1, backgroundColor: palette.outline },
    nowLabel: {
      position: 'absolute',
      top: -line,
      width: NOW_LABEL_WIDTH * scale,
      marginLeft: (-NOW_LABEL_WIDTH * scale) / 2,
    },
    dot: {
      position: 'absolute',
      width: DOT,
      height: DOT,
      margin: -DOT / 2,
      borderRadius: CORNER.round,
      borderWidth: 2,
      borderColor: palette.card,
      backgroundColor: palette.accent,
    },
  };
});

/** A plot that is read by touch, or step by step. It fills a card's width. */
export function GlucoseChart({ plot, range, now }: GlucoseChartProps): ReactElement {
  const styles = useStyles();
  const { scale, contentWidth } = useLook();
  const formats = useFormats();
  const width = contentWidth - 2 * GAP.large - AXIS_WIDTH * scale;
  const height = 150 + 40 * scale;
  const frame = useMemo(() => frameOf(plot, range, width, height), [plot, range, width, height]);
  const summary = useMemo(() => plotSummary(plot, formats), [plot, formats]);
  const cursor = useCursor(plot, now);
  const reading = plot.readAt(cursor.time);
  const { title, detail } = readoutText(reading, formats);
  const left = frame.x(cursor.time + SLOT_MINUTES / 2);

  function follow({ nativeEvent }: GestureResponderEvent): void {
    cursor.moveTo(plot.span.start + (nativeEvent.locationX / width) * (plot.span.end - plot.span.start));
  }

  function step(minutes: number): void {
    const next = readoutText(plot.readAt(cursor.moveTo(cursor.time + minutes)), formats);
    // iOS has no live regions.
    if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(`${next.title}. ${next.detail}`);
  }

  return (
    <Column gap="tight">
      <View>
        <Column accessible role="status" aria-live="polite" gap="none">
          <Txt bold style={{ marginRight: 2 * MIN_TARGET - GAP.medium }}>
            {title}
          </Txt>
          <Note style={{ minHeight: (plot.band.length > 0 ? 2 : 1) * TYPE_SCALE.small[1] * scale }}>
            {detail}
          </Note>
        </Column>
        <Row gap="none" style={styles.steps}>
          <IconButton repeatable icon="chevron-back" label="Earlier" onPress={() => step(-STEP_MINUTES)} />
          <IconButton repeatable icon="chevron-forward" label="Later" onPress={() => step(STEP_MINUTES)} />
        </Row>
      </View>
      <View
        accessible
        role="img"
        aria-label={summary}
        style={[styles.plot, now !== null && styles.underNow]}
        onStartShouldSetResponder={() => true}
        onResponderGrant={follow}
        onResponderMove={follow}
      >
        <View aria-hidden style={{ width, height, pointerEvents: 'none' }}>
          <PlotLayers plot={plot} range={range} frame={frame} />
          {now !== null && (
            <>
              <View style={[styles.now, { left: frame.x(now) }]} />
              <Note centred style={[styles.nowLabel, { left: frame.x(now) }]}>
                Now
              </Note>
            </>
          )}
          <View style={[styles.cursor, { left }]} />
          {reading.actual !== null && <View style={[styles.dot, { left, top: frame.y(reading.actual) }]} />}
        </View>
      </View>
    </Column>
  );
}

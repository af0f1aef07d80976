import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useFormats } from '@/components/common/formats';
import { Column, FILL, Row } from '@/components/common/layout';
import { Tappable } from '@/components/common/Tappable';
import { Note, Txt } from '@/components/common/Txt';
import { openWindow } from '@/components/shell/links';
import type { WindowStatus } from '@/lib/glucose/forecast/windowStatus';
import { stylesFor, useLook } from '@/lib/ui/look';
import { CARD_SHADOW, CORNER, GAP, MIN_TARGET } from '@/lib/ui/tokens';
import { ForecastNotes, LowWarning, RiskBadge, WeatherIcon } from './marks';
import { RangeBar, type BarScale } from './RangeBar';
import { weatherOf } from './weather';
import { hoursText, leadOf, noForecastText, spokenStatus, windowName } from './wording';

const useStyles = stylesFor(({ palette }) => ({
  tile: { borderRadius: CORNER.tile, boxShadow: CARD_SHADOW },
  sky: {
    minHeight: MIN_TARGET,
    justifyContent: 'center',
    borderRadius: CORNER.tile,
    paddingVertical: GAP.snug,
    paddingHorizontal: GAP.medium,
  },
  ring: {
    position: 'absolute',
    inset: 0,
    borderRadius: CORNER.tile,
    borderWidth: 2,
    borderColor: palette.accent,
  },
  alertRing: { borderColor: palette.alertInk },
  icon: { alignSelf: 'flex-start', marginLeft: -GAP.hair, marginVertical: GAP.tight },
}));

/** A window that is under way or still to come. */
export function ForecastTile({ status, scale }: { status: WindowStatus; scale: BarScale }): ReactElement {
  const styles = useStyles();
  const formats = useFormats();
  const { palette, cramped } = useLook();
  const { window, phase, outlook, nearLow } = status;
  const isNow = phase === 'now';
  const lead = leadOf(status);
  return (
    <Tappable label={spokenStatus(status, formats)} style={styles.tile} onPress={() => openWindow(status)}>
      <LinearGradient
        colors={[palette[weatherOf(status).sky], palette.card]}
        start={[0, 0]}
        end={[nearLow ? 1 : 0.7, 0]}
        style={styles.sky}
      >
        <LowWarning status={status} />
        <Row>
          {!cramped && (
            <View testID="tile-icon" style={styles.icon}>
              <WeatherIcon status={status} size={30} />
            </View>
          )}
          <Column gap="none" style={FILL}>
            <Row wrap gap="snug">
              {cramped && <WeatherIcon status={status} size={24} />}
              <Txt bold>{windowName(window)}</Txt>
              <Note bold={isNow} colour={isNow ? 'accentInk' : 'inkMuted'} style={{ flexGrow: 1 }}>
                {phase !== 'asleep' && hoursText(status, formats)}
              </Note>
              {lead ? (
                <Txt testID="tile-range" bold colour={nearLow ? 'inkMuted' : 'ink'}>
                  {formats.range(lead.p25, lead.p75)}
                </Txt>
              ) : (
                <Note>{noForecastText(status)}</Note>
              )}
            </Row>
            {lead && (
              <>
                <Row wrap spread gap="snug">
                  <RiskBadge status={status} />
                  <Note>{lead.inRange}</Note>
                </Row>
                <RangeBar
                  from={lead.p25}
                  to={lead.p75}
                  reading={outlook?.figures && outlook.reading?.mgdl}
                  scale={scale}
                />
              </>
            )}
            <ForecastNotes status={status} />
          </Column>
        </Row>
      </LinearGradient>
      {isNow && <View style={[styles.ring, nearLow && styles.alertRing]} />}
    </Tappable>
  );
}

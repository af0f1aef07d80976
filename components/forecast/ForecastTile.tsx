import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useFormats } from '@/components/common/formats';
import { Icon } from '@/components/common/Icon';
import { Row } from '@/components/common/layout';
import { Tappable } from '@/components/common/Tappable';
import { Note, Txt } from '@/components/common/Txt';
import { openWindow } from '@/components/shell/links';
import { formatPercent } from '@/lib/format/numbers';
import type { WindowStatus } from '@/lib/glucose/forecast/windowStatus';
import { stylesFor, useLook } from '@/lib/ui/look';
import { CARD_SHADOW, CORNER, GAP } from '@/lib/ui/tokens';
import { LowsMarker, RiskBadge, WeatherIcon } from './marks';
import { WEATHER } from './weather';
import {
  basisText,
  eventsText,
  hoursText,
  inRangeText,
  noForecastText,
  spokenStatus,
  windowName,
} from './wording';

export const TILE_WIDTH = 160;

const useStyles = stylesFor(({ palette, scale }) => ({
  tile: { width: TILE_WIDTH * scale, borderRadius: CORNER.card, boxShadow: CARD_SHADOW },
  sky: {
    flexGrow: 1,
    borderRadius: CORNER.card,
    paddingVertical: GAP.medium,
    paddingHorizontal: GAP.tight,
    alignItems: 'center',
    gap: GAP.hair,
  },
  ring: {
    position: 'absolute',
    inset: 0,
    borderRadius: CORNER.card,
    borderWidth: 2,
    borderColor: palette.accent,
  },
  icon: { minHeight: 40 },
  foot: { flexGrow: 1, marginTop: GAP.tight, alignItems: 'center', justifyContent: 'center' },
}));

function Foot({ status: { phase, forecast, outcome } }: { status: WindowStatus }): ReactElement | null {
  const formats = useFormats();
  const events = outcome && eventsText(outcome, formats);
  return (
    <>
      {forecast && (phase !== 'passed' || forecast.early) && <Note>{basisText(forecast)}</Note>}
      {phase === 'passed' && !outcome && <Note>Few readings came</Note>}
      {outcome && <Txt size="small" bold centred>{`Was ${formatPercent(outcome.tir)} in range`}</Txt>}
      {events ? <Note centred>{events}</Note> : null}
    </>
  );
}

export function ForecastTile({ status }: { status: WindowStatus }): ReactElement {
  const styles = useStyles();
  const formats = useFormats();
  const { palette } = useLook();
  const { window, phase, forecast } = status;
  const sky = forecast && phase !== 'passed' ? palette[WEATHER[forecast.spikeRisk].sky] : palette.card;
  const hours = hoursText(status, formats);
  const when = {
    asleep: ' ',
    ahead: hours,
    now: hours,
    passed: 'Passed',
  };
  return (
    <Tappable label={spokenStatus(status, formats)} style={styles.tile} onPress={() => openWindow(status)}>
      <LinearGradient colors={[sky, palette.card]} end={[0.5, 0.8]} style={styles.sky}>
        <Txt bold>{windowName(window)}</Txt>
        <Note bold={phase === 'now'} colour={phase === 'now' ? 'accentInk' : 'inkMuted'}>
          {when[phase]}
        </Note>
        <Row gap="tight" style={styles.icon}>
          {forecast ? (
            <WeatherIcon forecast={forecast} />
          ) : (
            <Icon
              name={phase === 'asleep' ? 'bed-outline' : 'help-circle-outline'}
              colour="inkMuted"
              size={32}
            />
          )}
          {forecast && <LowsMarker forecast={forecast} />}
        </Row>
        {forecast ? (
          <>
            <Txt size="lead" bold>
              {formats.range(forecast.p25, forecast.p75)}
            </Txt>
            <Note>{inRangeText(forecast.tirEstimate)}</Note>
            <RiskBadge forecast={forecast} />
          </>
        ) : (
          <Txt centred colour="inkMuted">
            {noForecastText(status)}
          </Txt>
        )}
        <View style={styles.foot}>
          <Foot status={status} />
        </View>
      </LinearGradient>
      {phase === 'now' && <View style={styles.ring} />}
    </Tappable>
  );
}

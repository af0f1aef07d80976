import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useFormats } from '@/components/common/formats';
import { Icon } from '@/components/common/Icon';
import { Column, SHRINK } from '@/components/common/layout';
import { TitleLine } from '@/components/common/Titled';
import { Note, Txt } from '@/components/common/Txt';
import { clampForDisplay } from '@/lib/format/glucose';
import type { WindowStatus } from '@/lib/glucose/forecast/windowStatus';
import type { TargetRange } from '@/lib/glucose/readings/tally';
import { stylesFor } from '@/lib/ui/look';
import { CORNER, GAP } from '@/lib/ui/tokens';
import { ForecastTile } from './ForecastTile';
import { WindowRow } from './WindowRow';
import { inRangeText, leadOf } from './wording';

interface ForecastListProps {
  windows: WindowStatus[];
  lastNight: WindowStatus;
  range: TargetRange;
}

/** The bars end here, unless one of them needs more. */
const USUAL_TOP_MGDL = 320;

const useStyles = stylesFor(({ palette }) => ({
  passed: {
    borderRadius: CORNER.tile,
    paddingLeft: GAP.medium - GAP.hair,
    paddingRight: GAP.medium,
    backgroundColor: palette.card,
  },
  icon: { width: 30, alignItems: 'center' },
}));

function PassedWindow({ status }: { status: WindowStatus }): ReactElement {
  const styles = useStyles();
  const formats = useFormats();
  const { outcome, phase } = status;
  const icon = (
    <View style={styles.icon}>
      <Icon name={phase === 'awaited' ? 'hourglass-outline' : 'time-outline'} colour="inkMuted" size={22} />
    </View>
  );
  return (
    <WindowRow status={status} icon={icon} style={styles.passed}>
      {outcome && (
        <Note style={SHRINK}>
          Was {formats.range(outcome.p25, outcome.p75)},{' '}
          <Txt size="small" bold>
            {inRangeText(outcome.tir)}
          </Txt>
        </Note>
      )}
    </WindowRow>
  );
}

/** Today's five windows on one scale, under last night's while that is still running. */
export function ForecastList({ windows, lastNight, range }: ForecastListProps): ReactElement {
  const { unitLabel } = useFormats();
  const isNight = lastNight.phase === 'now';
  const ends = [...windows, ...(isNight ? [lastNight] : [])].flatMap((status) => [
    leadOf(status)?.p75 ?? 0,
    status.outlook?.reading?.mgdl ?? 0,
  ]);
  const scale = { ...range, top: clampForDisplay(Math.max(USUAL_TOP_MGDL, ...ends)) };
  const note = `Expected range, ${unitLabel}`;
  return (
    <Column gap="snug">
      {isNight && <TitleLine title="Tonight" note={note} />}
      {isNight && <ForecastTile status={lastNight} scale={scale} />}
      <TitleLine title="Forecast" note={isNight ? undefined : note} />
      {windows.map((status) =>
        status.phase === 'passed' || status.phase === 'awaited' ? (
          <PassedWindow key={status.window} status={status} />
        ) : (
          <ForecastTile key={status.window} status={status} scale={scale} />
        ),
      )}
    </Column>
  );
}

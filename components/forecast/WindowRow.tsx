import type { ReactElement, ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { Flag } from '@/components/common/Flag';
import { useFormats } from '@/components/common/formats';
import { Column, FILL, Row, SHRINK } from '@/components/common/layout';
import { Chevron } from '@/components/common/rows';
import { Tappable } from '@/components/common/Tappable';
import { Note, Txt } from '@/components/common/Txt';
import { openWindow } from '@/components/shell/links';
import type { WindowStatus } from '@/lib/glucose/forecast/windowStatus';
import { GAP, MIN_TARGET } from '@/lib/ui/tokens';
import { lowsText, noOutcomeText, spikeText, spokenStatus, windowName } from './wording';

interface WindowRowProps {
  status: WindowStatus;
  icon?: ReactNode;
  style?: StyleProp<ViewStyle>;
  /** The figures beside the name. */
  children: ReactNode;
}

const ROW = {
  minHeight: MIN_TARGET,
  flexDirection: 'row',
  alignItems: 'center',
  gap: GAP.small,
  paddingVertical: GAP.tight,
} as const;

/** A window in brief, marked by what happened in it and never by what was forecast. */
export function WindowRow({ status, icon, style, children }: WindowRowProps): ReactElement {
  const formats = useFormats();
  const { window, lows, spiked } = status;
  const noOutcome = noOutcomeText(status);
  return (
    <Tappable label={spokenStatus(status, formats)} style={[ROW, style]} onPress={() => openWindow(status)}>
      {icon}
      <Column gap="none" style={FILL}>
        <Row wrap spread>
          <Txt bold>{windowName(window)}</Txt>
          {children}
        </Row>
        <Row wrap>
          {lows.length > 0 && <Flag kind="low">{lowsText(lows)}</Flag>}
          {spiked && <Flag kind="high">{spikeText(formats)}</Flag>}
          {noOutcome !== null && <Note style={SHRINK}>{noOutcome}</Note>}
        </Row>
      </Column>
      {!icon && <Chevron />}
    </Tappable>
  );
}

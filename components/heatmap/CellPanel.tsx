import type { ReactElement } from 'react';
import { IconButton, TextButton } from '@/components/common/buttons';
import { useFormats } from '@/components/common/formats';
import type { IconName } from '@/components/common/Icon';
import { Column, FILL, Row } from '@/components/common/layout';
import { Note, Txt } from '@/components/common/Txt';
import { NOT_ENOUGH_DATA } from '@/components/common/wording';
import { openDay } from '@/components/shell/links';
import { formatDate } from '@/lib/format/dates';
import { stylesFor, useLook } from '@/lib/ui/look';
import { CORNER, GAP } from '@/lib/ui/tokens';
import type { CellPicker } from './useCellPicker';
import { cellDetail, hoursText } from './wording';

/** The newest day is on top, so up is later. */
const STEPS: { icon: IconName; label: string; hours: number }[] = [
  { icon: 'chevron-back', label: 'Hour before', hours: -1 },
  { icon: 'chevron-forward', label: 'Hour after', hours: 1 },
  { icon: 'chevron-up', label: 'Day after', hours: 24 },
  { icon: 'chevron-down', label: 'Day before', hours: -24 },
];

const useStyles = stylesFor(({ palette }) => ({
  panel: {
    paddingHorizontal: GAP.large,
    paddingTop: GAP.medium,
    paddingBottom: GAP.tight,
    borderTopLeftRadius: CORNER.card,
    borderTopRightRadius: CORNER.card,
    backgroundColor: palette.card,
    boxShadow: '0 -4px 16px rgba(18, 60, 52, 0.16)',
  },
}));

export function CellPanel({ picker: { picked, step, clear } }: { picker: CellPicker }): ReactElement | null {
  const styles = useStyles();
  const formats = useFormats();
  const { cramped } = useLook();
  if (!picked) return null;
  const { date, hour, cell } = picked;
  const open = { label: 'Open day', onPress: () => openDay(date) };
  return (
    <Column gap="none" style={styles.panel}>
      <Row gap="none" style={{ alignItems: 'flex-start' }}>
        <Column accessible role="status" aria-live="polite" gap="none" style={FILL}>
          <Note>
            {formatDate(date, cramped ? 'row' : 'medium')}, {hoursText(hour, 1, formats)}
          </Note>
          <Txt size={cramped ? 'body' : 'lead'} bold>
            {cell.mean === null ? NOT_ENOUGH_DATA : `Mean ${formats.glucose(cell.mean)} ${formats.unitLabel}`}
          </Txt>
          <Note>{cellDetail(cell, formats)}</Note>
        </Column>
        <IconButton icon="close" colour="inkMuted" label="Close" onPress={clear} />
      </Row>
      <Row spread gap="none" style={{ marginLeft: -GAP.small }}>
        <Row gap="none">
          {STEPS.map(({ icon, label, hours }) => {
            const move = step(hours);
            return (
              <IconButton
                key={label}
                tick
                repeatable
                icon={icon}
                label={label}
                disabled={!move}
                onPress={() => move?.()}
              />
            );
          })}
        </Row>
        {cramped ? <IconButton icon="open-outline" {...open} /> : <TextButton {...open} />}
      </Row>
    </Column>
  );
}

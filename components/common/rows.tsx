import type { ReactElement } from 'react';
import { View } from 'react-native';
import { stylesFor } from '@/lib/ui/look';
import { CONTROL_HEIGHT, CORNER, GAP } from '@/lib/ui/tokens';
import { Icon, type IconName } from './Icon';
import { Column, FILL, Row, SHRINK } from './layout';
import { Tappable } from './Tappable';
import { Note, Txt } from './Txt';

interface ChoiceRowProps {
  label: string;
  detail?: string;
  value: boolean;
  onChange(value: boolean): void;
}

const useStyles = stylesFor(({ palette }) => ({
  row: { minHeight: CONTROL_HEIGHT, flexDirection: 'row', alignItems: 'center', gap: GAP.medium },
  track: {
    width: 52,
    padding: 3,
    borderRadius: CORNER.round,
    backgroundColor: palette.outline,
    alignItems: 'flex-start',
  },
  trackOn: { backgroundColor: palette.accent, alignItems: 'flex-end' },
  thumb: {
    width: 26,
    height: 26,
    borderRadius: CORNER.round,
    backgroundColor: palette.card,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));

function RowText({ label, detail }: { label: string; detail?: string }): ReactElement {
  return (
    <Column gap="none" style={FILL}>
      <Txt bold>{label}</Txt>
      {detail ? <Note>{detail}</Note> : null}
    </Column>
  );
}

export function ToggleRow({ label, detail, value, onChange }: ChoiceRowProps): ReactElement {
  const styles = useStyles();
  return (
    <Tappable
      tick
      role="switch"
      aria-checked={value}
      label={label}
      accessibilityHint={detail}
      style={styles.row}
      onPress={() => onChange(!value)}
    >
      <RowText label={label} detail={detail} />
      <View style={[styles.track, value && styles.trackOn]}>
        <View style={styles.thumb}>{value && <Icon name="checkmark" size={18} />}</View>
      </View>
    </Tappable>
  );
}

export function TickRow({ label, value, onChange }: ChoiceRowProps): ReactElement {
  return (
    <Tappable
      tick
      role="checkbox"
      aria-checked={value}
      label={label}
      style={useStyles().row}
      onPress={() => onChange(!value)}
    >
      <Icon name={value ? 'checkbox' : 'square-outline'} size={32} />
      <RowText label={label} />
    </Tappable>
  );
}

export function OptionRow({
  label,
  chosen,
  onPress,
}: {
  label: string;
  chosen: boolean;
  onPress(): void;
}): ReactElement {
  return (
    <Tappable tick role="radio" aria-checked={chosen} label={label} style={useStyles().row} onPress={onPress}>
      <Icon name={chosen ? 'checkmark-circle' : 'ellipse-outline'} size={28} />
      <RowText label={label} />
    </Tappable>
  );
}

export function Chevron(): ReactElement {
  return <Icon name="chevron-forward" colour="inkMuted" size={20} />;
}

export function LinkRow({
  label,
  icon,
  onPress,
}: {
  label: string;
  icon: IconName;
  onPress(): void;
}): ReactElement {
  return (
    <Tappable label={label} style={useStyles().row} onPress={onPress}>
      <Icon name={icon} />
      <RowText label={label} />
      <Chevron />
    </Tappable>
  );
}

export function FactRow({ name, value }: { name: string; value: string }): ReactElement {
  return (
    <Row accessible wrap spread>
      <Txt colour="inkMuted" style={SHRINK}>
        {name}
      </Txt>
      <Txt bold style={SHRINK}>
        {value}
      </Txt>
    </Row>
  );
}

import type { ReactElement } from 'react';
import { toMinutes } from '@/lib/format/times';
import { useFormats } from './formats';
import { useInputStyles, type LabelledProps } from './Labelled';
import { Tappable } from './Tappable';
import { Txt } from './Txt';

/** A time that opens its picker. */
export function TimeButton({
  label,
  value,
  error,
  onPress,
}: LabelledProps & { value: string; onPress(): void }): ReactElement {
  const styles = useInputStyles();
  const shown = useFormats().time(toMinutes(value));
  return (
    <Tappable
      label={`${label}, ${shown}`}
      style={[styles.box, error ? styles.refused : null]}
      onPress={onPress}
    >
      <Txt>{shown}</Txt>
    </Tappable>
  );
}

import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { hhmmOf, timeAsDate, toMinutes } from '@/lib/format/times';
import { useFormats } from './formats';
import { useInputStyles } from './Labelled';
import { Tappable } from './Tappable';
import type { TimeInputProps } from './TimeBox';
import { Txt } from './Txt';

export function TimeInput({ label, value, error, onChange }: TimeInputProps): ReactElement {
  const styles = useInputStyles();
  const formats = useFormats();
  const shown = formats.time(toMinutes(value));
  const open = (): void =>
    DateTimePickerAndroid.open({
      mode: 'time',
      is24Hour: formats.hour24,
      value: timeAsDate(toMinutes(value)),
      onValueChange: (_, time) => onChange(hhmmOf(time)),
    });
  return (
    <Tappable label={`${label}, ${shown}`} style={[styles.box, error ? styles.refused : null]} onPress={open}>
      <Txt>{shown}</Txt>
    </Tappable>
  );
}

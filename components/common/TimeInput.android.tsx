import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { hhmmOf, PICKER_ZONE, toPickerDate } from '@/lib/format/times';
import { useFormats } from './formats';
import type { TimeInputProps } from './TimeBox';
import { TimeButton } from './TimeButton';

export function TimeInput({ onChange, ...shown }: TimeInputProps): ReactElement {
  const { hour24 } = useFormats();
  const open = (): void =>
    DateTimePickerAndroid.open({
      mode: 'time',
      is24Hour: hour24,
      timeZoneName: PICKER_ZONE,
      value: toPickerDate(shown.value),
      onValueChange: (_, time) => onChange(hhmmOf(time)),
    });
  return <TimeButton {...shown} onPress={open} />;
}

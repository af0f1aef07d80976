import DateTimePicker from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { hhmmOf, timeAsDate, toMinutes } from '@/lib/format/times';
import { useLook } from '@/lib/ui/look';
import { useInputStyles } from './Labelled';
import type { TimeInputProps } from './TimeBox';

export function TimeInput({ label, value, error, onChange }: TimeInputProps): ReactElement {
  const styles = useInputStyles();
  return (
    <View style={[styles.box, { alignItems: 'flex-start' }, error ? styles.refused : null]}>
      <DateTimePicker
        accessibilityLabel={label}
        mode="time"
        display="compact"
        accentColor={useLook().palette.accent}
        value={timeAsDate(toMinutes(value))}
        onValueChange={(_, time) => onChange(hhmmOf(time))}
      />
    </View>
  );
}

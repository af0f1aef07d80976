import type { CSSProperties, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLook } from '@/lib/ui/look';
import { useInputStyles } from './Labelled';
import type { TimeInputProps } from './TimeBox';

export function TimeInput({ label, value, error, onChange }: TimeInputProps): ReactElement {
  const styles = useInputStyles();
  const style: CSSProperties = {
    ...(StyleSheet.flatten(styles.text) as CSSProperties),
    colorScheme: useLook().dark ? 'dark' : 'light',
    background: 'none',
    border: 0,
    flexGrow: 1,
    padding: 0,
    width: '100%',
  };
  return (
    <View style={[styles.box, error ? styles.refused : null]}>
      <input
        type="time"
        aria-label={label}
        value={value}
        style={style}
        onChange={({ target }) => target.value && onChange(target.value)}
      />
    </View>
  );
}

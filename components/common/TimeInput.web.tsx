import { useState, type CSSProperties, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLook } from '@/lib/ui/look';
import { useInputStyles } from './Labelled';
import type { TimeInputProps } from './TimeBox';

/** The field reports each part as it is typed, so the choice is held until the user leaves it. */
export function TimeInput({ label, value, error, onChange }: TimeInputProps): ReactElement {
  const styles = useInputStyles();
  const [draft, setDraft] = useState<string | null>(null);
  const finish = (): void => {
    if (draft) onChange(draft);
    setDraft(null);
  };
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
        value={draft ?? value}
        style={style}
        onChange={({ target }) => setDraft(target.value)}
        onBlur={finish}
        onKeyDown={({ key }) => key === 'Enter' && finish()}
      />
    </View>
  );
}

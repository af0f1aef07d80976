import type { ReactElement } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { GAP } from '@/lib/ui/tokens';
import { Labelled, useInputStyles, type LabelledProps } from './Labelled';

const MANY_LINES = { height: 180, paddingVertical: GAP.medium, textAlignVertical: 'top' } as const;

export function InputBox({ label, error, hint, ...input }: LabelledProps & TextInputProps): ReactElement {
  const styles = useInputStyles();
  return (
    <Labelled label={label} error={error} hint={hint}>
      <TextInput
        aria-label={label}
        allowFontScaling={false}
        style={[styles.box, styles.text, input.multiline && MANY_LINES, error ? styles.refused : null]}
        {...input}
      />
    </Labelled>
  );
}

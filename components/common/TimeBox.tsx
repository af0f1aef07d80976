import type { ReactElement } from 'react';
import { Labelled, type LabelledProps } from './Labelled';
import { TimeInput } from './TimeInput';

export interface TimeInputProps extends LabelledProps {
  /** HH:mm */
  value: string;
  /** Called with a finished choice only, never with the steps towards one. */
  onChange(hhmm: string): void;
}

export function TimeBox(props: TimeInputProps): ReactElement {
  return (
    <Labelled label={props.label} error={props.error} hint={props.hint}>
      <TimeInput {...props} />
    </Labelled>
  );
}

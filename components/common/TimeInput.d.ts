import type { ReactElement } from 'react';
import type { TimeInputProps } from './TimeBox';

/** Each platform's own time picker: Metro picks the .ios, .android or .web file. */
export declare function TimeInput(props: TimeInputProps): ReactElement;

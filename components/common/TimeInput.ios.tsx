import DateTimePicker from '@react-native-community/datetimepicker';
import { useState, type ReactElement } from 'react';
import { hhmmOf, PICKER_ZONE, toPickerDate } from '@/lib/format/times';
import { PillButton } from './buttons';
import { Dialog } from './Dialog';
import type { TimeInputProps } from './TimeBox';
import { TimeButton } from './TimeButton';

/** The picker reports every turn of a wheel, so the choice is held until Done. */
export function TimeInput({ onChange, ...shown }: TimeInputProps): ReactElement {
  const [draft, setDraft] = useState<string | null>(null);
  const close = (): void => setDraft(null);
  return (
    <>
      <TimeButton {...shown} onPress={() => setDraft(shown.value)} />
      {draft !== null && (
        <Dialog title={shown.label} onClose={close}>
          <DateTimePicker
            testID="time-picker"
            mode="time"
            display="spinner"
            timeZoneName={PICKER_ZONE}
            style={{ alignSelf: 'center' }}
            value={toPickerDate(draft)}
            onValueChange={(_, time) => setDraft(hhmmOf(time))}
          />
          <PillButton
            label="Done"
            onPress={() => {
              close();
              onChange(draft);
            }}
          />
          <PillButton kind="outlined" label="Cancel" onPress={close} />
        </Dialog>
      )}
    </>
  );
}

import type { ReactElement, ReactNode } from 'react';
import { Card } from '@/components/common/Card';
import { InputBox } from '@/components/common/InputBox';
import { Labelled } from '@/components/common/Labelled';
import { Pair } from '@/components/common/layout';
import { Segments } from '@/components/common/Segments';
import { TimeBox } from '@/components/common/TimeBox';
import { Titled } from '@/components/common/Titled';
import { Note } from '@/components/common/Txt';
import { UNIT_LABELS, type Unit } from '@/lib/format/glucose';
import type { PreferencesForm, RangeText } from '@/lib/glucose/preferences';
import type { WakeTimes } from '@/lib/glucose/windows';
import { GAP } from '@/lib/ui/tokens';

interface PreferencesFieldsProps {
  form: PreferencesForm;
  /** When the user leaves a limit's field. */
  onLimitLeft?(): void;
  /** Goes below the range. */
  children?: ReactNode;
}

const UNITS = (['mgdl', 'mmol'] satisfies Unit[]).map((value) => ({ value, label: UNIT_LABELS[value] }));

export function PreferencesFields({ form, onLimitLeft, children }: PreferencesFieldsProps): ReactElement {
  const limit = (field: keyof RangeText, label: string): ReactElement => (
    <InputBox
      label={label}
      inputMode="decimal"
      returnKeyType="done"
      value={form.rangeText[field]}
      error={form.rangeErrors[field]}
      onChangeText={(text) => form.typeLimit(field, text)}
      onSubmitEditing={form.saveRange}
      onBlur={onLimitLeft}
    />
  );
  const wake = (field: keyof WakeTimes, label: string): ReactElement => (
    <TimeBox
      label={label}
      value={form.wake[field]}
      error={form.wakeErrors[field]}
      onChange={(hhmm) => form.setWake(field, hhmm)}
    />
  );
  return (
    <>
      <Titled title="Unit and target range">
        <Card style={{ gap: GAP.medium }}>
          <Labelled label="Glucose unit">
            <Segments label="Glucose unit" options={UNITS} value={form.unit} onChange={form.setUnit} />
          </Labelled>
          <Pair>
            {limit('low', 'Low limit')}
            {limit('high', 'High limit')}
          </Pair>
          <Note>In {UNIT_LABELS[form.unit]}. Readings from one limit to the other count as in range.</Note>
          {children}
        </Card>
      </Titled>
      <Titled title="Wake times">
        <Card style={{ gap: GAP.medium }}>
          <Pair>
            {wake('wakeWeekday', 'Weekdays')}
            {wake('wakeWeekend', 'Weekends')}
          </Pair>
          <Note>Your night ends and your morning starts then.</Note>
        </Card>
      </Titled>
    </>
  );
}

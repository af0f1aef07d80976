import { createContext, useContext, useMemo, type ReactElement, type ReactNode } from 'react';
import { formatGlucose, formatGlucoseRange, UNIT_LABELS, type Unit } from '@/lib/format/glucose';
import { formatHours, formatClock, formatClockSpan } from '@/lib/format/times';

interface Habits {
  unit: Unit;
  hour24: boolean;
}

/** The formatters, bound to the user's unit and the phone's clock style. */
export interface Formats extends Habits {
  unitLabel: string;
  glucose(mgdl: number): string;
  range(fromMgdl: number, toMgdl: number): string;
  time(minutes: number): string;
  hours(span: { start: number; end: number }): string;
  span(span: { start: number; end: number }): string;
}

const FormatsContext = createContext<Formats | null>(null);

export function FormatsProvider({ unit, hour24, children }: Habits & { children: ReactNode }): ReactElement {
  const formats = useMemo(
    (): Formats => ({
      unit,
      hour24,
      unitLabel: UNIT_LABELS[unit],
      glucose: (mgdl) => formatGlucose(mgdl, unit),
      range: (from, to) => formatGlucoseRange(from, to, unit),
      time: (minutes) => formatClock(minutes, hour24),
      hours: ({ start, end }) => formatHours(start, end, hour24),
      span: ({ start, end }) => formatClockSpan(start, end, hour24),
    }),
    [unit, hour24],
  );
  return <FormatsContext value={formats}>{children}</FormatsContext>;
}

export function useFormats(): Formats {
  return useContext(FormatsContext)!;
}

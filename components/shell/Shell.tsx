import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { FormatsProvider } from '@/components/common/formats';
import type { Unit } from '@/lib/format/glucose';
import { LookProvider } from '@/lib/ui/look';
import { DeviceFrame } from './DeviceFrame';

interface ShellProps {
  unit: Unit;
  hour24: boolean;
  largerText: boolean;
  children: ReactNode;
}

/** What every screen stands in. */
export function Shell({ unit, hour24, largerText, children }: ShellProps): ReactElement {
  return (
    <LookProvider largerText={largerText}>
      <FormatsProvider unit={unit} hour24={hour24}>
        <StatusBar style="auto" />
        <DeviceFrame>{children}</DeviceFrame>
      </FormatsProvider>
    </LookProvider>
  );
}

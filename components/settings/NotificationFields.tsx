import type { ReactElement } from 'react';
import { Banner } from '@/components/common/Banner';
import { Card } from '@/components/common/Card';
import { ToggleRow } from '@/components/common/rows';
import { TimeBox } from '@/components/common/TimeBox';
import { Titled } from '@/components/common/Titled';
import { REMEDY_LABELS } from '@/components/health/wording';

interface Settings {
  reportTime: string;
  reportTimeChosen: boolean;
  notifyReport: boolean;
  notifyInsights: boolean;
}

interface NotificationFieldsProps {
  settings: Settings;
  status: 'working' | 'refused' | 'failed';
  onChange(change: Partial<Settings>): void;
  onOpenSettings(): void;
}

export function NotificationFields({
  settings,
  status,
  onChange,
  onOpenSettings,
}: NotificationFieldsProps): ReactElement {
  return (
    <Titled title="Report and notifications">
      <Card>
        <TimeBox
          label="Morning report time"
          hint={settings.reportTimeChosen ? undefined : 'Follows your weekday wake time until set.'}
          value={settings.reportTime}
          onChange={(reportTime) => onChange({ reportTime })}
        />
        <ToggleRow
          label="Report notification"
          detail="Each day at the report time"
          value={settings.notifyReport}
          onChange={(notifyReport) => onChange({ notifyReport })}
        />
        <ToggleRow
          label="Insight notifications"
          detail="When a clear new pattern shows"
          value={settings.notifyInsights}
          onChange={(notifyInsights) => onChange({ notifyInsights })}
        />
      </Card>
      {status !== 'working' && (settings.notifyReport || settings.notifyInsights) && (
        <Banner
          tint="warn"
          icon="notifications-off-outline"
          title={
            status === 'refused'
              ? 'Notifications are off for this app'
              : 'Notifications could not be scheduled'
          }
          text="Your report and insights still appear when you open it."
          actions={[{ label: REMEDY_LABELS.openSettings, onPress: onOpenSettings }]}
        />
      )}
    </Titled>
  );
}

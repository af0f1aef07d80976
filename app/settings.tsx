import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { PillButton } from '@/components/common/buttons';
import { Card } from '@/components/common/Card';
import { Divider } from '@/components/common/layout';
import { LinkRow, ToggleRow } from '@/components/common/rows';
import { Section } from '@/components/common/Section';
import { Note } from '@/components/common/Txt';
import { ProblemBanner } from '@/components/health/problems';
import { STORE_NAMES } from '@/components/health/wording';
import { DataFacts } from '@/components/settings/DataFacts';
import { DeleteAll } from '@/components/settings/DeleteAll';
import { NotificationFields } from '@/components/settings/NotificationFields';
import { PreferencesFields } from '@/components/settings/PreferencesFields';
import { LeaveGuard } from '@/components/shell/LeaveGuard';
import { openHelp } from '@/components/shell/links';
import { SubPage } from '@/components/shell/SubPage';
import { appInfo, openSystemSettings } from '@/lib/state/device';
import { changeSettings, deleteAllData } from '@/lib/state/settingsActions';
import { showToast, useAppState } from '@/lib/state/store';
import { resync } from '@/lib/state/syncActions';
import { useDataSummary } from '@/lib/state/useDataSummary';
import { usePreferences } from '@/lib/state/usePreferences';
import { remedies, storeKind, useSyncProblem } from '@/lib/state/useProblems';
import { GAP } from '@/lib/ui/tokens';

const LIST_CARD = { paddingVertical: GAP.small, gap: 0 };

export default function Settings(): ReactElement {
  const settings = useAppState((state) => state.settings);
  const syncing = useAppState((state) => state.syncing);
  const notificationsAllowed = useAppState((state) => state.notificationsAllowed);
  const form = usePreferences();
  const { name, version } = appInfo();

  async function saveRange(): Promise<void> {
    if (await form.saveRange()) showToast({ text: 'Range saved. Your figures now use it.' });
  }

  return (
    <SubPage title="Settings">
      <PreferencesFields form={form}>
        {form.rangeUnsaved && <PillButton label="Save range" onPress={saveRange} />}
      </PreferencesFields>
      <NotificationFields
        settings={settings}
        allowed={notificationsAllowed}
        onChange={changeSettings}
        onOpenSettings={openSystemSettings}
      />
      <Section title="Display">
        <Card style={LIST_CARD}>
          <ToggleRow
            label="Larger, stronger text"
            value={settings.largerText}
            onChange={(largerText) => changeSettings({ largerText })}
          />
        </Card>
      </Section>
      <Section title="Your data">
        <ProblemBanner {...remedies} problem={useSyncProblem()} />
        <Card>
          <DataFacts {...useDataSummary()} />
          <PillButton kind="outlined" icon="sync" label="Re-sync" busy={syncing} onPress={resync} />
          <DeleteAll storeName={STORE_NAMES[storeKind]} onDelete={deleteAllData} />
        </Card>
      </Section>
      <Section title="About">
        <Card style={LIST_CARD}>
          <LinkRow icon="help-circle-outline" label="Getting readings in" onPress={openHelp} />
          <Divider />
          <LinkRow icon="mail-outline" label="Feedback" onPress={() => router.push('/feedback')} />
          <Divider />
          <LinkRow icon="document-text-outline" label="Disclaimer" onPress={() => router.push('/notice')} />
        </Card>
        <Note centred>
          {name} {version}
        </Note>
      </Section>
      <LeaveGuard
        active={form.rangeUnsaved && settings.setupStage === 'done'}
        text="The target range you typed has not been saved."
      />
    </SubPage>
  );
}

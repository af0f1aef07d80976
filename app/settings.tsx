import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { PillButton } from '@/components/common/buttons';
import { Card, ListCard } from '@/components/common/Card';
import { Later } from '@/components/common/Later';
import { LinkRow, ToggleRow } from '@/components/common/rows';
import { Titled } from '@/components/common/Titled';
import { Note } from '@/components/common/Txt';
import { ProblemBanner } from '@/components/health/problems';
import { STORE_NAMES } from '@/components/health/wording';
import { DataFacts } from '@/components/settings/DataFacts';
import { DeleteAll } from '@/components/settings/DeleteAll';
import { NotificationFields } from '@/components/settings/NotificationFields';
import { PreferencesFields } from '@/components/settings/PreferencesFields';
import { LeaveGuard } from '@/components/shell/LeaveGuard';
import { openHelp, openPrivacy } from '@/components/shell/links';
import { SubPage } from '@/components/shell/SubPage';
import { TITLES } from '@/components/shell/titles';
import { SourceList } from '@/components/sources/SourceList';
import { appInfo, openSystemSettings } from '@/lib/state/device';
import { changeSettings, changeView, deleteAllData, preferSource } from '@/lib/state/settingsActions';
import { useAppState } from '@/lib/state/store';
import { resync } from '@/lib/state/syncActions';
import { useDataSummary } from '@/lib/state/useDataSummary';
import { usePreferences } from '@/lib/state/usePreferences';
import { storeKind, useSyncProblem } from '@/lib/state/useProblems';
import { useSettings } from '@/lib/state/useSettings';

function FurtherDown(): ReactElement {
  const settings = useSettings((settings) => settings);
  const syncing = useAppState((state) => state.syncing);
  const notifications = useAppState((state) => state.notifications);
  const { name, version } = appInfo();
  const { value: totals, ...summary } = useDataSummary();
  return (
    <>
      <NotificationFields
        settings={settings}
        status={notifications}
        onChange={changeSettings}
        onOpenSettings={openSystemSettings}
      />
      <Titled title="Display">
        <ListCard>
          <ToggleRow
            label="Larger, stronger text"
            value={settings.largerText}
            onChange={(largerText) => changeView({ largerText })}
          />
        </ListCard>
      </Titled>
      {totals && (
        <Titled title={TITLES.sources}>
          <SourceList sources={totals.sources} preferred={settings.preferredSource} onPrefer={preferSource} />
        </Titled>
      )}
      <Titled title="Your data">
        <ProblemBanner {...useSyncProblem()} />
        <Card>
          <DataFacts totals={totals} {...summary} />
          <PillButton kind="outlined" icon="sync" label="Re-sync" busy={syncing} onPress={resync} />
          <DeleteAll storeName={STORE_NAMES[storeKind]} onDelete={deleteAllData} />
        </Card>
      </Titled>
      <Titled title="About">
        <ListCard>
          <LinkRow icon="help-circle-outline" label={TITLES.help} onPress={openHelp} />
          <LinkRow icon="mail-outline" label={TITLES.feedback} onPress={() => router.push('/feedback')} />
          <LinkRow icon="lock-closed-outline" label={TITLES.privacy} onPress={openPrivacy} />
          <LinkRow
            icon="document-text-outline"
            label={TITLES.notice}
            onPress={() => router.push('/notice')}
          />
        </ListCard>
        <Note centred>
          {name} {version}
        </Note>
      </Titled>
    </>
  );
}

export default function Settings(): ReactElement {
  const form = usePreferences();
  const isSetUp = useSettings((settings) => settings.setupStage === 'done');
  return (
    <SubPage>
      <PreferencesFields form={form}>
        {form.rangeUnsaved && <PillButton label="Save range" onPress={form.saveRange} />}
      </PreferencesFields>
      <Later>
        <FurtherDown />
      </Later>
      <LeaveGuard
        active={form.rangeUnsaved && isSetUp}
        text="The target range you typed has not been saved."
      />
    </SubPage>
  );
}

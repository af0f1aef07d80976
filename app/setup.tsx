import { useState, type ReactElement } from 'react';
import { Banner } from '@/components/common/Banner';
import { PillButton } from '@/components/common/buttons';
import { Card } from '@/components/common/Card';
import { Titled } from '@/components/common/Titled';
import { Note, Txt } from '@/components/common/Txt';
import { sensorCaveats, STORE_NAMES } from '@/components/health/wording';
import { PreferencesFields } from '@/components/settings/PreferencesFields';
import { Page } from '@/components/shell/Page';
import { PageTitle } from '@/components/shell/PageTitle';
import { connectHealthStore } from '@/lib/state/setupActions';
import { usePreferences } from '@/lib/state/usePreferences';
import { storeKind } from '@/lib/state/useProblems';
import { useSettings } from '@/lib/state/useSettings';

export default function Setup(): ReactElement {
  const form = usePreferences();
  const askingAgain = useSettings((settings) => settings.askingAgain);
  const [busy, setBusy] = useState(false);

  async function connect(): Promise<void> {
    if (!(await form.saveRange()) || form.hasErrors) return;
    setBusy(true);
    await connectHealthStore();
    setBusy(false);
  }

  return (
    <Page>
      <PageTitle title="Set up" subtitle="You can change all of this later." />
      {askingAgain && (
        <Banner
          tint="warn"
          icon="alert-circle-outline"
          title="Please check these settings"
          text="Some of them could not be read, and now show a default. Your readings and answers are kept."
        />
      )}
      <PreferencesFields form={form} onLimitLeft={form.saveRange} />
      <Titled title="Health access">
        <Card>
          <Txt>
            The app reads blood glucose from {STORE_NAMES[storeKind]}, and nothing else. It never writes
            there.
          </Txt>
          <Note>{sensorCaveats(storeKind)}</Note>
          {form.hasErrors && (
            <Note bold colour="alertInk">
              Check the marked fields above first.
            </Note>
          )}
          <PillButton label="Allow access and import" busy={busy} onPress={connect} />
        </Card>
      </Titled>
    </Page>
  );
}

import { useState, type ReactElement } from 'react';
import { PillButton, TextButton } from '@/components/common/buttons';
import { Row } from '@/components/common/layout';
import { TickRow } from '@/components/common/rows';
import { Introduction } from '@/components/setup/Introduction';
import { Notice } from '@/components/setup/Notice';
import { CentredPage } from '@/components/shell/CentredPage';
import { openPrivacy } from '@/components/shell/links';
import { TITLES } from '@/components/shell/titles';
import { acceptNotice } from '@/lib/state/setupActions';

export default function Welcome(): ReactElement {
  const [understood, setUnderstood] = useState(false);
  return (
    <CentredPage>
      <Introduction />
      <Notice>
        <TickRow label="I understand" value={understood} onChange={setUnderstood} />
      </Notice>
      <PillButton label="Continue" disabled={!understood} onPress={acceptNotice} />
      <Row style={{ justifyContent: 'center' }}>
        <TextButton label={TITLES.privacy} onPress={openPrivacy} />
      </Row>
    </CentredPage>
  );
}

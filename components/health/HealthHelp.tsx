import type { ReactElement } from 'react';
import { PillButton } from '@/components/common/buttons';
import { Card } from '@/components/common/Card';
import { Titled } from '@/components/common/Titled';
import { Topics } from '@/components/common/Topics';
import { Txt } from '@/components/common/Txt';
import { ACCESS_STEPS, STORE_NAMES, writerHelp, type StoreKind, REMEDY_LABELS } from './wording';

export function HealthHelp({
  kind,
  onOpenSettings,
}: {
  kind: StoreKind;
  onOpenSettings(): void;
}): ReactElement {
  return (
    <>
      <Txt>
        Readings travel from your CGM’s app to {STORE_NAMES[kind]}, and from there to this app. Both steps
        need to be on.
      </Txt>
      <Titled title={`1. Into ${STORE_NAMES[kind]}`}>
        <Topics topics={writerHelp(kind)} />
      </Titled>
      <Titled title="2. Into this app">
        <Card>
          <Txt>{ACCESS_STEPS[kind]}</Txt>
          <PillButton label={REMEDY_LABELS.openSettings} onPress={onOpenSettings} />
        </Card>
      </Titled>
    </>
  );
}

import type { ReactElement } from 'react';
import { PillButton } from '@/components/common/buttons';
import { Card } from '@/components/common/Card';
import { Section } from '@/components/common/Section';
import { Heading, Txt } from '@/components/common/Txt';
import { ACCESS_STEPS, STORE_NAMES, WRITER_HELP, type StoreKind } from './wording';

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
      <Section title={`1. Into ${STORE_NAMES[kind]}`}>
        {WRITER_HELP[kind].map(({ title, text }) => (
          <Card key={title}>
            <Heading>{title}</Heading>
            <Txt>{text}</Txt>
          </Card>
        ))}
      </Section>
      <Section title="2. Into this app">
        <Card>
          <Txt>{ACCESS_STEPS[kind]}</Txt>
          <PillButton label="Open Settings" onPress={onOpenSettings} />
        </Card>
      </Section>
    </>
  );
}

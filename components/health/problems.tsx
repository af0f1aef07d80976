import type { ReactElement, ReactNode } from 'react';
import { Banner } from '@/components/common/Banner';
import { PillButton } from '@/components/common/buttons';
import { Message } from '@/components/common/Message';
import { openHelp } from '@/components/shell/links';
import {
  REMEDY_LABELS,
  wordingFor,
  type Problem,
  type Remedy,
  type StoreKind,
  type Wording,
} from './wording';

export interface Remedies {
  kind: StoreKind;
  onOpenSettings(): void;
  onRetry(): void;
}

function actionsFor(
  remedies: readonly Remedy[],
  { onOpenSettings, onRetry }: Remedies,
): { label: string; onPress(): void }[] {
  const handlers = {
    openSettings: onOpenSettings,
    install: onOpenSettings,
    update: onOpenSettings,
    retry: onRetry,
    help: openHelp,
  };
  return remedies.map((remedy) => ({ label: REMEDY_LABELS[remedy], onPress: handlers[remedy] }));
}

export function ProblemBanner({
  problem,
  ...remedies
}: Remedies & { problem: Problem | null }): ReactElement | null {
  if (!problem) return null;
  const { title, text, remedies: offered } = wordingFor(problem, remedies.kind);
  const look =
    problem === 'delayed'
      ? ({ tone: 'accent', icon: 'time-outline' } as const)
      : ({ tone: 'warn', icon: 'alert-circle-outline' } as const);
  return <Banner {...look} title={title} text={text} actions={actionsFor(offered, remedies)} />;
}

interface ProblemMessageProps extends Remedies {
  wording: Wording;
  busy?: boolean;
  children?: ReactNode;
}

/** For a problem that leaves nothing else to show. */
export function ProblemMessage({ wording, busy, children, ...remedies }: ProblemMessageProps): ReactElement {
  return (
    <Message icon="pulse" title={wording.title} text={wording.text}>
      {actionsFor(wording.remedies, remedies).map((action, index) => (
        <PillButton
          key={action.label}
          kind={index === 0 ? 'filled' : 'outlined'}
          busy={busy && action.onPress === remedies.onRetry}
          {...action}
        />
      ))}
      {children}
    </Message>
  );
}

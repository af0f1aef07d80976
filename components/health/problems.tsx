import { useState, type ReactElement, type ReactNode } from 'react';
import { Banner, type BannerAction } from '@/components/common/Banner';
import { PillButton } from '@/components/common/buttons';
import { Message } from '@/components/common/Message';
import { openHelp, openSources } from '@/components/shell/links';
import {
  REMEDY_LABELS,
  wordingFor,
  type Problem,
  type Remedy,
  type StoreKind,
  type Wording,
} from './wording';

export interface ProblemProps {
  kind: StoreKind;
  /** The underlying error, for the user to quote. */
  cause?: string;
  onOpenSettings(): void;
  onRetry(): Promise<void>;
}

function useActions(remedies: readonly Remedy[], { onOpenSettings, onRetry }: ProblemProps): BannerAction[] {
  const [busy, setBusy] = useState(false);
  const retry = (): void => {
    setBusy(true);
    void onRetry().finally(() => setBusy(false));
  };
  const handlers = {
    openSettings: onOpenSettings,
    install: onOpenSettings,
    update: onOpenSettings,
    retry,
    help: openHelp,
    sources: openSources,
  };
  return remedies.map((remedy) => ({
    label: REMEDY_LABELS[remedy],
    busy: busy && remedy === 'retry',
    onPress: handlers[remedy],
  }));
}

function textOf({ text, showsCause }: Wording, { cause }: ProblemProps): string {
  return showsCause && cause ? `${text}\n\nCause: ${cause}` : text;
}

export function ProblemBanner({
  problem,
  ...props
}: ProblemProps & { problem: Problem | null }): ReactElement | null {
  const wording = problem && wordingFor(problem, props.kind);
  const actions = useActions(wording?.remedies ?? [], props);
  if (!wording) return null;
  const look =
    problem === 'delayed'
      ? ({ tint: 'accent', icon: 'time-outline' } as const)
      : ({ tint: 'warn', icon: 'alert-circle-outline' } as const);
  return <Banner {...look} title={wording.title} text={textOf(wording, props)} actions={actions} />;
}

/** For a problem that leaves nothing else to show. */
export function ProblemMessage({
  wording,
  children,
  ...props
}: ProblemProps & { wording: Wording; children?: ReactNode }): ReactElement {
  return (
    <Message icon="pulse" title={wording.title} text={textOf(wording, props)}>
      {useActions(wording.remedies, props).map((action, index) => (
        <PillButton key={action.label} kind={index === 0 ? 'filled' : 'outlined'} {...action} />
      ))}
      {children}
    </Message>
  );
}

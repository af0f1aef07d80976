import type { ReactElement, ReactNode } from 'react';
import { Banner } from '@/components/common/Banner';
import { PillButton } from '@/components/common/buttons';
import { Message } from '@/components/common/Message';
import { openHelp, openSources } from '@/components/shell/links';
import { REMEDY_LABELS, wordingFor, type Problem, type StoreKind, type Wording } from './wording';

export interface ProblemProps {
  kind: StoreKind;
  /** The underlying error, for the user to quote. */
  cause?: string;
  busy?: boolean;
  onOpenSettings(): void;
  onRetry(): void;
}

function actionsFor({ remedies }: Wording, { busy, onOpenSettings, onRetry }: ProblemProps) {
  const handlers = {
    openSettings: onOpenSettings,
    install: onOpenSettings,
    update: onOpenSettings,
    retry: onRetry,
    help: openHelp,
    sources: openSources,
  };
  return remedies.map((remedy) => ({
    label: REMEDY_LABELS[remedy],
    busy: busy && remedy === 'retry',
    onPress: () => handlers[remedy](),
  }));
}

function textOf({ text, showsCause }: Wording, { cause }: ProblemProps): string {
  return showsCause && cause ? `${text}\n\nCause: ${cause}` : text;
}

export function ProblemBanner({
  problem,
  ...props
}: ProblemProps & { problem: Problem | null }): ReactElement | null {
  if (!problem) return null;
  const wording = wordingFor(problem, props.kind);
  const look =
    problem === 'delayed'
      ? ({ tone: 'accent', icon: 'time-outline' } as const)
      : ({ tone: 'warn', icon: 'alert-circle-outline' } as const);
  return (
    <Banner
      {...look}
      title={wording.title}
      text={textOf(wording, props)}
      actions={actionsFor(wording, props)}
    />
  );
}

/** For a problem that leaves nothing else to show. */
export function ProblemMessage({
  wording,
  children,
  ...props
}: ProblemProps & { wording: Wording; children?: ReactNode }): ReactElement {
  return (
    <Message icon="pulse" title={wording.title} text={textOf(wording, props)}>
      {actionsFor(wording, props).map((action, index) => (
        <PillButton key={action.label} kind={index === 0 ? 'filled' : 'outlined'} {...action} />
      ))}
      {children}
    </Message>
  );
}

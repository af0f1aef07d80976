import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { Banner } from '@/components/common/Banner';

const OUTCOMES = {
  queued: { tint: 'good', title: 'Thank you', text: 'Mail has the message, and sends it from there.' },
  draftSaved: { tint: 'accent', title: 'Not sent yet', text: 'The message is among your drafts in Mail.' },
  cancelled: { tint: 'accent', title: 'Not sent', text: 'Your text is still above.' },
  opened: {
    tint: 'accent',
    title: 'Your text stays here',
    text: 'This app cannot tell whether your mail app sent it. If it did, thank you.',
  },
  noAccount: {
    tint: 'warn',
    title: Platform.OS === 'ios' ? 'Apple Mail has no account' : 'No mail app was found',
    text: 'Your text is still above.',
  },
  failed: {
    tint: 'warn',
    title: 'The message was not sent',
    text: 'The mail app failed, or could not be opened.',
  },
} as const;

interface MailOutcomeProps {
  result: keyof typeof OUTCOMES | null;
  supportAddress: string;
  onUseOtherApp(): void;
  onCopyAddress(): void;
  onCopyMessage(): void;
}

export function MailOutcome({ result, supportAddress, ...on }: MailOutcomeProps): ReactElement | null {
  if (!result) return null;
  const outcome = OUTCOMES[result];
  if (outcome.tint !== 'warn') return <Banner icon="mail-outline" {...outcome} />;
  return (
    <Banner
      icon="mail-outline"
      {...outcome}
      text={`${outcome.text} You can write to ${supportAddress} from any mail app.`}
      actions={[
        ...(Platform.OS === 'ios' ? [{ label: 'Use another mail app', onPress: on.onUseOtherApp }] : []),
        { label: 'Copy address', onPress: on.onCopyAddress },
        { label: 'Copy message', onPress: on.onCopyMessage },
      ]}
    />
  );
}

import type { ReactElement } from 'react';
import { PillButton } from '@/components/common/buttons';
import { Txt } from '@/components/common/Txt';
import { FeedbackFields } from '@/components/feedback/FeedbackFields';
import { MailOutcome } from '@/components/feedback/MailOutcome';
import { LeaveGuard } from '@/components/shell/LeaveGuard';
import { SubPage } from '@/components/shell/SubPage';
import { useFeedback } from '@/lib/state/useFeedback';

export default function Feedback(): ReactElement {
  const form = useFeedback();
  const { result, text } = form;
  return (
    <SubPage>
      <Txt>Tell us what works, what does not, or what you would like. No glucose data is attached.</Txt>
      <FeedbackFields {...form} />
      <MailOutcome {...form} />
      <PillButton icon="mail-outline" label="Send" busy={form.sending} onPress={form.onSend} />
      <LeaveGuard
        active={text.message.trim() !== '' && result !== 'queued' && result !== 'draftSaved'}
        text={
          result === 'opened'
            ? 'If you did not send your message, it will be lost.'
            : 'Your message has not been sent.'
        }
      />
    </SubPage>
  );
}

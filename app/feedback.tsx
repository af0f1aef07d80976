import type { ReactElement } from 'react';
import { Banner } from '@/components/common/Banner';
import { PillButton } from '@/components/common/buttons';
import { Txt } from '@/components/common/Txt';
import { FeedbackFields } from '@/components/feedback/FeedbackFields';
import { LeaveGuard } from '@/components/shell/LeaveGuard';
import { SubPage } from '@/components/shell/SubPage';
import { useFeedback } from '@/lib/state/useFeedback';

export default function Feedback(): ReactElement {
  const { result, supportAddress, onSend, onCopyAddress, ...fields } = useFeedback();
  return (
    <SubPage title="Feedback">
      <Txt>Tell us what works, what does not, or what you would like. No glucose data is attached.</Txt>
      <FeedbackFields {...fields} />
      {result === 'noMailAccount' && (
        <Banner
          tone="warn"
          icon="mail-outline"
          title="No mail account on this phone"
          text={`Your text is still above. You can send it to ${supportAddress} from any mail app.`}
          actions={[{ label: 'Copy address', onPress: onCopyAddress }]}
        />
      )}
      {result === 'handedOver' && (
        <Banner
          tone="good"
          icon="checkmark-circle-outline"
          title="Thank you"
          text="Your mail app has the message, and sends it from there."
        />
      )}
      <PillButton icon="mail-outline" label="Send" onPress={onSend} />
      <LeaveGuard
        active={fields.text.message.trim() !== '' && result !== 'handedOver'}
        text="Your message has not been sent."
      />
    </SubPage>
  );
}

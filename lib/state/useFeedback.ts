import { useState } from 'react';
import { appInfo } from '@/lib/device/appInfo';
import { copyText } from '@/lib/device/clipboard';
import { composeMail, type MailResult } from '@/lib/device/mail';
import { feedbackBody, feedbackErrors, type FeedbackText } from '@/lib/format/feedback';
import { showToast } from './store';

export interface FeedbackForm {
  text: FeedbackText;
  errors: Partial<FeedbackText>;
  result: MailResult | null;
  supportAddress: string;
  onChange(change: Partial<FeedbackText>): void;
  onSend(): Promise<void>;
  onCopyAddress(): Promise<void>;
}

export function useFeedback(): FeedbackForm {
  const [text, setText] = useState<FeedbackText>({ message: '', replyTo: '' });
  const [checked, setChecked] = useState(false);
  const [result, setResult] = useState<MailResult | null>(null);
  const { name, version, supportAddress } = appInfo();
  const errors = feedbackErrors(text);
  return {
    text,
    errors: checked ? errors : {},
    result,
    supportAddress,
    onChange(change) {
      setText({ ...text, ...change });
      if (result === 'handedOver') setResult(null);
    },
    async onSend() {
      setChecked(true);
      if (Object.keys(errors).length > 0) return;
      const mail = { to: supportAddress, subject: `${name} ${version}: feedback`, body: feedbackBody(text) };
      setResult(await composeMail(mail).catch((): MailResult => 'noMailAccount'));
    },
    async onCopyAddress() {
      const copied = await copyText(supportAddress).catch(() => false);
      showToast({ text: copied ? 'Address copied.' : 'The address could not be copied.' });
    },
  };
}

import { useState } from 'react';
import { appInfo } from '@/lib/device/appInfo';
import { copyText } from '@/lib/device/clipboard';
import { composeMail, openMailLink, type MailResult } from '@/lib/device/mail';
import { feedbackBody, feedbackErrors, type FeedbackText } from '@/lib/format/feedback';
import { showFlash } from './store';

export interface FeedbackForm {
  text: FeedbackText;
  errors: Partial<FeedbackText>;
  result: MailResult | null;
  supportAddress: string;
  onChange(change: Partial<FeedbackText>): void;
  sending: boolean;
  onSend(): void;
  onUseOtherApp(): void;
  onCopyAddress(): void;
  onCopyMessage(): void;
}

async function copy(name: string, text: string): Promise<void> {
  const copied = await copyText(text).catch(() => false);
  showFlash({ text: copied ? `${name} copied.` : `${name} could not be copied.` });
}

export function useFeedback(): FeedbackForm {
  const [text, setText] = useState<FeedbackText>({ message: '', replyTo: '' });
  const [checked, setChecked] = useState(false);
  const [result, setResult] = useState<MailResult | null>(null);
  const { name, version, supportAddress } = appInfo();
  const [sending, setSending] = useState(false);
  const errors = feedbackErrors(text);

  async function sendBy(send: typeof composeMail): Promise<void> {
    setChecked(true);
    if (Object.keys(errors).length > 0) return;
    setSending(true);
    const mail = { to: supportAddress, subject: `${name} ${version}: feedback`, body: feedbackBody(text) };
    setResult(await send(mail).catch((): MailResult => 'failed'));
    setSending(false);
  }

  return {
    sending,
    text,
    errors: checked ? errors : {},
    result,
    supportAddress,
    onChange(change) {
      setText({ ...text, ...change });
      if (result === 'queued' || result === 'draftSaved') setResult(null);
    },
    onSend: () => sendBy(composeMail),
    onUseOtherApp: () => sendBy(openMailLink),
    onCopyAddress: () => copy('Address', supportAddress),
    onCopyMessage: () => copy('Message', feedbackBody(text)),
  };
}

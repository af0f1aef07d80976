import { composeAsync, isAvailableAsync, MailComposerStatus } from 'expo-mail-composer';

export interface Mail {
  to: string;
  subject: string;
  body: string;
}

export type MailResult = 'handedOver' | 'cancelled' | 'noMailAccount';

/** Opens the phone's own composer with plain text. The app itself sends nothing. */
export async function composeMail({ to, subject, body }: Mail): Promise<MailResult> {
  if (!(await isAvailableAsync())) return 'noMailAccount';
  const { status } = await composeAsync({ recipients: [to], subject, body, isHtml: false });
  return status === MailComposerStatus.CANCELLED ? 'cancelled' : 'handedOver';
}

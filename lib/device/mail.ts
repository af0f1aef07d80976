import { openURL } from 'expo-linking';
import { composeAsync, isAvailableAsync, type MailComposerStatus } from 'expo-mail-composer';
import { Platform } from 'react-native';

export interface Mail {
  to: string;
  subject: string;
  body: string;
}

/** `opened` is all that is known when another app took the message. */
export type MailResult = 'queued' | 'draftSaved' | 'cancelled' | 'opened' | 'noAccount' | 'failed';

const IOS_RESULTS: Record<`${MailComposerStatus}`, MailResult> = {
  sent: 'queued',
  saved: 'draftSaved',
  cancelled: 'cancelled',
  undetermined: 'opened',
};

/** Opens the phone's own composer with plain text. The app itself sends nothing. */
export async function composeMail({ to, subject, body }: Mail): Promise<MailResult> {
  if (!(await isAvailableAsync())) return 'noAccount';
  const { status } = await composeAsync({ recipients: [to], subject, body, isHtml: false });
  // Android answers "sent" whatever the user did.
  return Platform.OS === 'ios' ? IOS_RESULTS[status] : 'opened';
}

/** The iOS composer works only with Apple Mail. A link reaches whichever mail app is the default. */
export async function openMailLink({ to, subject, body }: Mail): Promise<MailResult> {
  await openURL(`mailto:${to}?subject=${encodeURIComponent(subject)}&body=${encodeURIComponent(body)}`);
  return 'opened';
}

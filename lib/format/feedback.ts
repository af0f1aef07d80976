import { formatCount } from './numbers';

export const MESSAGE_LENGTH = { min: 10, max: 2000 };

export interface FeedbackText {
  message: string;
  replyTo: string;
}

const EMAIL_ADDRESS = /^[^\s@,;<>]+@[^\s@,;<>.]+(\.[^\s@,;<>.]+)+$/;

/** In characters as a person counts them: an emoji is one, and spaces at the ends are none. */
export function messageLength(message: string): number {
  return [...message.trim()].length;
}

export function feedbackErrors({ message, replyTo }: FeedbackText): Partial<FeedbackText> {
  const { min, max } = MESSAGE_LENGTH;
  const length = messageLength(message);
  const address = replyTo.trim();
  return {
    ...(length < min && { message: `Write at least ${min} characters.` }),
    ...(length > max && { message: `Shorten this to ${formatCount(max)} characters or fewer.` }),
    ...(address !== '' &&
      !EMAIL_ADDRESS.test(address) && {
        replyTo: 'Enter one address, like name@example.com, or leave this empty.',
      }),
  };
}

export function feedbackBody({ message, replyTo }: FeedbackText): string {
  return message.trim() + (replyTo.trim() ? `\n\nPlease reply to: ${replyTo.trim()}` : '');
}

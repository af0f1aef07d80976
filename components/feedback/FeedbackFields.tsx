import type { ReactElement } from 'react';
import { Card } from '@/components/common/Card';
import { InputBox } from '@/components/common/InputBox';
import { MESSAGE_LENGTH, messageLength, type FeedbackText } from '@/lib/format/feedback';
import { formatCount } from '@/lib/format/numbers';
import { GAP } from '@/lib/ui/tokens';

interface FeedbackFieldsProps {
  text: FeedbackText;
  errors: Partial<FeedbackText>;
  onChange(change: Partial<FeedbackText>): void;
}

export function FeedbackFields({ text, errors, onChange }: FeedbackFieldsProps): ReactElement {
  return (
    <Card style={{ gap: GAP.medium }}>
      <InputBox
        multiline
        label="Your message"
        value={text.message}
        error={errors.message}
        hint={`${formatCount(messageLength(text.message))} of ${formatCount(MESSAGE_LENGTH.max)} characters`}
        onChangeText={(message) => onChange({ message })}
      />
      <InputBox
        label="Reply address (optional)"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        value={text.replyTo}
        error={errors.replyTo}
        onChangeText={(replyTo) => onChange({ replyTo })}
      />
    </Card>
  );
}

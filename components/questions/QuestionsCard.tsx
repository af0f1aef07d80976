import type { ReactElement } from 'react';
import { TappableCard } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { Column, FILL, Row } from '@/components/common/layout';
import { Chevron } from '@/components/common/rows';
import { Note, Txt } from '@/components/common/Txt';
import { TITLES } from '@/components/shell/titles';
import type { QuestionDay } from '@/lib/glucose/insights/questions';

export function QuestionsCard({
  day: { asked, answered },
  onPress,
}: {
  day: QuestionDay;
  onPress(): void;
}): ReactElement {
  const detail =
    answered === 0
      ? 'Three quick taps help find your patterns.'
      : `${answered} of ${asked.length} answered. Tap to edit.`;
  return (
    <TappableCard label={`${TITLES.questions}. ${detail}`} onPress={onPress}>
      <Row gap="medium">
        <Icon
          name={answered === asked.length ? 'checkmark-circle' : 'chatbubble-ellipses-outline'}
          size={28}
        />
        <Column gap="none" style={FILL}>
          <Txt bold>{TITLES.questions}</Txt>
          <Note>{detail}</Note>
        </Column>
        <Chevron />
      </Row>
    </TappableCard>
  );
}

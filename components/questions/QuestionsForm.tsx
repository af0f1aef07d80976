import { useState, type ReactElement } from 'react';
import { PillButton } from '@/components/common/buttons';
import { Labelled } from '@/components/common/Labelled';
import { Segments } from '@/components/common/Segments';
import { Heading, Note } from '@/components/common/Txt';
import { TITLES } from '@/components/shell/titles';
import { formatDate, type DayNumber } from '@/lib/format/dates';
import { QUESTION_WORDS, type Question, type QuestionDay } from '@/lib/glucose/insights/questions';

interface QuestionsFormProps {
  /** Today first. */
  days: QuestionDay[];
  onAnswer(date: DayNumber, question: Question, answer: boolean | null): void;
  onClose(): void;
}

const YES_OR_NO = [
  { value: true, label: 'Yes' },
  { value: false, label: 'No' },
];

export function QuestionsForm({ days, onAnswer, onClose }: QuestionsFormProps): ReactElement {
  const [chosen, setChosen] = useState(days[0].date);
  const day = days.find(({ date }) => date === chosen) ?? days[0];
  const options = days.map(({ date }, i) => ({
    value: date,
    label: i === 0 ? 'Today' : formatDate(date, 'row'),
  }));
  return (
    <>
      <Heading size="lead">{TITLES.questions}</Heading>
      <Segments label="Day" options={options.reverse()} value={day.date} onChange={setChosen} />
      {day.asked.map(({ question, answer }) => (
        <Labelled key={question} label={QUESTION_WORDS[question].prompt}>
          <Segments
            label={QUESTION_WORDS[question].prompt}
            options={YES_OR_NO}
            value={answer}
            onChange={(value) => onAnswer(day.date, question, value === answer ? null : value)}
          />
        </Labelled>
      ))}
      <Note>
        Answers are saved as you tap. Tap one again to take it back. Today’s answers count from tomorrow.
      </Note>
      <PillButton
        kind={day.answered > 0 ? 'filled' : 'outlined'}
        label={day.answered > 0 ? 'Done' : 'Skip'}
        onPress={onClose}
      />
    </>
  );
}

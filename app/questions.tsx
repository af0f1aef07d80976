import { useEffect, useState, type ReactElement } from 'react';
import { QuestionsForm } from '@/components/questions/QuestionsForm';
import { Sheet } from '@/components/shell/Sheet';
import { goBack } from '@/components/shell/SubPage';
import { TITLES } from '@/components/shell/titles';
import { noteQuestionsShown, saveAnswer } from '@/lib/state/recordActions';
import { useQuestions } from '@/lib/state/useQuestions';

export default function Questions(): ReactElement | null {
  const { days, due } = useQuestions();
  const today = days[0].date;
  const [openedOn] = useState(today);
  // When the date turns the sheet closes, so that no tap lands on a day that the user did not mean.
  useEffect(() => {
    if (today !== openedOn) goBack();
  }, [today, openedOn]);
  useEffect(() => {
    if (due && today === openedOn) noteQuestionsShown(today);
  }, [due, today, openedOn]);
  if (today !== openedOn) return null;
  return (
    <Sheet label={TITLES.questions} onClose={goBack}>
      <QuestionsForm days={days} onAnswer={saveAnswer} onClose={goBack} />
    </Sheet>
  );
}

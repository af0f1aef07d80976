import { useEffect, type ReactElement } from 'react';
import { QuestionsForm } from '@/components/questions/QuestionsForm';
import { Sheet } from '@/components/shell/Sheet';
import { goBack } from '@/components/shell/SubPage';
import { noteQuestionsShown, saveAnswer } from '@/lib/state/recordActions';
import { useQuestions } from '@/lib/state/useQuestions';

export default function Questions(): ReactElement {
  const { days, due } = useQuestions();
  const today = days[0].date;
  useEffect(() => {
    if (due) noteQuestionsShown(today);
  }, [due, today]);
  return (
    <Sheet label="Daily questions" onClose={goBack}>
      <QuestionsForm days={days} onAnswer={saveAnswer} onClose={goBack} />
    </Sheet>
  );
}

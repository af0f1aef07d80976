import {
  answerableDates,
  areQuestionsDue,
  questionDayOn,
  type QuestionDay,
} from '@/lib/glucose/insights/questions';
import { useAppState } from './store';
import { useSnapshot, useWallTime } from './useSnapshot';

/** `days` holds today and the two days before it. */
export function useQuestions(): { days: QuestionDay[]; due: boolean } {
  const { today, answers } = useSnapshot();
  const shownOn = useAppState((state) => state.settings.questionsShownOn);
  return {
    days: answerableDates(today).map((date) => questionDayOn(answers, date)),
    due: areQuestionsDue(useWallTime(), shownOn, answers),
  };
}

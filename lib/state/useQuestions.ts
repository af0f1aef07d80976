import {
  answerableDates,
  areQuestionsDue,
  questionDayOn,
  type QuestionDay,
} from '@/lib/glucose/insights/questions';
import { useSettings } from './useSettings';
import { useSnapshot, useWallTime } from './useSnapshot';

/** `days` holds today and the two days before it. */
export function useQuestions(): { days: QuestionDay[]; due: boolean } {
  const { today, answers } = useSnapshot();
  const shownOn = useSettings((settings) => settings.questionsShownOn);
  return {
    days: answerableDates(today).map((date) => questionDayOn(answers, date)),
    due: areQuestionsDue(useWallTime(), shownOn, answers),
  };
}

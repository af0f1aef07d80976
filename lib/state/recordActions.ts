import { phoneClock } from '@/lib/device/clock';
import { toDateKey, type DayNumber } from '@/lib/format/dates';
import { phoneDateAt } from '@/lib/glucose/calendar';
import { actOn, DISMISSAL_DAYS, type InsightAction } from '@/lib/glucose/insights/lifecycle';
import type { Insight } from '@/lib/glucose/insights/types';
import { answerableDates, answersOn, type Question } from '@/lib/glucose/insights/questions';
import { appStorage } from '@/lib/storage/appStorage';
import { attemptSave, showStored, sync } from './services';
import { changeSettings } from './settingsActions';
import { showToast } from './store';

function today(): DayNumber {
  return phoneDateAt(phoneClock.now());
}

function changeInsight(id: string, action: InsightAction): Promise<boolean> {
  return attemptSave(async () => {
    await appStorage.write(async ({ insights }) => {
      const all = await insights.all();
      await insights.replaceAll(all.map((one) => (one.id === id ? actOn(one, action, today()) : one)));
    });
    await showStored();
  });
}

export function togglePin({ id, pinned }: Insight): void {
  void changeInsight(id, pinned ? 'unpin' : 'pin');
}

export async function dismissInsight({ id }: Insight): Promise<void> {
  if (!(await changeInsight(id, 'dismiss'))) return;
  showToast({ text: `Hidden for ${DISMISSAL_DAYS} days.`, undo: () => void changeInsight(id, 'restore') });
}

/** Null takes an answer back. */
export async function saveAnswer(date: DayNumber, question: Question, answer: boolean | null): Promise<void> {
  if (!answerableDates(today()).includes(date))
    return showToast({ text: 'That day can no longer be edited.' });
  await attemptSave(async () => {
    await appStorage.write(async ({ answers, progress }) => {
      const earlier = answersOn(await answers.between(date, date), date);
      const answeredAt = new Date(phoneClock.now()).toISOString();
      await answers.save([{ ...earlier, [question]: answer, date, answeredAt }]);
      await progress.change({ insightsAt: null });
    });
    await sync.recompute();
  });
}

export function noteQuestionsShown(): void {
  void changeSettings({ questionsShownOn: toDateKey(today()) });
}

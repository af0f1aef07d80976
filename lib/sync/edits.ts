import type { DayNumber } from '@/lib/format/dates';
import { phoneDateAt } from '@/lib/glucose/calendar';
import { actOn, type InsightAction } from '@/lib/glucose/insights/lifecycle';
import { answersOn, type Question } from '@/lib/glucose/insights/questions';
import type { Records } from '@/lib/storage/records';

/** Something that the user has done to the records. An answer of null takes one back. */
export type Edit =
  | { of: 'answer'; date: DayNumber; question: Question; answer: boolean | null }
  | { of: 'day'; date: DayNumber; leftOut: boolean }
  | { of: 'insights'; ids: string[]; action: InsightAction };

export async function applyEdit(records: Records, edit: Edit, now: number): Promise<void> {
  switch (edit.of) {
    case 'answer': {
      const { date, question, answer } = edit;
      const earlier = answersOn(await records.answers.between(date, date), date);
      await records.answers.save([
        { ...earlier, [question]: answer, date, answeredAt: new Date(now).toISOString() },
      ]);
      return records.stale.mark({ of: 'answers' });
    }
    case 'day':
      return records.days.setLeftOut(edit.date, edit.leftOut);
    case 'insights': {
      const all = await records.insights.all();
      return records.insights.replaceAll(
        all.map((one) => (edit.ids.includes(one.id) ? actOn(one, edit.action, phoneDateAt(now)) : one)),
      );
    }
  }
}

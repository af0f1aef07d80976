import { phoneClock } from '@/lib/device/clock';
import { formatDate, toDateKey, type DayNumber } from '@/lib/format/dates';
import { phoneDateAt } from '@/lib/glucose/calendar';
import { DISMISSAL_DAYS } from '@/lib/glucose/insights/lifecycle';
import { answerableDates, type Question } from '@/lib/glucose/insights/questions';
import type { Insight } from '@/lib/glucose/insights/types';
import type { Records } from '@/lib/storage/records';
import { loadEntries } from '@/lib/storage/snapshot';
import type { Edit } from '@/lib/sync/edits';
import { attempt, attemptSave } from './faults';
import { sync } from './services';
import { changeView } from './settingsActions';
import { getState, setState, showFlash } from './store';
import { recompute } from './syncActions';
import { withChanges } from './withChanges';

async function showEntries(records: Records): Promise<void> {
  const { snapshot } = getState();
  if (snapshot) setState({ snapshot: withChanges(snapshot, await loadEntries(records, snapshot.today)) });
}

/** Shows the edit as soon as it is stored. What depends on it follows. */
async function save(edit: Edit): Promise<boolean> {
  if (!(await attemptSave(() => sync.save(edit)))) return false;
  await attempt(() => sync.read(showEntries));
  void recompute();
  return true;
}

export function togglePin({ id, pinned }: Insight): void {
  void save({ of: 'insights', ids: [id], action: pinned ? 'unpin' : 'pin' });
}

export function restoreInsights(ids: string[]): void {
  void save({ of: 'insights', ids, action: 'restore' });
}

export async function dismissInsight({ id }: Insight): Promise<void> {
  if (!(await save({ of: 'insights', ids: [id], action: 'dismiss' }))) return;
  showFlash({ text: `Hidden for ${DISMISSAL_DAYS} days.`, undo: () => restoreInsights([id]) });
}

export async function setDayLeftOut(date: DayNumber, leftOut: boolean): Promise<void> {
  if (!(await save({ of: 'day', date, leftOut }))) return;
  showFlash({
    text: `${formatDate(date, 'medium')} is ${leftOut ? '' : 'no longer '}left out.`,
    undo: () => void save({ of: 'day', date, leftOut: !leftOut }),
  });
}

/** Null takes an answer back. */
export function saveAnswer(date: DayNumber, question: Question, answer: boolean | null): void {
  if (answerableDates(phoneDateAt(phoneClock.now())).includes(date))
    void save({ of: 'answer', date, question, answer });
  else showFlash({ text: 'That day can no longer be edited.' });
}

export function noteQuestionsShown(date: DayNumber): void {
  void changeView({ questionsShownOn: toDateKey(date) });
}

import { formatCount, plural } from '@/lib/format/numbers';
import { formatAge } from '@/lib/format/times';
import { freshnessOf } from '@/lib/glucose/readings/latest';
import type { Reading } from '@/lib/glucose/readings/samples';
import type { ImportResult } from '@/lib/sync/types';
import type { FlashMessage } from './store';

/** What a sync that the user asked for brought. It never says "up to date", which only the CGM can know. */
export function syncOutcome(
  { failure, added, corrected }: ImportResult,
  newest: Reading | null,
  now: number,
): FlashMessage {
  const sentences = [
    failure && 'The sync did not finish.',
    added > 0 ? `${plural(added, 'new reading')} arrived.` : 'No new readings arrived.',
    corrected > 0 && `${formatCount(corrected)} changed or removed.`,
    newest && `The newest is from ${formatAge(now - newest.epochMs)}.`,
  ];
  return {
    text: sentences.filter(Boolean).join(' '),
    offersHelp: !failure && freshnessOf(newest, now) === 'stopped',
  };
}

import * as v from 'valibot';
import type { DayNumber } from '@/lib/format/dates';
import type { Interval } from '@/lib/glucose/intervals';
import { dateColumn, flagColumn, jsonColumn, numberColumn } from './columns';
import type { Sql } from './sql';
import { singleRowOf, type SingleRow } from './table';

/** How far syncing has come, in epoch milliseconds. It is saved with the work that it describes. */
export interface Progress {
  /** The last sync that read all that it set out to. */
  lastSyncAt: number | null;
  /** The health store has been read up to here, but for the `unread` spans. */
  readTo: number | null;
  unread: Interval[];
  /** Raises the revoked banner until a sync finds access again. */
  accessLost: boolean;
  /** The time for which the stored figures were worked out, and its date in the zone of that moment. */
  analysedAt: number | null;
  analysedOn: DayNumber | null;
  insightsAt: number | null;
}

export function progressRecord(sql: Sql): SingleRow<Progress> {
  return singleRowOf<Progress>(
    sql,
    'progress',
    {
      lastSyncAt: numberColumn,
      readTo: numberColumn,
      unread: jsonColumn(v.array(v.object({ first: v.number(), last: v.number() }))),
      accessLost: flagColumn,
      analysedAt: numberColumn,
      analysedOn: dateColumn,
      insightsAt: numberColumn,
    },
    {
      lastSyncAt: null,
      readTo: null,
      unread: [],
      accessLost: false,
      analysedAt: null,
      analysedOn: null,
      insightsAt: null,
    },
  );
}

import * as v from 'valibot';
import type { Lately } from '@/lib/glucose/readings/latest';
import { NOTICE_KINDS, type FeedNotice } from '@/lib/glucose/readings/notices';
import { jsonColumn } from './columns';
import type { Sql } from './sql';
import { singleRowOf, type SingleRow } from './table';

/** What the last analysis made of the newest readings, so that no screen has to load readings. */
export interface Present {
  lately: Lately;
  notices: FeedNotice[];
}

const reading = v.nullable(
  v.object({
    epochMs: v.number(),
    offsetMinutes: v.number(),
    valueMgdl: v.number(),
    source: v.string(),
    manual: v.boolean(),
  }),
);

export function presentRecord(sql: Sql): SingleRow<Present> {
  return singleRowOf<Present>(
    sql,
    'present',
    {
      lately: jsonColumn(v.object({ newest: reading, low: reading, fromSlot: v.number() })),
      notices: jsonColumn(
        v.array(v.object({ kind: v.picklist(NOTICE_KINDS), sources: v.array(v.string()) })),
      ),
    },
    { lately: { newest: null, low: null, fromSlot: 0 }, notices: [] },
  );
}

import * as v from 'valibot';
import {
  INSIGHT_STATES,
  INSIGHT_TYPES,
  type EvidenceGroup,
  type Insight,
} from '@/lib/glucose/insights/types';
import { WINDOWS } from '@/lib/glucose/windows';
import { choiceColumn, dateColumn, flagColumn, jsonColumn, numberColumn } from './columns';
import type { Sql } from './sql';
import { tableOf } from './table';

export interface InsightRecords {
  all(): Promise<Insight[]>;
  replaceAll(insights: readonly Insight[]): Promise<void>;
  /** A damaged insight keeps its pin or dismissal, and is hidden until its pattern is found again. */
  mend(): Promise<void>;
}

const group = v.object({ label: v.string(), days: v.array(v.number()), tir: v.number() });
const NO_EVIDENCE: EvidenceGroup = { label: '', days: [], tir: 0 };

export function insightRecords(sql: Sql): InsightRecords {
  const table = tableOf<Insight>(sql, 'insights', {
    id: null,
    type: choiceColumn(INSIGHT_TYPES),
    title: null,
    detail: null,
    window: choiceColumn(WINDOWS),
    effectSize: { ...numberColumn, mended: 0 },
    priority: { ...numberColumn, mended: 0 },
    firstSeen: dateColumn,
    state: { ...choiceColumn(INSIGHT_STATES), mended: 'expired' },
    createdAt: null,
    subject: null,
    couldBeChance: flagColumn,
    evidence: jsonColumn<Insight['evidence']>(v.tuple([group, group]), [NO_EVIDENCE, NO_EVIDENCE]),
    lastSeen: dateColumn,
    pinned: flagColumn,
    dismissedOn: dateColumn,
  });
  return {
    all: () => table.select('ORDER BY rowid'),
    async replaceAll(rows) {
      await table.remove();
      await table.save(rows);
    },
    async mend() {
      await table.mend();
      await sql.run("UPDATE insights SET state = 'expired' WHERE evidence ->> '$[0].label' = ''");
    },
  };
}

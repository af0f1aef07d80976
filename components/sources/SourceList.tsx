import { Fragment, type ReactElement } from 'react';
import { Card } from '@/components/common/Card';
import { Column, Divider } from '@/components/common/layout';
import { OptionRow } from '@/components/common/rows';
import { Note, Txt } from '@/components/common/Txt';
import { formatCount, outOf } from '@/lib/format/numbers';
import type { SourceSummary } from '@/lib/glucose/readings/verdicts';
import { LEFT_OUT_REASONS } from './wording';

interface SourceListProps {
  sources: SourceSummary[];
  preferred: string | null;
  onPrefer(source: SourceSummary | null): void;
}

function SourceCounts({ source: { name, stored, counts } }: { source: SourceSummary }): ReactElement {
  return (
    <Column accessible gap="none">
      <Txt bold>{name}</Txt>
      <Txt>{`${outOf(counts.used ?? 0, stored, 'reading')} counted`}</Txt>
      {Object.entries(LEFT_OUT_REASONS).map(([verdict, reason]) => {
        const count = counts[verdict as keyof typeof counts];
        return count ? <Note key={verdict}>{`${formatCount(count)} left out: ${reason}`}</Note> : null;
      })}
    </Column>
  );
}

export function SourceList({ sources, preferred, onPrefer }: SourceListProps): ReactElement {
  const chosen = sources.find(({ id }) => id === preferred) ?? null;
  return (
    <>
      {sources.length > 1 && (
        <Card>
          <Txt bold>Preferred source</Txt>
          <Note>Your figures use one source at a time. The others fill its gaps.</Note>
          <Column role="radiogroup" aria-label="Preferred source" gap="none">
            {[...sources, null].map((source, index) => (
              <OptionRow
                key={index}
                label={source?.name ?? 'No preference'}
                chosen={source === chosen}
                onPress={() => onPrefer(source)}
              />
            ))}
          </Column>
        </Card>
      )}
      <Card>
        {sources.length === 0 && <Txt>No app has given a reading yet.</Txt>}
        {sources.map((source, index) => (
          <Fragment key={source.id}>
            {index > 0 && <Divider />}
            <SourceCounts source={source} />
          </Fragment>
        ))}
      </Card>
    </>
  );
}

import type { ReactElement } from 'react';
import { Badge } from '@/components/common/Badge';
import { Card } from '@/components/common/Card';
import { useFormats } from '@/components/common/formats';
import { Row } from '@/components/common/layout';
import { TitleLine } from '@/components/common/Titled';
import { Note, Txt } from '@/components/common/Txt';
import { spikeText } from '@/components/forecast/wording';
import { EventRow, LowRow } from '@/components/lows/EventRow';
import { DAY_MINUTES, formatDuration } from '@/lib/format/times';
import { capitalise } from '@/lib/format/words';
import { QUESTION_WORDS, QUESTIONS, type Answers } from '@/lib/glucose/insights/questions';
import type { ScoreContext } from '@/lib/glucose/review/scoreContext';

/** A day's lows and spikes in order, and what the user said of it. */
export function DayEvents({
  context: { date, lows, spikes, bands },
  answers,
}: {
  context: ScoreContext;
  answers: Answers;
}): ReactElement | null {
  const formats = useFormats();
  const events = [...lows, ...spikes].sort((a, b) => a.start - b.start);
  const answered = QUESTIONS.filter((question) => answers[question] !== null);
  if (!bands && answered.length === 0) return null;
  return (
    <Card>
      <TitleLine title="What happened" />
      {bands && events.length === 0 && <Txt>No lows or spikes in this day’s readings.</Txt>}
      {events.map((event, index) =>
        'lowest' in event ? (
          <LowRow
            key={index}
            low={event}
            day={event.start < date * DAY_MINUTES ? 'The day before' : undefined}
          />
        ) : (
          <EventRow
            key={index}
            kind="high"
            title={`${spikeText(formats)} for ${formatDuration(event.minutes)}`}
            detail={`From ${formats.time(event.start)} · up\u00a0to\u00a0${formats.glucose(event.highest)}`}
          />
        ),
      )}
      {answered.length > 0 && (
        <Row wrap="spaced" gap="snug">
          <Note>You said</Note>
          {answered.map((question) => (
            <Badge
              key={question}
              tint={answers[question] ? 'accent' : 'plain'}
              text={capitalise(
                `${answers[question] ? '' : 'no '}${QUESTION_WORDS[question].thing.replace(/^a /, '')}`,
              )}
            />
          ))}
        </Row>
      )}
    </Card>
  );
}

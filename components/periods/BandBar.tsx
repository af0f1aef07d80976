import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ColourKey } from '@/components/common/ColourKey';
import { useFormats } from '@/components/common/formats';
import { Row } from '@/components/common/layout';
import { formatPercent } from '@/lib/format/numbers';
import type { TargetRange } from '@/lib/glucose/readings/tally';
import { BANDS, type Bands } from '@/lib/glucose/review/periods';
import { useLook } from '@/lib/ui/look';
import { CORNER } from '@/lib/ui/tokens';
import { bandLabels } from './wording';

const BAR = {
  height: 14,
  gap: 1,
  alignItems: 'stretch',
  borderRadius: CORNER.round,
  overflow: 'hidden',
} as const;

/** Time in each of the five bands, from the lowest. A band that holds any time at all stays visible. */
export function BandBar({
  bands,
  range,
  withLegend,
}: {
  bands: Bands;
  range: TargetRange;
  withLegend?: boolean;
}): ReactElement {
  const { palette } = useLook();
  const items = bandLabels(range, useFormats()).map(({ band, label }) => ({
    colour: band,
    label: `${label}: ${formatPercent(bands[band])}`,
  }));
  return (
    <>
      <Row
        accessible
        role="img"
        aria-label={`Time in each band. ${items.map(({ label }) => label).join(', ')}`}
        style={BAR}
      >
        {BANDS.filter((band) => bands[band] > 0).map((band) => (
          <View
            key={band}
            style={{ flexGrow: 100 * bands[band], flexBasis: 0, minWidth: 4, backgroundColor: palette[band] }}
          />
        ))}
      </Row>
      {withLegend && <ColourKey items={items} />}
    </>
  );
}

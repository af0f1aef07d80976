import { useState, type ReactElement } from 'react';
import { Segments } from '@/components/common/Segments';
import { ProblemBanner } from '@/components/health/problems';
import { BlockBanners, type BlockName } from '@/components/heatmap/BlockBanners';
import { CellPanel } from '@/components/heatmap/CellPanel';
import { Grid } from '@/components/heatmap/Grid';
import { useCellPicker } from '@/components/heatmap/useCellPicker';
import { SPAN_OPTIONS } from '@/components/heatmap/wording';
import { PeriodSummary } from '@/components/periods/PeriodSummary';
import { Page } from '@/components/shell/Page';
import { PageTitle } from '@/components/shell/PageTitle';
import { useKeptInView } from '@/components/shell/useKeptInView';
import { usePullToSync } from '@/components/shell/usePullToSync';
import { changeView } from '@/lib/state/settingsActions';
import { refresh } from '@/lib/state/syncActions';
import { useHeatmap } from '@/lib/state/useHeatmap';
import { usePeriods } from '@/lib/state/usePeriods';
import { useSyncProblem } from '@/lib/state/useProblems';

export default function Heatmap(): ReactElement {
  const { rows, blocks, days } = useHeatmap();
  const periods = usePeriods();
  const picker = useCellPicker(rows.slice(-days));
  const { picked } = picker;
  const [pickedRef, scrolling] = useKeptInView(picked && `${picked.date} ${picked.hour}`);
  const [marked, setMarked] = useState<BlockName | null>(null);
  const markedHour = marked && blocks.hardest !== blocks.best ? (blocks[marked]?.hour ?? null) : null;
  return (
    <Page
      aboveTabs
      refreshControl={usePullToSync(refresh)}
      bottom={<CellPanel picker={picker} />}
      {...scrolling}
    >
      <PageTitle title="Heatmap" />
      <ProblemBanner {...useSyncProblem()} />
      <Segments
        label="Days shown"
        options={SPAN_OPTIONS}
        value={days}
        onChange={(heatmapDays) => changeView({ heatmapDays })}
      />
      <PeriodSummary {...periods} />
      <BlockBanners blocks={blocks} marked={marked} onMark={setMarked} />
      <Grid
        rows={rows}
        days={days}
        range={periods.range}
        picked={picked}
        pickedRef={pickedRef}
        markedHour={markedHour}
        onPick={picker.pick}
      />
    </Page>
  );
}

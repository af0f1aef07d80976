import { useState, type ReactElement } from 'react';
import { Segments } from '@/components/common/Segments';
import { ProblemBanner } from '@/components/health/problems';
import { BlockBanners, type BlockName } from '@/components/heatmap/BlockBanners';
import { CellPanel } from '@/components/heatmap/CellPanel';
import { Grid } from '@/components/heatmap/Grid';
import { useCellPicker } from '@/components/heatmap/useCellPicker';
import { SPAN_OPTIONS } from '@/components/heatmap/wording';
import { Page } from '@/components/shell/Page';
import { PageTitle } from '@/components/shell/PageTitle';
import { usePullToSync } from '@/components/shell/usePullToSync';
import { changeView } from '@/lib/state/settingsActions';
import { refresh } from '@/lib/state/syncActions';
import { useHeatmap } from '@/lib/state/useHeatmap';
import { useSyncProblem } from '@/lib/state/useProblems';

export default function Heatmap(): ReactElement {
  const { heatmap, days, range } = useHeatmap();
  const picker = useCellPicker(heatmap.rows);
  const [marked, setMarked] = useState<BlockName | null>(null);
  const markedHour = marked && heatmap.hardest !== heatmap.best ? (heatmap[marked]?.hour ?? null) : null;
  return (
    <Page aboveTabs refreshControl={usePullToSync(refresh)} bottom={<CellPanel picker={picker} />}>
      <PageTitle title="Heatmap" />
      <ProblemBanner {...useSyncProblem()} />
      <Segments
        label="Days shown"
        options={SPAN_OPTIONS}
        value={days}
        onChange={(heatmapDays) => changeView({ heatmapDays })}
      />
      <BlockBanners heatmap={heatmap} marked={marked} onMark={setMarked} />
      <Grid
        rows={heatmap.rows}
        range={range}
        picked={picker.picked}
        markedHour={markedHour}
        onPick={picker.pick}
      />
    </Page>
  );
}

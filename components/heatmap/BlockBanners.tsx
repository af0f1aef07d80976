import type { ReactElement } from 'react';
import { TINTS, type Tint } from '@/components/common/Badge';
import { Banner } from '@/components/common/Banner';
import { TappableCard } from '@/components/common/Card';
import { useFormats } from '@/components/common/formats';
import { Pair } from '@/components/common/layout';
import { Txt } from '@/components/common/Txt';
import type { HeatBlocks } from '@/lib/glucose/review/heatmap';
import { useLook } from '@/lib/ui/look';
import { CORNER, GAP } from '@/lib/ui/tokens';
import { blockText, hoursText } from './wording';

export type BlockName = 'hardest' | 'best';

interface BlockBannersProps {
  blocks: HeatBlocks;
  marked: BlockName | null;
  onMark(name: BlockName | null): void;
}

const LOOKS: Record<BlockName, { title: string; tint: Tint }> = {
  hardest: { title: 'Hardest hours', tint: 'warn' },
  best: { title: 'Best hours', tint: 'good' },
};

export function BlockBanners({ blocks: { hardest, best }, marked, onMark }: BlockBannersProps): ReactElement {
  const formats = useFormats();
  const { palette } = useLook();
  if (!hardest || !best) {
    return (
      <Banner
        tint="plain"
        icon="hourglass-outline"
        title="Not enough readings in these days"
        text="Your hardest and best hours show once there are two full hours to compare."
      />
    );
  }
  if (hardest === best) {
    return (
      <Banner
        tint="accent"
        icon="swap-horizontal"
        title="No hours stand out"
        text={`Every 2-hour block was ${blockText(best)}.`}
      />
    );
  }
  const banner = (name: BlockName): ReactElement => {
    const block = { hardest, best }[name];
    const { title } = LOOKS[name];
    const tint = name === 'hardest' && block.cause === 'lows' ? 'alert' : LOOKS[name].tint;
    const hours = hoursText(block.hour, 2, formats);
    const chosen = marked === name;
    return (
      <TappableCard
        tick
        label={`${title}: ${hours}, ${blockText(block)}. ${chosen ? 'Unmark' : 'Mark'} them in the grid`}
        fill={TINTS[tint].wash}
        style={{
          flexGrow: 1,
          gap: 0,
          paddingVertical: GAP.snug,
          paddingHorizontal: GAP.medium,
          borderRadius: CORNER.tile,
          borderWidth: 2,
          borderColor: chosen ? palette.ink : 'transparent',
        }}
        onPress={() => onMark(chosen ? null : name)}
      >
        <Txt size="small" bold colour={TINTS[tint].ink}>
          {title}
        </Txt>
        <Txt bold>{hours}</Txt>
        <Txt size="small">{blockText(block)}</Txt>
      </TappableCard>
    );
  };
  return (
    <Pair>
      {banner('hardest')}
      {banner('best')}
    </Pair>
  );
}

import type { ReactElement } from 'react';
import { Banner } from '@/components/common/Banner';
import { plural } from '@/lib/format/numbers';
import { DISMISSAL_DAYS } from '@/lib/glucose/insights/lifecycle';

export function HiddenInsights({ count, onRestore }: { count: number; onRestore(): void }): ReactElement {
  return (
    <Banner
      tint="accent"
      icon="eye-off-outline"
      title={`${plural(count, 'insight')} hidden`}
      text={`Dismissing one hides it for ${DISMISSAL_DAYS} days, with others of its type for that part of the day.`}
      actions={[{ label: 'Show again', onPress: onRestore }]}
    />
  );
}

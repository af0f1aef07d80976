import { useState, type ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { useLook } from '@/lib/ui/look';

/** A scroll view's pull-down. It spins only for a pull, so that routine syncs do not move the page. */
export function usePullToSync(sync: () => Promise<unknown>): ReactElement<RefreshControlProps> {
  const [pulled, setPulled] = useState(false);
  const { accent } = useLook().palette;
  const pull = (): void => {
    setPulled(true);
    void sync().finally(() => setPulled(false));
  };
  return <RefreshControl refreshing={pulled} tintColor={accent} colors={[accent]} onRefresh={pull} />;
}

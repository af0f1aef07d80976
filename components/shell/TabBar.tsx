import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from '@/components/common/Icon';
import { Tappable } from '@/components/common/Tappable';
import { Txt } from '@/components/common/Txt';
import { stylesFor, useLook } from '@/lib/ui/look';
import { CONTROL_HEIGHT, CORNER, GAP, TYPE_SCALE } from '@/lib/ui/tokens';

export const TABS: Record<string, { title: string; icon: IconName }> = {
  index: { title: 'Today', icon: 'partly-sunny' },
  insights: { title: 'Insights', icon: 'bulb' },
  heatmap: { title: 'Heatmap', icon: 'grid' },
  score: { title: 'Score', icon: 'speedometer' },
};

/** The other tabs are drawn out of sight, this far apart, so that a first visit need not wait for them. */
const PRELOAD_STEP_MS = 700;

const useStyles = stylesFor(({ palette }) => ({
  bar: {
    flexDirection: 'row',
    backgroundColor: palette.card,
    borderTopWidth: 1,
    borderColor: palette.divider,
  },
  tab: { flex: 1, minHeight: CONTROL_HEIGHT, paddingVertical: 6, alignItems: 'center' },
  icon: { paddingHorizontal: GAP.large, paddingVertical: 3, borderRadius: CORNER.round },
  current: { backgroundColor: palette.accentWash },
}));

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  const { scale, contentWidth } = useLook();
  useEffect(() => {
    const timers = Object.keys(TABS).map((name, i) =>
      setTimeout(() => navigation.preload(name), (i + 1) * PRELOAD_STEP_MS),
    );
    return () => timers.forEach(clearTimeout);
  }, [navigation]);
  // Four labels share the width, so they grow only as far as the longest still fits.
  const fontSize = Math.min(TYPE_SCALE.small[0] * scale, contentWidth / 17.5);
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map(({ key, name }, index) => {
        const current = index === state.index;
        const colour = current ? 'accentInk' : 'inkMuted';
        return (
          <Tappable
            key={key}
            role="tab"
            aria-selected={current}
            label={TABS[name].title}
            style={styles.tab}
            onPress={() => navigation.navigate(name)}
          >
            <View style={[styles.icon, current && styles.current]}>
              <Icon name={TABS[name].icon} colour={colour} />
            </View>
            <Txt size="small" bold colour={colour} style={{ fontSize, lineHeight: fontSize * 1.4 }}>
              {TABS[name].title}
            </Txt>
          </Tappable>
        );
      })}
    </View>
  );
}

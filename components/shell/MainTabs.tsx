import { Tabs, type BottomTabBarButtonProps } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, type IconName } from '@/components/common/Icon';
import { Tappable } from '@/components/common/Tappable';
import { useLook } from '@/lib/ui/look';
import { TYPE_SCALE, TYPEFACE } from '@/lib/ui/tokens';
import { DrawnAhead } from './DrawnAhead';

const TABS = [
  { name: 'index', title: 'Today', icon: 'partly-sunny' },
  { name: 'insights', title: 'Insights', icon: 'bulb' },
  { name: 'heatmap', title: 'Heatmap', icon: 'grid' },
  { name: 'score', title: 'Score', icon: 'speedometer' },
] as const satisfies { name: string; title: string; icon: IconName }[];

/** The icon, and the bar's padding. */
const ABOVE_LABEL = 40;

/** The app's own control, so that a double tap on a closing sheet does not switch tabs. */
function TabButton({
  label,
  style,
  onPress,
  children,
  ...rest
}: BottomTabBarButtonProps & { label: string }): ReactElement {
  return (
    <Tappable role="tab" label={label} aria-selected={rest['aria-selected']} style={style} onPress={onPress}>
      {children}
    </Tappable>
  );
}

export function MainTabs(): ReactElement {
  const { palette, scale, contentWidth } = useLook();
  const { bottom } = useSafeAreaInsets();
  // Four labels share the width, so they grow only as far as the longest still fits.
  const growth = Math.min(scale, contentWidth / 270);
  const [fontSize, lineHeight] = TYPE_SCALE.small.map((points) => points * growth);
  return (
    <Tabs
      screenLayout={({ children }) => <DrawnAhead>{children}</DrawnAhead>}
      screenOptions={{
        lazy: false,
        headerShown: false,
        tabBarActiveTintColor: palette.accentInk,
        tabBarInactiveTintColor: palette.inkMuted,
        tabBarAllowFontScaling: false,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: { fontFamily: TYPEFACE.bold, fontSize, lineHeight },
        tabBarStyle: {
          height: ABOVE_LABEL + lineHeight + bottom,
          backgroundColor: palette.card,
          borderTopColor: palette.divider,
        },
      }}
    >
      {TABS.map(({ name, title, icon }) => (
        <Tabs.Screen
          key={name}
          name={name}
          options={{
            title,
            tabBarButton: (props) => <TabButton label={title} {...props} />,
            tabBarIcon: ({ focused }) => (
              <Icon name={focused ? icon : `${icon}-outline`} colour={focused ? 'accentInk' : 'inkMuted'} />
            ),
          }}
        />
      ))}
    </Tabs>
  );
}

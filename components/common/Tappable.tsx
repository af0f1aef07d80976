import type { ReactElement } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { hapticTick } from '@/lib/ui/haptics';

export interface TappableProps extends Omit<PressableProps, 'style'> {
  /** What a screen reader says. */
  label: string;
  /** A haptic tick, for a tap that changes something. */
  tick?: boolean;
  style?: StyleProp<ViewStyle>;
}

const PRESSED = { opacity: 0.65 };
const DISABLED = { opacity: 0.4 };

export function Tappable({ label, tick, style, onPress, ...rest }: TappableProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      style={({ pressed }) => [style, pressed && PRESSED, rest.disabled && DISABLED]}
      onPress={(event) => {
        if (tick) hapticTick();
        onPress?.(event);
      }}
      {...rest}
    />
  );
}

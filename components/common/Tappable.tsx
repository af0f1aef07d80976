import type { ReactElement } from 'react';
import {
  Pressable,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { hapticTick } from '@/lib/ui/haptics';

export interface TappableProps extends Omit<PressableProps, 'style'> {
  /** What a screen reader says. */
  label: string;
  /** A haptic tick, for a tap that changes something. */
  tick?: boolean;
  /** Meant to be tapped quickly again and again, as a stepper is. */
  repeatable?: boolean;
  style?: StyleProp<ViewStyle>;
}

const PRESSED = { opacity: 0.65 };
const DISABLED = { opacity: 0.4 };

const DOUBLE_TAP = { ms: 350, points: 24 };

/** Shared by all controls, since a double tap's second half lands on whatever has taken the first one's place. */
let lastTap = { at: -Infinity, x: 0, y: 0 };

/** A screen reader's or a keyboard's press has no place. */
function isDoubleTap({ timeStamp, nativeEvent }: GestureResponderEvent, repeatable = false): boolean {
  const tap = { at: timeStamp, x: nativeEvent.pageX ?? 0, y: nativeEvent.pageY ?? 0 };
  const isDouble =
    Math.abs(tap.at - lastTap.at) < DOUBLE_TAP.ms &&
    Math.hypot(tap.x - lastTap.x, tap.y - lastTap.y) < DOUBLE_TAP.points;
  if (!isDouble && !repeatable) lastTap = tap;
  return isDouble;
}

export function Tappable({ label, tick, repeatable, style, onPress, ...rest }: TappableProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      style={({ pressed }) => [style, pressed && PRESSED, rest.disabled && DISABLED]}
      onPress={(event) => {
        if (event && isDoubleTap(event, repeatable)) return;
        if (tick) hapticTick();
        onPress?.(event);
      }}
      {...rest}
    />
  );
}

import type { ReactElement } from 'react';
import { View } from 'react-native';

/** A small triangle, so that lows and very high values read without colour. */
export function Mark({
  points,
  colour,
  size = 6,
}: {
  points: 'up' | 'down';
  colour: string;
  size?: number;
}): ReactElement {
  const tip =
    points === 'up'
      ? { borderBottomWidth: size, borderBottomColor: colour }
      : { borderTopWidth: size, borderTopColor: colour };
  return (
    <View
      style={{
        borderLeftWidth: size / 2,
        borderRightWidth: size / 2,
        borderLeftColor: 'transparent',
        borderRightColor: 'transparent',
        ...tip,
      }}
    />
  );
}

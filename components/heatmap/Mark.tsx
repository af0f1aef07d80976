import type { ReactElement } from 'react';
import { View } from 'react-native';

/** A small triangle, so that lows and very high hours read without colour. */
export function Mark({ points, colour }: { points: 'up' | 'down'; colour: string }): ReactElement {
  const tip =
    points === 'up'
      ? { borderBottomWidth: 6, borderBottomColor: colour }
      : { borderTopWidth: 6, borderTopColor: colour };
  return (
    <View
      style={{
        borderLeftWidth: 3,
        borderRightWidth: 3,
        borderLeftColor: 'transparent',
        borderRightColor: 'transparent',
        ...tip,
      }}
    />
  );
}

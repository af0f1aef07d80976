import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import { useLook } from '@/lib/ui/look';
import type { Colour } from '@/lib/ui/tokens';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  colour?: Colour;
  size?: number;
}

/** Decoration only: whatever holds an icon says in words what it means. */
export function Icon({ name, colour = 'accent', size = 24 }: IconProps): ReactElement {
  return <Ionicons aria-hidden name={name} size={size} color={useLook().palette[colour]} />;
}

import Ionicons from '@expo/vector-icons/Ionicons';

import { colors, type ColorName } from '../theme';
import type { IconName } from '../theme/icons';

export type { IconName };

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the enclosing control or text carries the accessible name. */
export function Icon({ name, size = 22, color = 'text' }: IconProps) {
  return <Ionicons name={name} size={size} color={colors[color]} aria-hidden />;
}

import Ionicons from '@expo/vector-icons/Ionicons';
import { memo } from 'react';

import { colors, type ColorName } from '../theme';
import type { IconName } from '../theme/icons';

export type { IconName };

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the enclosing control or text carries the accessible name. */
export const Icon = memo(function Icon({ name, size = 22, color = 'text' }: IconProps) {
  return <Ionicons name={name} size={size} color={colors[color]} aria-hidden />;
});

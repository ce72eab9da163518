import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { colors, radii, sizes, type ColorName } from '../theme';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

export type IconButtonVariant = 'surface' | 'overlay' | 'accent' | 'plain';

interface IconButtonProps {
  icon: IconName;
  /** The accessible name. */
  label: string;
  onPress: () => void;
  variant?: IconButtonVariant;
  color?: ColorName;
  size?: number;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'surface',
  color = variant === 'accent' ? 'onAccent' : 'text',
  size = sizes.touchTarget,
  isDisabled,
  style,
}: IconButtonProps) {
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, styles[variant], { width: size, height: size }, style]}
    >
      <Icon name={icon} size={size / 2} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
  surface: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.borderStrong },
  overlay: {
    backgroundColor: colors.imageOverlay,
    borderWidth: 1,
    borderColor: colors.borderStrong,
  },
  accent: { backgroundColor: colors.accent },
  plain: { backgroundColor: colors.transparent },
});

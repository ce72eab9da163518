import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { colors, radii, sizes, spacing, type ColorName } from '../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

export type ButtonVariant = 'primary' | 'secondary' | 'tinted' | 'text' | 'destructive';

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  size?: 'regular' | 'small';
  icon?: IconName;
  isLoading?: boolean;
  isDisabled?: boolean;
  /** Replaces `label` for screen readers. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

const LABEL_COLORS: Record<ButtonVariant, ColorName> = {
  primary: 'onAccent',
  secondary: 'text',
  tinted: 'accent',
  text: 'accent',
  destructive: 'text',
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  isLoading = false,
  isDisabled = false,
  accessibilityLabel = label,
  style,
}: ButtonProps) {
  const color = LABEL_COLORS[variant];
  const regularTextVariant = variant === 'text' ? 'bodyStrong' : 'section';
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[styles.button, styles[size], styles[variant], style]}
    >
      {isLoading && <ActivityIndicator color={colors[color]} aria-hidden />}
      {!isLoading && icon && <Icon name={icon} size={size === 'small' ? 16 : 20} color={color} />}
      <AppText
        variant={size === 'small' ? 'control' : regularTextVariant}
        color={color}
        align="center"
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
  },
  label: { flexShrink: 1 },
  regular: { minHeight: sizes.button, borderRadius: radii.md, gap: spacing.sm },
  small: { minHeight: sizes.touchTarget, borderRadius: radii.pill, gap: spacing.xs },
  primary: { backgroundColor: colors.accent },
  secondary: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.borderStrong },
  tinted: { backgroundColor: colors.accentTint, borderWidth: 1, borderColor: colors.accent },
  text: { minHeight: sizes.touchTarget, paddingHorizontal: 0 },
  destructive: { backgroundColor: colors.destructive },
});

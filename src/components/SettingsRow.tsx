import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useHasLargeText } from '../hooks/useHasLargeText';
import { colors, sizes, spacing } from '../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

export interface SettingsRowProps extends Pick<TouchableProps, 'role' | 'aria-checked'> {
  label: string;
  icon?: IconName;
  description?: string;
  value?: string;
  onPress?: () => void;
  /** Replaces the chevron of a pressable row; `null` removes it. */
  trailing?: ReactNode;
  isDestructive?: boolean;
  isLoading?: boolean;
  isDisabled?: boolean;
}

export function SettingsRow({
  label,
  icon,
  description,
  value,
  onPress,
  trailing = onPress && <Icon name="chevron-forward" size={18} color="muted" />,
  isDestructive,
  isLoading,
  isDisabled,
  ...accessibilityProps
}: SettingsRowProps) {
  // Large text takes the icon's width, and moves the value below the label.
  const hasLargeText = useHasLargeText();
  const content = (
    <>
      {icon && !hasLargeText && (
        <Icon name={icon} size={20} color={isDestructive ? 'error' : 'accent'} />
      )}
      <View style={styles.text}>
        <AppText color={isDestructive ? 'error' : 'text'}>{label}</AppText>
        {description ? <AppText variant="caption">{description}</AppText> : null}
        {value && hasLargeText ? <AppText color="muted">{value}</AppText> : null}
      </View>
      {value && !hasLargeText ? (
        <AppText color="muted" align="right" style={styles.value}>
          {value}
        </AppText>
      ) : null}
      {isLoading ? <ActivityIndicator color={colors.accent} aria-hidden /> : trailing}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      aria-label={value ? `${label}, ${value}` : label}
      accessibilityHint={description}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={styles.row}
      {...accessibilityProps}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    minHeight: sizes.input,
    paddingVertical: spacing.sm,
  },
  text: { flex: 1, gap: spacing.xxs },
  value: { maxWidth: '45%' },
});

import { StyleSheet, View } from 'react-native';

import { useHasLargeText } from '../hooks/useHasLargeText';
import { useIsShortScreen } from '../hooks/useIsShortScreen';
import { colors, radii, spacing } from '../theme';
import type { IllustrationName } from '../theme/illustrations';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Thumbnail } from './Thumbnail';
import { Touchable } from './Touchable';

export interface StageOptionProps {
  title: string;
  description: string;
  illustration: IllustrationName;
  isSelected: boolean;
  onPress: () => void;
}

export function StageOption({
  title,
  description,
  illustration,
  isSelected,
  onPress,
}: StageOptionProps) {
  const isShort = useIsShortScreen();
  const hasLargeText = useHasLargeText();
  return (
    <Touchable
      role="radio"
      aria-label={title}
      aria-checked={isSelected}
      accessibilityHint={description}
      onPress={onPress}
      style={[styles.option, isSelected && styles.selected]}
    >
      {!hasLargeText && (
        <Thumbnail
          illustration={illustration}
          style={[styles.image, isShort && styles.compactImage]}
        />
      )}
      <View style={styles.text}>
        <AppText variant={isShort ? 'bodyStrong' : 'section'}>{title}</AppText>
        <AppText variant="caption">{description}</AppText>
      </View>
      <Icon
        name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
        size={26}
        color={isSelected ? 'accent' : 'muted'}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.sm,
    paddingRight: spacing.md,
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentTint },
  image: { width: 64, height: 64, marginRight: spacing.xxs },
  compactImage: { width: 44, height: 44, marginRight: 0 },
  text: { flex: 1, gap: spacing.xxs },
});

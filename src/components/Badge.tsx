import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { colors, COMPACT_FONT_SCALE, radii, spacing, tints, type Tone } from '../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface BadgeProps {
  label: string;
  /** `overlay` is for a badge on an image. */
  tone?: Tone | 'overlay';
  icon?: IconName;
  style?: StyleProp<ViewStyle>;
}

export function Badge({ label, tone = 'accent', icon, style }: BadgeProps) {
  const color = tone === 'overlay' ? 'text' : tone;
  const backgroundColor = tone === 'overlay' ? colors.imageOverlay : tints[tone];
  return (
    <View style={[styles.badge, { backgroundColor }, style]}>
      {icon && <Icon name={icon} size={12} color={color} />}
      <AppText variant="small" color={color} maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radii.pill,
  },
});

import { StyleSheet, View } from 'react-native';

import { useHasLargeText } from '../hooks/useHasLargeText';
import { colors, COMPACT_FONT_SCALE, radii, sizes, spacing } from '../theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> {
  /** The group's accessible name. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value | null;
  onChange: (value: Value) => void;
  isLabelVisible?: boolean;
  /** `tab` when the control switches views, `radio` when it is a form value. */
  role?: 'radio' | 'tab';
}

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  isLabelVisible,
  role = 'radio',
}: SegmentedControlProps<Value>) {
  const hasLargeText = useHasLargeText();
  return (
    <View style={styles.field}>
      {isLabelVisible && <AppText variant="label">{label}</AppText>}
      <View
        role={role === 'tab' ? 'tablist' : 'radiogroup'}
        aria-label={label}
        style={[styles.track, hasLargeText && styles.wrapping]}
      >
        {options.map((option) => {
          const isSelected = option.value === value;
          const state =
            role === 'tab' ? { 'aria-selected': isSelected } : { 'aria-checked': isSelected };
          return (
            <Touchable
              key={option.value}
              role={role}
              {...state}
              onPress={() => onChange(option.value)}
              style={[styles.segment, isSelected && styles.selected]}
            >
              <AppText
                variant="control"
                align="center"
                color={isSelected ? 'onAccent' : 'muted'}
                maxFontSizeMultiplier={COMPACT_FONT_SCALE}
              >
                {option.label}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
  track: {
    flexDirection: 'row',
    padding: 4,
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  wrapping: { flexWrap: 'wrap' },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.sm,
  },
  selected: { backgroundColor: colors.accent },
});

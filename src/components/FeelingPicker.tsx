import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { FEELING_LABELS, FEELINGS } from '../domain/labels';
import { colors, COMPACT_FONT_SCALE, radii, spacing } from '../theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

const QUESTION = 'How do you feel?';

const MOUTH_PATHS = {
  1: 'M10 22q6-7 12 0',
  2: 'M11 21.5q5-3.5 10 0',
  3: 'M11 20.5h10',
  4: 'M11 19.5q5 4 10 0',
  5: 'M9.5 18.5q6.5 9 13 0',
};

interface FeelingPickerProps {
  value: number | null;
  /** Receives null when the selected feeling is pressed again. */
  onChange: (feeling: number | null) => void;
}

export function FeelingPicker({ value, onChange }: FeelingPickerProps) {
  return (
    <View style={styles.field}>
      <AppText variant="bodyStrong">{QUESTION}</AppText>
      <View role="radiogroup" aria-label={QUESTION} style={styles.row}>
        {FEELINGS.map((feeling) => {
          const isSelected = feeling === value;
          const color = isSelected ? 'accent' : 'muted';
          return (
            <Touchable
              key={feeling}
              role="radio"
              aria-checked={isSelected}
              onPress={() => onChange(isSelected ? null : feeling)}
              style={[styles.option, isSelected && styles.selected]}
            >
              <Svg width={32} height={32} viewBox="0 0 32 32" fill="none">
                <Circle cx={16} cy={16} r={13} stroke={colors[color]} strokeWidth={2} />
                <Circle cx={11.5} cy={13} r={1.5} fill={colors[color]} />
                <Circle cx={20.5} cy={13} r={1.5} fill={colors[color]} />
                <Path
                  d={MOUTH_PATHS[feeling]}
                  stroke={colors[color]}
                  strokeWidth={2}
                  strokeLinecap="round"
                />
              </Svg>
              <AppText
                variant="small"
                color={color}
                numberOfLines={1}
                adjustsFontSizeToFit
                maxFontSizeMultiplier={COMPACT_FONT_SCALE}
              >
                {FEELING_LABELS[feeling]}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  row: { flexDirection: 'row', gap: spacing.xs },
  option: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.xxs,
    paddingVertical: spacing.sm,
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentTint },
});

import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme';
import { AppText } from './AppText';
import { Chip } from './Chip';
import { ChipRow } from './ChipRow';

interface ChipFieldProps<Value extends string> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A labelled single choice whose options wrap, for labels too long for a SegmentedControl. */
export function ChipField<Value extends string>({
  label,
  options,
  value,
  onChange,
}: ChipFieldProps<Value>) {
  return (
    <View role="radiogroup" aria-label={label} style={styles.field}>
      <AppText variant="label">{label}</AppText>
      <ChipRow isWrapping>
        {options.map((option) => (
          <Chip
            key={option.value}
            label={option.label}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </ChipRow>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
});

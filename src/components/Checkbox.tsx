import { StyleSheet, View } from 'react-native';

import { colors, sizes, spacing } from '../theme';
import { AppText } from './AppText';
import { ErrorText } from './ErrorText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const BOX_SIZE = 24;
export const CHECKBOX_LABEL_OFFSET = BOX_SIZE + spacing.sm;

interface CheckboxProps {
  label: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
  error?: string;
}

export function Checkbox({ label, isChecked, onChange, error }: CheckboxProps) {
  return (
    <View>
      <Touchable
        role="checkbox"
        aria-checked={isChecked}
        aria-label={label}
        onPress={() => onChange(!isChecked)}
        style={styles.row}
      >
        <View style={[styles.box, Boolean(error) && styles.invalid, isChecked && styles.checked]}>
          {isChecked && <Icon name="checkmark" size={18} color="onAccent" />}
        </View>
        <AppText variant="caption" color="text" style={styles.label}>
          {label}
        </AppText>
      </Touchable>
      <View style={styles.error}>
        <ErrorText message={error} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
  },
  box: {
    width: BOX_SIZE,
    height: BOX_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 6,
    borderWidth: 1.5,
    borderColor: colors.muted,
  },
  checked: { borderColor: colors.accent, backgroundColor: colors.accent },
  invalid: { borderColor: colors.error },
  label: { flex: 1 },
  error: { marginLeft: CHECKBOX_LABEL_OFFSET },
});

import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { colors, radii, sizes, spacing } from '../theme';
import { AppText } from './AppText';
import { ErrorText } from './ErrorText';

export interface FieldFrameProps {
  label: string;
  /** Keeps `label` for screen readers only. */
  isLabelHidden?: boolean;
  hint?: string;
  error?: string;
  style?: StyleProp<ViewStyle>;
}

/** The label, border, hint and error that text, date and time fields share. */
export function FieldFrame({
  label,
  isLabelHidden,
  hint,
  error,
  style,
  isFocused,
  children,
}: FieldFrameProps & { isFocused?: boolean; children: ReactNode }) {
  return (
    <View style={[styles.field, style]}>
      {!isLabelHidden && <AppText variant="label">{label}</AppText>}
      <View style={[styles.box, isFocused && styles.focused, Boolean(error) && styles.invalid]}>
        {children}
      </View>
      <ErrorText message={error} />
      {!error && hint ? <AppText variant="caption">{hint}</AppText> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.input,
    borderRadius: radii.sm,
    borderWidth: 1,
    borderColor: colors.borderInput,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.error },
});

import { useField, useFormikContext } from 'formik';
import { StyleSheet, TextInput, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { ErrorText } from '../../components/ErrorText';
import { normalizeResetCode, RESET_CODE_LENGTH } from '../../domain/authForms';
import { colors, COMPACT_FONT_SCALE, radii, sizes, spacing } from '../../theme';

const DIGIT_INDEXES = Array.from({ length: RESET_CODE_LENGTH }, (_, index) => index);

/** One transparent input over a box for each digit, so that paste and autofill work. */
export function CodeField() {
  const [{ value }, { touched, error }, { setValue }] = useField<string>('code');
  const { submitForm } = useFormikContext();
  const shownError = touched ? error : undefined;
  return (
    <View style={styles.field}>
      <AppText variant="label">Code</AppText>
      <View>
        <View style={styles.boxes} aria-hidden>
          {DIGIT_INDEXES.map((index) => (
            <View
              key={index}
              style={[
                styles.box,
                Boolean(shownError) && styles.invalid,
                index === value.length && styles.current,
              ]}
            >
              <AppText variant="heading" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
                {value[index] ?? ''}
              </AppText>
            </View>
          ))}
        </View>
        <TextInput
          aria-label="Code"
          accessibilityHint={shownError}
          value={value}
          onChangeText={(text) => setValue(normalizeResetCode(text))}
          autoFocus
          caretHidden
          inputMode="numeric"
          autoComplete="one-time-code"
          enterKeyHint="done"
          onSubmitEditing={submitForm}
          keyboardAppearance="dark"
          style={styles.input}
        />
      </View>
      <ErrorText message={shownError} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
  boxes: { flexDirection: 'row', gap: spacing.xs },
  box: {
    flex: 1,
    minHeight: sizes.button,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.sm,
    borderWidth: 1,
    borderColor: colors.borderInput,
  },
  current: { borderColor: colors.accent },
  invalid: { borderColor: colors.error },
  input: {
    ...StyleSheet.absoluteFill,
    color: colors.transparent,
    // iOS does not deliver touches to a view whose opacity is below 0.01.
    opacity: 0.02,
  },
});

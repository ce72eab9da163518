import { useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { colors, sizes, spacing, typography } from '../theme';
import { AppText } from './AppText';
import { FieldFrame, type FieldFrameProps } from './FieldFrame';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';

export interface TextFieldProps extends FieldFrameProps, Omit<TextInputProps, 'style'> {
  icon?: IconName;
  /** A unit shown after the value. */
  suffix?: string;
  trailing?: ReactNode;
  /** Masks the value and adds a button that reveals it. */
  isPassword?: boolean;
  ref?: Ref<TextInput>;
}

const PASSWORD_PROPS = { autoCapitalize: 'none', autoCorrect: false } as const;

export function TextField({
  label,
  isLabelHidden,
  hint,
  error,
  style,
  icon,
  suffix,
  trailing,
  isPassword = false,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <FieldFrame {...{ label, isLabelHidden, hint, error, style, isFocused }}>
      {icon && (
        <View style={styles.icon}>
          <Icon name={icon} size={20} color={isLabelHidden ? 'muted' : 'accent'} />
        </View>
      )}
      <TextInput
        aria-label={label}
        accessibilityHint={error ?? hint ?? suffix}
        placeholderTextColor={colors.muted}
        selectionColor={colors.accentMuted}
        cursorColor={colors.accent}
        keyboardAppearance="dark"
        maxFontSizeMultiplier={2}
        secureTextEntry={isPassword && !isRevealed}
        {...(isPassword && PASSWORD_PROPS)}
        {...inputProps}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          icon && styles.inputAfterIcon,
          inputProps.multiline && styles.multiline,
        ]}
      />
      {suffix ? (
        <AppText color="muted" style={styles.suffix}>
          {suffix}
        </AppText>
      ) : null}
      {isPassword && (
        <IconButton
          icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
          label={isRevealed ? 'Hide password' : 'Show password'}
          variant="plain"
          color="muted"
          onPress={() => setIsRevealed(!isRevealed)}
        />
      )}
      {trailing}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  icon: { paddingLeft: 14 },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.input - 2,
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
    color: colors.text,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    // The frame's accent border is the focus indicator.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  inputAfterIcon: { paddingLeft: spacing.sm },
  multiline: { minHeight: 88, maxHeight: 180, paddingTop: 14, textAlignVertical: 'top' },
  suffix: { paddingRight: 14 },
});

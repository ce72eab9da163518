import { useState } from 'react';
import { ActivityIndicator, StyleSheet, TextInput, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { ErrorText } from '../../components/ErrorText';
import { IconButton } from '../../components/IconButton';
import { PinnedActions } from '../../components/PinnedActions';
import { formatCountdown } from '../../domain/comments';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useIsOnline } from '../../hooks/useConnectivity';
import { colors, sizes, spacing, typography } from '../../theme';
import { AuthorNameSheet } from './AuthorNameSheet';
import { useComposerForm, type ComposerOptions } from './useComposerForm';

const OFFLINE_NOTICE = 'You can post when you’re back online.';

export function Composer(options: ComposerOptions) {
  const form = useComposerForm(options);
  const isOnline = useIsOnline();
  const [isFocused, setIsFocused] = useState(false);
  const countdown = formatCountdown(form.text);
  const notice = isOnline ? form.notice : OFFLINE_NOTICE;
  useAnnouncement(form.notice);

  return (
    <PinnedActions>
      {(form.error ?? notice ?? countdown) ? (
        <View style={styles.row}>
          <View style={styles.message}>
            <ErrorText message={form.error} />
            {!form.error && notice ? <AppText variant="caption">{notice}</AppText> : null}
          </View>
          {countdown ? (
            <AppText variant="label" color={form.error ? 'error' : 'muted'} isTabular>
              {countdown}
            </AppText>
          ) : null}
        </View>
      ) : null}
      <View style={styles.row}>
        <TextInput
          aria-label="Your comment"
          accessibilityHint={form.error}
          placeholder="Share or ask a question"
          value={form.text}
          onChangeText={form.changeText}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          multiline
          placeholderTextColor={colors.muted}
          selectionColor={colors.accentMuted}
          cursorColor={colors.accent}
          keyboardAppearance="dark"
          maxFontSizeMultiplier={2}
          style={[styles.input, isFocused && styles.focused, Boolean(form.error) && styles.invalid]}
        />
        {form.isPosting ? (
          <ActivityIndicator
            accessible
            aria-label="Posting"
            color={colors.accent}
            style={styles.spinner}
          />
        ) : (
          <IconButton
            icon="arrow-up"
            label="Post comment"
            variant="accent"
            size={sizes.input}
            isDisabled={!isOnline || form.text.trim() === ''}
            onPress={form.submit}
          />
        )}
      </View>
      <AuthorNameSheet
        isVisible={form.isNameRequested}
        onClose={form.cancelNameRequest}
        onSaved={form.submitWithSavedName}
      />
    </PinnedActions>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  message: { flex: 1 },
  input: {
    ...typography.body,
    flex: 1,
    minWidth: 0,
    minHeight: sizes.input,
    maxHeight: 118,
    paddingHorizontal: 18,
    paddingTop: 14,
    paddingBottom: 14,
    borderRadius: sizes.input / 2,
    borderWidth: 1,
    borderColor: colors.borderInput,
    backgroundColor: colors.surface,
    color: colors.text,
    // The accent border is the focus indicator.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.error },
  spinner: { width: sizes.input, height: sizes.input },
});

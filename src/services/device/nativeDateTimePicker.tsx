import SystemPicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { Keyboard, Modal, Platform, Pressable, StyleSheet, Text, View } from 'react-native';

import { colors, radii, sizes, spacing, typography } from '../../theme';
import type { DateTimePicker, PickerTriggerProps } from './dateTimePicker';

function clampDate(date: Date, minimumDate?: Date, maximumDate?: Date): Date {
  if (minimumDate && date < minimumDate) return minimumDate;
  return maximumDate && date > maximumDate ? maximumDate : date;
}

function Trigger({
  mode,
  label,
  valueText,
  value,
  initialValue,
  minimumDate,
  maximumDate,
  onChange,
  children,
}: PickerTriggerProps) {
  // On iOS, the value on the wheels while the picker is open; null while it is closed.
  const [draft, setDraft] = useState<Date | null>(null);
  const pickerProps = { mode, minimumDate, maximumDate };

  function openPicker() {
    Keyboard.dismiss();
    if (Platform.OS === 'android') {
      DateTimePickerAndroid.open({
        ...pickerProps,
        value: value ?? initialValue,
        onValueChange: (_event, date) => onChange(date),
      });
    } else {
      // The wheels clamp an out-of-range value without reporting a change.
      setDraft(clampDate(value ?? initialValue, minimumDate, maximumDate));
    }
  }

  function commitDraft() {
    if (draft) onChange(draft);
    setDraft(null);
  }

  return (
    <>
      <Pressable
        role="button"
        aria-label={label}
        aria-valuetext={valueText}
        onPress={openPicker}
        style={({ pressed }) => [styles.trigger, pressed && styles.pressed]}
      >
        {children}
      </Pressable>
      {draft && (
        <Modal transparent animationType="fade" onRequestClose={() => setDraft(null)}>
          <View onAccessibilityEscape={() => setDraft(null)} style={styles.scrim}>
            <Pressable
              role="button"
              aria-label="Cancel"
              onPress={() => setDraft(null)}
              style={styles.trigger}
            />
            <View style={styles.panel}>
              <Text role="heading" maxFontSizeMultiplier={2} style={styles.title}>
                {label}
              </Text>
              <SystemPicker
                {...pickerProps}
                value={draft}
                display="spinner"
                themeVariant="dark"
                onValueChange={(_event, date) => setDraft(date)}
              />
              <Pressable
                role="button"
                onPress={commitDraft}
                style={({ pressed }) => [styles.doneButton, pressed && styles.pressed]}
              >
                <Text maxFontSizeMultiplier={2} style={styles.doneLabel}>
                  Done
                </Text>
              </Pressable>
            </View>
          </View>
        </Modal>
      )}
    </>
  );
}

export const nativeDateTimePicker: DateTimePicker = { Trigger };

const styles = StyleSheet.create({
  trigger: { flex: 1 },
  pressed: { opacity: 0.7 },
  scrim: { flex: 1, backgroundColor: colors.scrim },
  panel: {
    alignItems: 'center',
    padding: spacing.gutter,
    paddingBottom: spacing.gutter * 2,
    borderTopLeftRadius: radii.lg,
    borderTopRightRadius: radii.lg,
    backgroundColor: colors.surface,
  },
  title: { ...typography.section, color: colors.text },
  doneButton: {
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: sizes.button,
    borderRadius: radii.md,
    backgroundColor: colors.accent,
  },
  doneLabel: { ...typography.section, color: colors.onAccent },
});

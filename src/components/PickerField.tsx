import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useServices } from '../context/ServicesContext';
import type { PickerTriggerProps } from '../services/device/dateTimePicker';
import { sizes, spacing } from '../theme';
import { AppText } from './AppText';
import { FieldFrame, type FieldFrameProps } from './FieldFrame';
import { Icon } from './Icon';

type PickerFieldProps = FieldFrameProps &
  Omit<PickerTriggerProps, 'children'> & { trailing?: ReactNode };

/** The part that DateField and TimeField share. */
export function PickerField({ hint, error, style, trailing, ...triggerProps }: PickerFieldProps) {
  const { Trigger } = useServices().dateTimePicker;
  const { label, mode, value, valueText } = triggerProps;
  return (
    <FieldFrame label={label} hint={hint} error={error} style={style}>
      <Trigger {...triggerProps}>
        <View style={styles.content}>
          <Icon
            name={mode === 'date' ? 'calendar-outline' : 'time-outline'}
            size={20}
            color="accent"
          />
          <AppText color={value ? 'text' : 'muted'} style={styles.value}>
            {valueText}
          </AppText>
          {trailing}
        </View>
      </Trigger>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.input - 2,
    paddingHorizontal: 14,
  },
  value: { flex: 1 },
});

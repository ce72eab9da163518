import { StyleSheet, View } from 'react-native';

import { REMINDER_OPTIONS, type PlanOptions } from '../domain/planForm';
import { spacing } from '../theme';
import { AppText } from './AppText';
import { SegmentedControl } from './SegmentedControl';
import { SettingsGroup } from './SettingsGroup';
import { SwitchRow } from './SwitchRow';

interface PlanOptionFieldsProps {
  values: PlanOptions;
  onChange: (field: keyof PlanOptions, value: PlanOptions[keyof PlanOptions]) => void;
  reminderHint?: string;
}

/** The reminder and calendar fields that both plan sheets share. */
export function PlanOptionFields({ values, onChange, reminderHint }: PlanOptionFieldsProps) {
  return (
    <>
      <View style={styles.reminder}>
        <SegmentedControl
          label="Reminder"
          isLabelVisible
          options={REMINDER_OPTIONS}
          value={values.reminderMin}
          onChange={(reminderMin) => onChange('reminderMin', reminderMin)}
        />
        {reminderHint ? <AppText variant="caption">{reminderHint}</AppText> : null}
      </View>
      <SettingsGroup>
        <SwitchRow
          label="Add to calendar"
          icon="calendar"
          value={values.isInCalendar}
          onChange={(isInCalendar) => onChange('isInCalendar', isInCalendar)}
        />
      </SettingsGroup>
    </>
  );
}

const styles = StyleSheet.create({
  reminder: { gap: spacing.xs },
});

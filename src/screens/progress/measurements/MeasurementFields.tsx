import { useFormikContext } from 'formik';
import { useRef } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';

import { AppText } from '../../../components/AppText';
import { DateField } from '../../../components/DateField';
import { FormTextField } from '../../../components/FormTextField';
import type { CalendarDate } from '../../../domain/calendarDates';
import type { MeasurementFormValues } from '../../../domain/measurementForm';
import {
  getMeasurementUnit,
  listVisibleFields,
  MEASUREMENT_LABELS,
  type MeasurementPreferences,
} from '../../../domain/measurements';
import { useHasLargeText } from '../../../hooks/useHasLargeText';
import { spacing } from '../../../theme';

interface MeasurementFieldsProps {
  preferences: MeasurementPreferences;
  today: CalendarDate;
}

export function MeasurementFields({ preferences, today }: MeasurementFieldsProps) {
  const { values, errors, setFieldValue, submitForm } = useFormikContext<MeasurementFormValues>();
  const inputsRef = useRef<(TextInput | null)[]>([]);
  const flexBasis = useHasLargeText() ? '100%' : '40%';
  const fields = listVisibleFields(preferences);

  return (
    <>
      <DateField
        label="Date"
        value={values.date}
        maximumDate={today}
        error={errors.date}
        onChange={(date) => setFieldValue('date', date)}
      />
      <AppText color="muted">Fill in only what you want to track.</AppText>
      <View style={styles.grid}>
        {fields.map((field, index) => {
          const isLast = index === fields.length - 1;
          return (
            <FormTextField
              key={field}
              ref={(input) => void (inputsRef.current[index] = input)}
              name={field}
              label={MEASUREMENT_LABELS[field]}
              suffix={getMeasurementUnit(field, preferences.units).symbol}
              inputMode="decimal"
              autoComplete="off"
              returnKeyType={isLast ? 'done' : 'next'}
              submitBehavior={isLast ? 'blurAndSubmit' : 'submit'}
              onSubmitEditing={isLast ? submitForm : () => inputsRef.current[index + 1]?.focus()}
              style={[styles.field, { flexBasis }]}
            />
          );
        })}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm, rowGap: spacing.md },
  field: { flexGrow: 1 },
});

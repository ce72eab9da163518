import { object } from 'yup';

import type { CalendarDate } from './calendarDates';
import { createEntryDateSchema } from './entryDate';
import {
  getMeasurementUnit,
  listVisibleFields,
  MEASUREMENT_FIELDS,
  type MeasurementField,
  type MeasurementPreferences,
} from './measurements';
import type { Measurement, Units } from './models';
import {
  BODY_LENGTH_RANGE,
  BODY_WEIGHT_RANGE,
  createQuantitySchema,
  formatQuantityInput,
  parseQuantity,
} from './units';

/** Each measurement is the text as typed, in the user's unit. */
export type MeasurementFormValues = { date: CalendarDate } & Record<MeasurementField, string>;

/** The path of the form's error that belongs to no single field. */
export const EMPTY_FORM_ERROR_PATH = 'measurements';

function mapFields<Value>(getValue: (field: MeasurementField) => Value) {
  const entries = MEASUREMENT_FIELDS.map((field) => [field, getValue(field)]);
  return Object.fromEntries(entries) as Record<MeasurementField, Value>;
}

export function getMeasurementFormValues(
  units: Units,
  today: CalendarDate,
  stored?: Measurement,
): MeasurementFormValues {
  return {
    date: stored?.date ?? today,
    ...mapFields((field) =>
      formatQuantityInput(stored?.[field] ?? null, getMeasurementUnit(field, units)),
    ),
  };
}

export function createMeasurementSchema(
  preferences: MeasurementPreferences,
  today: CalendarDate,
  stored?: Measurement,
) {
  return object({
    date: createEntryDateSchema(today, stored?.date),
    ...mapFields((field) =>
      createQuantitySchema(
        getMeasurementUnit(field, preferences.units),
        field === 'weightKg' ? BODY_WEIGHT_RANGE : BODY_LENGTH_RANGE,
        stored?.[field],
      ),
    ),
  }).test(
    'has-measurement',
    (values, context) =>
      listVisibleFields(preferences).some((field) => values[field]?.trim()) ||
      context.createError({
        path: EMPTY_FORM_ERROR_PATH,
        message: 'Enter at least one measurement.',
      }),
  );
}

/** `values` must have passed `createMeasurementSchema`. The result is metric. */
export function parseMeasurementFormValues(
  values: MeasurementFormValues,
  units: Units,
  stored?: Measurement,
): Pick<Measurement, 'date' | MeasurementField> {
  return {
    date: values.date,
    ...mapFields((field) =>
      parseQuantity(values[field], getMeasurementUnit(field, units), stored?.[field]),
    ),
  };
}

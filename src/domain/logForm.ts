import { object } from 'yup';

import type { Units, WorkoutLog } from './models';
import { createTextSchema } from './text';
import {
  createQuantitySchema,
  formatQuantityInput,
  LOAD_RANGE,
  parseQuantity,
  WEIGHT_UNITS,
} from './units';

export const MAX_NOTE_LENGTH = 500;
const MAX_REWORK_LENGTH = 200;

/** The fields of a log that the user enters. */
export type LogDetails = Pick<WorkoutLog, 'feeling' | 'loadsKg' | 'rework' | 'note'>;

export interface LogFormValues {
  feeling: number | null;
  /** As typed, in the user's weight unit. */
  loads: string;
  rework: string;
  note: string;
}

export const EMPTY_LOG_DETAILS: LogDetails = { feeling: null, loadsKg: null, rework: '', note: '' };

/** Validates a log's note and a session's personal note. */
export const noteSchema = createTextSchema(MAX_NOTE_LENGTH);

export function createLogFormSchema(units: Units, stored = EMPTY_LOG_DETAILS) {
  return object({
    loads: createQuantitySchema(WEIGHT_UNITS[units], LOAD_RANGE, stored.loadsKg),
    rework: createTextSchema(MAX_REWORK_LENGTH),
    note: noteSchema,
  });
}

export function getLogFormValues(units: Units, stored = EMPTY_LOG_DETAILS): LogFormValues {
  const { feeling, loadsKg, rework, note } = stored;
  return { feeling, loads: formatQuantityInput(loadsKg, WEIGHT_UNITS[units]), rework, note };
}

/** `values` must have passed `createLogFormSchema`. */
export function parseLogFormValues(
  values: LogFormValues,
  units: Units,
  stored = EMPTY_LOG_DETAILS,
): LogDetails {
  return {
    feeling: values.feeling,
    loadsKg: parseQuantity(values.loads, WEIGHT_UNITS[units], stored.loadsKg),
    rework: values.rework.trim(),
    note: values.note.trim(),
  };
}

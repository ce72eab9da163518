import { string } from 'yup';

import { addCalendarDays, type CalendarDate, DAYS_PER_WEEK, toCalendarDate } from './calendarDates';
import { countCodePoints, createTextSchema } from './text';

const DISPLAY_NAME_MIN_LENGTH = 2;
const DISPLAY_NAME_MAX_LENGTH = 30;
const DUE_DATE_MAX_WEEKS_AGO = 2;
const DUE_DATE_MAX_WEEKS_AHEAD = 42;

export const optionalDisplayNameSchema = createTextSchema(DISPLAY_NAME_MAX_LENGTH).test(
  'min-code-points',
  `Use at least ${DISPLAY_NAME_MIN_LENGTH} characters.`,
  (name) => !name || countCodePoints(name) >= DISPLAY_NAME_MIN_LENGTH,
);

export const displayNameSchema = optionalDisplayNameSchema.required('Enter a display name.');

/** The inclusive limits of a new due date. */
export function getDueDateRange(now: Date): { min: CalendarDate; max: CalendarDate } {
  const today = toCalendarDate(now);
  return {
    min: addCalendarDays(today, -DUE_DATE_MAX_WEEKS_AGO * DAYS_PER_WEEK),
    max: addCalendarDays(today, DUE_DATE_MAX_WEEKS_AHEAD * DAYS_PER_WEEK),
  };
}

/** A required due date. `storedDate` stays valid after it has left the range. */
export function createDueDateSchema(now: Date, storedDate: CalendarDate | null = null) {
  const { min, max } = getDueDateRange(now);
  return string()
    .required('Choose your due date.')
    .test(
      'due-date-range',
      `Choose a date from ${DUE_DATE_MAX_WEEKS_AGO} weeks ago to ${DUE_DATE_MAX_WEEKS_AHEAD} weeks ahead.`,
      (date) => !date || date === storedDate || (date >= min && date <= max),
    );
}

/** A required birth date. `storedDate` stays valid, also after travel across the date line. */
export function createBirthDateSchema(now: Date, storedDate: CalendarDate | null = null) {
  return string()
    .required('Choose the day you gave birth.')
    .test(
      'not-in-future',
      'The birth date can’t be in the future.',
      (date) => !date || date === storedDate || date <= toCalendarDate(now),
    );
}

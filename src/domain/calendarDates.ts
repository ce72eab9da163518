import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { isValid } from 'date-fns/isValid';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { startOfWeek } from 'date-fns/startOfWeek';

/** A day without a time or a time zone, as YYYY-MM-DD. Such strings sort chronologically. */
export type CalendarDate = string;

/** The first weekday: 0 is Sunday, 1 is Monday. */
export type WeekStartDay = 0 | 1 | 2 | 3 | 4 | 5 | 6;

export const DAYS_PER_WEEK = 7;

/** The local day on which `instant` (a Date or an ISO 8601 instant) falls. */
export function toCalendarDate(instant: Date | string): CalendarDate {
  return lightFormat(toLocalDate(instant), 'yyyy-MM-dd');
}

/** Converts a calendar date to its local midnight, and an ISO 8601 instant to that instant. */
export function toLocalDate(value: Date | string): Date {
  return typeof value === 'string' ? parseISO(value) : value;
}

export function isCalendarDate(value: string): boolean {
  return /^\d{4}-\d{2}-\d{2}$/.test(value) && isValid(parseISO(value));
}

export function addCalendarDays(date: CalendarDate, dayCount: number): CalendarDate {
  return toCalendarDate(addDays(toLocalDate(date), dayCount));
}

/** Counts local calendar days; the result is negative when `to` is before `from`. */
export function countDaysBetween(from: Date | string, to: Date | string): number {
  return differenceInCalendarDays(toLocalDate(to), toLocalDate(from));
}

/** The first day of the local week that contains `value`. */
export function getWeekStart(value: Date | string, weekStartsOn: WeekStartDay): CalendarDate {
  return toCalendarDate(startOfWeek(toLocalDate(value), { weekStartsOn }));
}

export function listWeekDays(weekStart: CalendarDate): CalendarDate[] {
  return Array.from({ length: DAYS_PER_WEEK }, (_, index) => addCalendarDays(weekStart, index));
}

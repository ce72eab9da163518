import type { Day } from 'date-fns';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { set } from 'date-fns/set';
import { array, object, string } from 'yup';

import { addCalendarDays, type CalendarDate, toCalendarDate, toLocalDate } from './calendarDates';
import { formatClockTime, formatShortDate } from './dateFormats';
import type { ReminderMinutes } from './plans';

const DATE_WITHOUT_CLOCK_CHANGE = '2001-01-15';

/** A local time of day, as HH:mm. */
export type ClockTime = string;

export interface PlanSlot {
  date: CalendarDate;
  time: ClockTime;
}

export interface PreferredSlot {
  date?: CalendarDate;
  time: ClockTime;
}

export interface PlanOptions {
  reminderMin: ReminderMinutes;
  isInCalendar: boolean;
}

/** The last choices, which the next plan form starts from. */
export interface PlanPreferences extends PlanOptions {
  time: ClockTime;
  weekdays: Day[];
}

export const DEFAULT_PLAN_PREFERENCES: PlanPreferences = {
  time: '08:00',
  weekdays: [1, 3, 5],
  reminderMin: 15,
  isInCalendar: false,
};

export const REMINDER_OPTIONS: readonly { value: ReminderMinutes; label: string }[] = [
  { value: 0, label: 'None' },
  { value: 15, label: '15 min before' },
  { value: 60, label: '1 hour before' },
];

/** A time that a daylight-saving change skips resolves to the hour after it. */
export function toInstant({ date, time }: PlanSlot): Date {
  return parseISO(`${date}T${time}`);
}

export function toSlot(instant: Date | string): PlanSlot {
  return { date: toCalendarDate(instant), time: lightFormat(toLocalDate(instant), 'HH:mm') };
}

/** "08:00" or "8:00 am" */
export function formatTimeOfDay(time: ClockTime, uses24HourClock: boolean): string {
  return formatClockTime(toInstant({ date: DATE_WITHOUT_CLOCK_CHANGE, time }), uses24HourClock);
}

/** Today, or `opensOn` for a week-locked session. */
export function getEarliestPlanDate(opensOn: CalendarDate | undefined, now: Date): CalendarDate {
  const today = toCalendarDate(now);
  return opensOn && opensOn > today ? opensOn : today;
}

/** The valid slot nearest to `preferred`. A preferred date of today is kept, at the next hour. */
export function getInitialSlot(
  preferred: PreferredSlot,
  opensOn: CalendarDate | undefined,
  now: Date,
): PlanSlot {
  const earliestDate = getEarliestPlanDate(opensOn, now);
  const date = preferred.date && preferred.date > earliestDate ? preferred.date : earliestDate;
  const slot = { date, time: preferred.time };
  if (toInstant(slot) > now) return slot;
  if (preferred.date === date) return toSlot(set(now, { hours: now.getHours() + 1, minutes: 0 }));
  return { ...slot, date: addCalendarDays(date, 1) };
}

/** `getNow` is called at each validation, because the form can stay open past the chosen time. */
export function createPlanSchema(opensOn: CalendarDate | undefined, getNow: () => Date) {
  return object({
    date: string()
      .required()
      .test('isNotPast', 'That day has passed. Choose today or a later day.', (date) => {
        return date >= toCalendarDate(getNow());
      })
      .test(
        'isUnlocked',
        `This session opens on ${opensOn && formatShortDate(opensOn)}. Choose that day or a later one.`,
        (date) => !opensOn || date >= opensOn,
      ),
    time: string()
      .required()
      .test('isFuture', 'That time has passed. Choose a later one.', (time, { parent }) => {
        return toInstant({ date: parent.date, time }) > getNow();
      }),
  });
}

export const programPlanSchema = object({
  weekdays: array().min(1, 'Choose at least one day.'),
});

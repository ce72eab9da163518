import { format } from 'date-fns/format';
import { isSameDay } from 'date-fns/isSameDay';
import { isSameMonth } from 'date-fns/isSameMonth';
import { isSameYear } from 'date-fns/isSameYear';

import { addCalendarDays, type CalendarDate, DAYS_PER_WEEK, toLocalDate } from './calendarDates';
import { formatClockTime, formatRelativeDay, formatShortDate } from './dateFormats';
import type { WorkoutLog } from './models';
import { type PlanOptions, type PlanSlot, toInstant } from './planForm';
import { getReminderTime } from './planReminders';

/** `ok` also covers a part that was not asked for. */
export type DeviceOutcome = 'ok' | 'denied' | 'failed';

/** What became of the reminders and the calendar events of plans that were saved. */
export interface SaveOutcome {
  reminder: DeviceOutcome;
  calendar: DeviceOutcome;
}

const CALENDAR_MESSAGES: Record<DeviceOutcome, string> = {
  ok: '',
  denied: 'The calendar was skipped because calendar access is off.',
  failed: 'Your calendar couldn’t be updated.',
};

const REMINDER_MESSAGES: Record<DeviceOutcome, string> = {
  ok: '',
  denied: 'The reminder was skipped because notifications are off.',
  failed: 'The reminder couldn’t be set.',
};

/** Empty when nothing was skipped. */
export function describeSkippedParts({ calendar, reminder }: SaveOutcome): string {
  if (calendar === 'denied' && reminder === 'denied') {
    return 'The calendar and the reminder were skipped because their permissions are off.';
  }
  return `${CALENDAR_MESSAGES[calendar]} ${REMINDER_MESSAGES[reminder]}`.trim();
}

/** Why a plan with `values` would get no reminder; undefined when nothing prevents one. */
export function getReminderHint(
  values: PlanSlot & PlanOptions,
  sessionId: string,
  logs: readonly WorkoutLog[],
  now: Date,
): string | undefined {
  const at = toInstant(values);
  if (logs.some((log) => log.sessionId === sessionId && isSameDay(log.startedAt, at))) {
    return 'You’ve already done this session today, so the plan counts as done and has no reminder.';
  }
  const isTooLate = values.reminderMin > 0 && getReminderTime(at, values.reminderMin) <= now;
  return isTooLate ? 'It starts too soon for this reminder.' : undefined;
}

/** "Today 18:30", "Friday 08:00" or "20 Jan 8:00 am" */
export function formatPlanTime(at: Date | string, uses24HourClock: boolean, now: Date): string {
  return `${formatRelativeDay(at, now)} ${formatClockTime(at, uses24HourClock)}`;
}

/** "11 – 17 January" or "28 Jun – 4 Jul", with the year when it is not the current one. */
export function formatWeekRange(weekStart: CalendarDate, now: Date): string {
  const firstDay = toLocalDate(weekStart);
  const lastDay = toLocalDate(addCalendarDays(weekStart, DAYS_PER_WEEK - 1));
  if (!isSameMonth(firstDay, lastDay)) {
    return `${formatShortDate(firstDay)} – ${formatShortDate(lastDay, now)}`;
  }
  const lastDayPattern = isSameYear(lastDay, now) ? 'd MMMM' : 'd MMMM yyyy';
  return `${firstDay.getDate()} – ${format(lastDay, lastDayPattern)}`;
}

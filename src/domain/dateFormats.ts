/** Every `value` is a Date, a calendar date or an ISO 8601 instant, and is shown in local time. */
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';

import { countDaysBetween, DAYS_PER_WEEK, toLocalDate } from './calendarDates';

const ADJACENT_DAY_NAMES: Record<number, string> = {
  [-1]: 'Yesterday',
  0: 'Today',
  1: 'Tomorrow',
};

/** "2 June 2027" */
export function formatLongDate(value: Date | string): string {
  return format(toLocalDate(value), 'd MMMM yyyy');
}

/** "14 Jan", with the year when `now` is given and lies in another year. */
export function formatShortDate(value: Date | string, now?: Date): string {
  const date = toLocalDate(value);
  return format(date, now && !isSameYear(date, now) ? 'd MMM yyyy' : 'd MMM');
}

/** "Thursday" */
export function formatWeekday(value: Date | string): string {
  return format(toLocalDate(value), 'EEEE');
}

/** "Thu" */
export function formatShortWeekday(value: Date | string): string {
  return format(toLocalDate(value), 'EEE');
}

/** "Yesterday", "Today", "Tomorrow", a weekday within the next six days, otherwise "14 Jan". */
export function formatRelativeDay(value: Date | string, now: Date): string {
  const dayOffset = countDaysBetween(now, value);
  const isWithinWeek = dayOffset > 0 && dayOffset < DAYS_PER_WEEK;
  return (
    ADJACENT_DAY_NAMES[dayOffset] ??
    (isWithinWeek ? formatWeekday(value) : formatShortDate(value, now))
  );
}

/** "Tomorrow, 14 Jan" or "Friday, 15 Jan" */
export function formatDayAndDate(value: Date | string, now: Date): string {
  const dayName = ADJACENT_DAY_NAMES[countDaysBetween(now, value)] ?? formatWeekday(value);
  return `${dayName}, ${formatShortDate(value, now)}`;
}

/** "08:00" or "8:00 am" */
export function formatClockTime(value: Date | string, uses24HourClock: boolean): string {
  return format(toLocalDate(value), uses24HourClock ? 'HH:mm' : 'h:mm aaa');
}

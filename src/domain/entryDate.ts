import { string } from 'yup';

import { isCalendarDate, type CalendarDate } from './calendarDates';

/**
 * Validates the date of a measurement or a photo. `storedDate` is always accepted, since an entry
 * made in another time zone can be dated tomorrow.
 */
export function createEntryDateSchema(today: CalendarDate, storedDate?: CalendarDate) {
  return string().test(
    'entry-date',
    'Choose today or an earlier date.',
    (date = '') => date === storedDate || (isCalendarDate(date) && date <= today),
  );
}

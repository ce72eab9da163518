import { object } from 'yup';

import type { CalendarDate } from './calendarDates';
import { createEntryDateSchema } from './entryDate';
import type { Photo } from './models';

export type PhotoFormValues = Pick<Photo, 'date' | 'pose'>;

/** Starts on the day the picture was taken, unless the camera's clock put that in the future. */
export function getPhotoFormValues(
  captureDate: CalendarDate | null,
  today: CalendarDate,
): PhotoFormValues {
  return { date: captureDate && captureDate < today ? captureDate : today, pose: 'front' };
}

export function createPhotoSchema(today: CalendarDate) {
  return object({ date: createEntryDateSchema(today) });
}

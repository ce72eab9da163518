import type { CalendarDate } from '../../domain/calendarDates';

export type PhotoSource = 'camera' | 'library';

export interface PickedPhoto {
  /** A temporary copy, in the picture's own format and size. */
  uri: string;
  /** The day on which the picture was taken, when its metadata says so. */
  captureDate: CalendarDate | null;
}

export type PickResult = PickedPhoto | 'cancelled' | 'denied';

export interface PhotoPicker {
  pickPhoto(source: PhotoSource): Promise<PickResult>;
}

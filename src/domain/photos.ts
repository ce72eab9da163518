import { isCalendarDate, type CalendarDate } from './calendarDates';
import { formatLongDate } from './dateFormats';
import type { Photo, Pose } from './models';

const MAX_PHOTO_SIZE_PX = 2048;

export const POSE_LABELS: Record<Pose, string> = { front: 'Front', side: 'Side', back: 'Back' };

const POSES = Object.keys(POSE_LABELS) as Pose[];

export type PhotoDetails = Pick<Photo, 'id' | 'date' | 'pose' | 'createdAt'>;

/** A photo that exists only on this phone. */
export interface PhotoUpload extends PhotoDetails {
  /** Why the upload was refused, in the user's words; null while it is queued. */
  rejection: string | null;
}

export type GalleryPhoto =
  (Photo & { status: 'uploaded' }) | (PhotoUpload & { status: 'queued' | 'rejected' });

export interface PhotoRow {
  date: CalendarDate;
  isFirstOfDate: boolean;
  photos: GalleryPhoto[];
}

export interface Comparison {
  before: GalleryPhoto;
  after: GalleryPhoto;
}

interface ImageSize {
  width: number;
  height: number;
}

/** The size to scale an upright image down to, or null when it already fits. */
export function getReducedSize({ width, height }: ImageSize): ImageSize | null {
  const scale = MAX_PHOTO_SIZE_PX / Math.max(width, height);
  if (scale >= 1) return null;
  const scaleLength = (length: number) => Math.max(1, Math.round(length * scale));
  return { width: scaleLength(width), height: scaleLength(height) };
}

/** The day of an EXIF timestamp such as "2027:01:02 10:30:00", or null when it is not one. */
export function parseExifDate(timestamp: unknown): CalendarDate | null {
  if (typeof timestamp !== 'string') return null;
  const date = timestamp.slice(0, 10).replaceAll(':', '-');
  return isCalendarDate(date) ? date : null;
}

/** Lists each photo once, without the deleted ones: latest date first, then front, side, back. */
export function mergePhotos(
  uploadedPhotos: readonly Photo[],
  uploads: readonly PhotoUpload[],
  deletedIds: readonly string[],
): GalleryPhoto[] {
  const photosById = new Map<string, GalleryPhoto>();
  for (const upload of uploads) {
    const status = upload.rejection === null ? 'queued' : 'rejected';
    photosById.set(upload.id, { ...upload, status });
  }
  for (const photo of uploadedPhotos) photosById.set(photo.id, { ...photo, status: 'uploaded' });
  for (const id of deletedIds) photosById.delete(id);
  return [...photosById.values()].sort(comparePhotos);
}

function comparePhotos(first: GalleryPhoto, second: GalleryPhoto): number {
  if (first.date !== second.date) return first.date < second.date ? 1 : -1;
  return (
    POSES.indexOf(first.pose) - POSES.indexOf(second.pose) ||
    Date.parse(first.createdAt) - Date.parse(second.createdAt)
  );
}

/** Splits `photos`, which are sorted by date, into rows that each hold one date. */
export function groupPhotoRows(photos: readonly GalleryPhoto[], columnCount: number): PhotoRow[] {
  const rows: PhotoRow[] = [];
  for (const photo of photos) {
    const lastRow = rows.at(-1);
    const isFirstOfDate = lastRow?.date !== photo.date;
    if (lastRow && !isFirstOfDate && lastRow.photos.length < columnCount) {
      lastRow.photos.push(photo);
    } else {
      rows.push({ date: photo.date, isFirstOfDate, photos: [photo] });
    }
  }
  return rows;
}

export function hasTwoDates(photos: readonly PhotoDetails[]): boolean {
  return photos.some((photo) => photo.date !== photos[0]?.date);
}

/**
 * The oldest and latest photos of the first pose that has two dates, or of any poses when none
 * has. Null without two dates. `photos` are latest first.
 */
export function getDefaultComparison(photos: readonly GalleryPhoto[]): Comparison | null {
  const photosByPose = POSES.map((pose) => photos.filter((photo) => photo.pose === pose));
  const candidates = [...photosByPose, photos].find(hasTwoDates);
  const before = candidates?.at(-1);
  const after = candidates?.[0];
  return before && after ? { before, after } : null;
}

/** "Front photo, 2 June 2027" */
export function describePhoto({ pose, date }: PhotoDetails): string {
  return `${POSE_LABELS[pose]} photo, ${formatLongDate(date)}`;
}

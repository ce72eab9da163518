import * as fc from 'fast-check';

import { buildPhoto, buildPhotoDetails } from '../../test/photoBuilders';
import { getPhotoFormValues } from './photoForm';
import {
  getDefaultComparison,
  getReducedSize,
  groupPhotoRows,
  mergePhotos,
  parseExifDate,
  type PhotoDetails,
} from './photos';

const buildGallery = (photos: Partial<PhotoDetails>[]) =>
  mergePhotos(photos.map(buildPhoto), [], []);
const buildUpload = (id: string, rejection: string | null = null) => ({
  ...buildPhotoDetails({ id }),
  rejection,
});

describe('getReducedSize', () => {
  test('an upright 3024 × 4032 picture becomes 1536 × 2048', () => {
    expect(getReducedSize({ width: 3024, height: 4032 })).toEqual({ width: 1536, height: 2048 });
  });

  test.each([800, 2048])('a picture %d px wide is not resized', (width) => {
    expect(getReducedSize({ width, height: 600 })).toBeNull();
  });

  test('a larger picture gets a longest side of 2048 and no empty side', () => {
    const longSide = fc.integer({ min: 2049, max: 30_000 });
    fc.assert(
      fc.property(longSide, fc.integer({ min: 1, max: 30_000 }), (width, height) => {
        const lengths = Object.values(getReducedSize({ width, height }) ?? {});
        expect(Math.max(...lengths)).toBe(2048);
        expect(Math.min(...lengths)).toBeGreaterThan(0);
      }),
      { seed: 7 },
    );
  });
});

test.each([
  ['2026:10:02 23:30:00', '2026-10-02'],
  ['0000:00:00 00:00:00', null],
  [undefined, null],
])('the EXIF timestamp %s gives the date %s', (timestamp, expected) => {
  expect(parseExifDate(timestamp)).toBe(expected);
});

test.each([
  ['2026-10-02', '2026-10-02'],
  ['2031-01-01', '2027-01-10'],
  [null, '2027-01-10'],
])('a picture captured on %s is first dated %s', (captureDate, expected) => {
  expect(getPhotoFormValues(captureDate, '2027-01-10').date).toBe(expected);
});

describe('mergePhotos', () => {
  test('lists a photo once while it is both queued and uploaded', () => {
    const photos = mergePhotos([buildPhoto({ id: 'a' })], [buildUpload('a')], []);
    expect(photos.map(({ status }) => status)).toEqual(['uploaded']);
  });

  test('tells queued uploads from rejected ones', () => {
    const photos = mergePhotos([], [buildUpload('a'), buildUpload('b', 'Too large.')], []);
    expect(photos.map(({ status }) => status)).toEqual(['queued', 'rejected']);
  });

  test('leaves out deleted photos', () => {
    expect(mergePhotos([buildPhoto({ id: 'a' })], [buildUpload('b')], ['a', 'b'])).toEqual([]);
  });

  test('orders by latest date, then by pose', () => {
    const photos = buildGallery([
      { id: 'old', date: '2026-01-01' },
      { id: 'back', pose: 'back' },
      { id: 'front', pose: 'front' },
    ]);
    expect(photos.map(({ id }) => id)).toEqual(['front', 'back', 'old']);
  });
});

test('a grid row holds one date and at most the column count', () => {
  const rows = groupPhotoRows(buildGallery([{}, {}, {}, {}, { date: '2026-01-01' }]), 3);
  expect(rows.map((row) => [row.date, row.isFirstOfDate, row.photos.length])).toEqual([
    ['2026-06-12', true, 3],
    ['2026-06-12', false, 1],
    ['2026-01-01', true, 1],
  ]);
});

describe('the default comparison', () => {
  test('takes the oldest and latest photos of one pose', () => {
    const photos = buildGallery([
      { date: '2026-01-01', pose: 'front' },
      { id: 'oldest', date: '2026-02-01', pose: 'side' },
      { date: '2026-03-01', pose: 'side' },
      { id: 'latest', date: '2026-04-01', pose: 'side' },
    ]);
    expect(getDefaultComparison(photos)).toMatchObject({
      before: { id: 'oldest' },
      after: { id: 'latest' },
    });
  });

  test('mixes poses when none has two dates', () => {
    const photos = buildGallery([{ date: '2026-01-01', pose: 'back' }, { pose: 'side' }]);
    expect(getDefaultComparison(photos)).toMatchObject({
      before: { pose: 'back' },
      after: { pose: 'side' },
    });
  });

  test('needs two dates', () => {
    expect(getDefaultComparison(buildGallery([{}, { pose: 'side' }]))).toBeNull();
  });
});

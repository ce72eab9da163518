import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';

import { expect, type Page } from '@playwright/test';
import { subDays } from 'date-fns/subDays';

import { toCalendarDate } from '../../src/domain/calendarDates';
import type { Photo, Pose } from '../../src/domain/models';
import { API_URL } from './environment';
import { callApi, type Member } from './members';

export const getIllustrationPath = (name: string) => `dev/media/illustrations/${name}.webp`;

export const getPastDate = (daysAgo: number) => toCalendarDate(subDays(new Date(), daysAgo));

export const listPhotos = (member: Member) => callApi<Photo[]>('GET /photos', { member });

/** Uploads a sample illustration as another phone would. */
export async function uploadPhoto(member: Member, date: string, pose: Pose, illustration: string) {
  const body = new FormData();
  body.append('id', randomUUID());
  body.append('date', date);
  body.append('pose', pose);
  body.append('image', new Blob([await readFile(getIllustrationPath(illustration))]));
  const headers = { Authorization: `Bearer ${member.accessToken}` };
  const response = await fetch(`${API_URL}/photos`, { method: 'POST', headers, body });
  expect(response.status).toBe(201);
}

/** Picks `file` from the library, which opens the photo form. */
export async function pickPhoto(page: Page, file: string | { name: string; buffer: Buffer }) {
  await page.getByRole('button', { name: 'Add a photo' }).click();
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose from library' }).click();
  await (
    await fileChooser
  ).setFiles(typeof file === 'string' ? file : { ...file, mimeType: 'image/jpeg' });
  await expect(page.getByRole('heading', { name: 'New photo' })).toBeVisible();
}

/** A 4032 × 3024 JPEG whose EXIF orientation is 6, as a phone held upright saves it. */
export async function createRotatedJpeg(page: Page): Promise<Buffer> {
  const dataUrl = await page.evaluate(() => {
    const canvas = Object.assign(document.createElement('canvas'), { width: 4032, height: 3024 });
    return canvas.toDataURL('image/jpeg');
  });
  const jpeg = Buffer.from(dataUrl.replace(/^.*,/, ''), 'base64');
  const exifSegment = Buffer.from(
    [
      'ffe10022457869660000', // APP1 marker, length, "Exif"
      '4d4d002a00000008', // Big-endian TIFF header
      '0001011200030000000100060000', // One entry: Orientation = 6
      '00000000', // No further directory
    ].join(''),
    'hex',
  );
  return Buffer.concat([jpeg.subarray(0, 2), exifSegment, jpeg.subarray(2)]);
}

import type { AxiosInstance } from 'axios';

import type { Photo } from '../../domain/models';
import type { PhotoDetails } from '../../domain/photos';
import { hasErrorCode } from './apiError';

/** Longer than the client's default, which a 1 MB file exceeds on a slow mobile connection. */
const UPLOAD_TIMEOUT_MS = 120_000;

export async function fetchPhotos(client: AxiosInstance): Promise<Photo[]> {
  return (await client.get<Photo[]>('/photos')).data;
}

export async function postPhoto(
  client: AxiosInstance,
  { id, date, pose }: PhotoDetails,
  image: Blob,
): Promise<Photo> {
  const form = new FormData();
  form.append('id', id);
  form.append('date', date);
  form.append('pose', pose);
  form.append('image', image);
  const response = await client.post<Photo>('/photos', form, {
    timeout: UPLOAD_TIMEOUT_MS,
    // Without this header axios labels the body as URL-encoded, which Android refuses to send.
    headers: { 'Content-Type': 'multipart/form-data' },
  });
  return response.data;
}

/** Succeeds for an unknown `photoId` too; the server then refuses any later upload of that id. */
export async function deletePhoto(client: AxiosInstance, photoId: string): Promise<void> {
  try {
    await client.delete(`/photos/${photoId}`);
  } catch (error) {
    if (!hasErrorCode(error, 'not_found')) throw error;
  }
}

import { randomUUID } from 'node:crypto';

import { buildUploadedPhoto } from '../dev/fakeServer/fakePhotos';
import type { Photo } from '../src/domain/models';
import type { PhotoDetails } from '../src/domain/photos';

export function buildPhotoDetails(overrides: Partial<PhotoDetails> = {}): PhotoDetails {
  return {
    id: randomUUID(),
    date: '2026-06-12',
    pose: 'front',
    createdAt: '2026-06-12T09:00:00.000Z',
    ...overrides,
  };
}

export function buildPhoto(overrides: Partial<PhotoDetails> = {}): Photo {
  return buildUploadedPhoto(buildPhotoDetails(overrides));
}

import type { PhotoSource, PickResult } from '../src/services/device/photoPicker';

export const PICKED_PHOTO_URI = 'file:///cache/picked.heic';

export function createTestPhotoPicker() {
  return {
    pickPhoto: jest.fn(async (_source: PhotoSource): Promise<PickResult> => ({
      uri: PICKED_PHOTO_URI,
      captureDate: null,
    })),
  };
}

import type { PhotoFiles } from '../src/services/device/photoFiles';

export function createTestPhotoFiles(): PhotoFiles {
  return {};
}

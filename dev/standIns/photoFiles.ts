import type { PhotoFiles } from '../../src/services/device/photoFiles';

export function createPhotoFilesStandIn(): PhotoFiles {
  return {};
}

import type { PhotoPicker } from '../src/services/device/photoPicker';

export function createTestPhotoPicker(): PhotoPicker {
  return {};
}

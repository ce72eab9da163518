import type { PhotoPicker } from '../../src/services/device/photoPicker';

export function createPhotoPickerStandIn(): PhotoPicker {
  return {};
}

import { expoPhotoPicker } from '../../src/services/device/expoPhotoPicker';
import type { PhotoPicker } from '../../src/services/device/photoPicker';

async function isCameraBlocked(): Promise<boolean> {
  return (await navigator.permissions.query({ name: 'camera' })).state === 'denied';
}

/** Opens the browser's file chooser. Blocking the site's camera simulates a denied permission. */
export function createPhotoPickerStandIn(): PhotoPicker {
  return {
    pickPhoto: async (source) =>
      source === 'camera' && (await isCameraBlocked())
        ? 'denied'
        : expoPhotoPicker.pickPhoto(source),
  };
}

import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerOptions,
} from 'expo-image-picker';

import { parseExifDate } from '../../domain/photos';
import type { PhotoPicker } from './photoPicker';

const PICKER_OPTIONS: ImagePickerOptions = { mediaTypes: ['images'], exif: true };

export const expoPhotoPicker: PhotoPicker = {
  async pickPhoto(source) {
    // The system's library picker shares only the chosen picture, so the app requests no access.
    if (source === 'camera' && !(await requestCameraPermissionsAsync()).granted) return 'denied';

    const launchPicker = source === 'camera' ? launchCameraAsync : launchImageLibraryAsync;
    const asset = (await launchPicker(PICKER_OPTIONS)).assets?.[0];
    if (!asset) return 'cancelled';
    return { uri: asset.uri, captureDate: parseExifDate(asset.exif?.DateTimeOriginal) };
  },
};

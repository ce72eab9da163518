import type { PhotoPicker } from './photoPicker';

export const expoPhotoPicker: PhotoPicker = {};

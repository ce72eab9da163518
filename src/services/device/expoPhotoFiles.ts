import type { PhotoFiles } from './photoFiles';

export const expoPhotoFiles: PhotoFiles = {};

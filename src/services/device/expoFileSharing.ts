import type { FileSharing } from './fileSharing';

export const expoFileSharing: FileSharing = {};

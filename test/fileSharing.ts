import type { FileSharing } from '../src/services/device/fileSharing';

export function createTestFileSharing(): FileSharing {
  return {};
}

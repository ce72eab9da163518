import type { FileSharing } from '../../src/services/device/fileSharing';

export function createFileSharingStandIn(): FileSharing {
  return {};
}

import type { ScreenOrientation } from '../../src/services/device/screenOrientation';

export function createScreenOrientationStandIn(): ScreenOrientation {
  return {};
}

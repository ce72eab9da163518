import type { Cast } from '../../src/services/device/cast';

export function createCastStandIn(): Cast {
  return {};
}

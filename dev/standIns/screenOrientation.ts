import type { OrientationLock } from '../../src/services/device/screenOrientation';
import { createObservable } from './observable';

/** Records the lock. A browser window cannot be rotated: make it wider than it is tall instead. */
export function createScreenOrientationStandIn() {
  const lock = createObservable<OrientationLock>('portrait');
  return { lock, setLock: async (value: OrientationLock) => lock.set(value) };
}

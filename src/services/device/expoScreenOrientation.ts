import { lockAsync, OrientationLock } from 'expo-screen-orientation';

import type { ScreenOrientation } from './screenOrientation';

const NATIVE_LOCKS = {
  portrait: OrientationLock.PORTRAIT_UP,
  landscape: OrientationLock.LANDSCAPE,
  any: OrientationLock.DEFAULT,
};

export const expoScreenOrientation: ScreenOrientation = {
  setLock: (lock) => lockAsync(NATIVE_LOCKS[lock]),
};

import type { ScreenOrientation } from './screenOrientation';

export const expoScreenOrientation: ScreenOrientation = {};

export type ScreenOrientation = object;

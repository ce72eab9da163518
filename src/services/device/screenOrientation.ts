/** `any` follows the way the phone is held. */
export type OrientationLock = 'portrait' | 'landscape' | 'any';

export interface ScreenOrientation {
  setLock(lock: OrientationLock): Promise<void>;
}

import Constants from 'expo-constants';

import { createDeviceServices } from '../src/services/deviceServices';
import type { PlatformServices } from './devServices';

/** The API runs on the computer that serves the bundle, unless EXPO_PUBLIC_API_URL says otherwise. */
export function createPhoneServices(apiPort: number): PlatformServices {
  const { hostname } = new URL(`http://${Constants.expoConfig?.hostUri ?? 'localhost'}`);
  const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? `http://${hostname}:${apiPort}`;
  return { standIns: null, app: createDeviceServices(apiUrl) };
}

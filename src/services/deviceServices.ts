import { openSettings } from 'expo-linking';

import type { AppServices } from './appServices';
import { createApiBilling } from './billing/apiBilling';
import { expoCalendar } from './device/expoCalendar';
import { expoFileSharing } from './device/expoFileSharing';
import { expoNetwork } from './device/expoNetwork';
import { expoPhotoFiles } from './device/expoPhotoFiles';
import { expoPhotoPicker } from './device/expoPhotoPicker';
import { expoReminders } from './device/expoReminders';
import { expoScreenOrientation } from './device/expoScreenOrientation';
import { expoSqlDriver } from './device/expoSqlDriver';
import { expoTokenStorage } from './device/expoTokenStorage';
import { googleCast } from './device/googleCast';
import { nativeDateTimePicker } from './device/nativeDateTimePicker';

export function createDeviceServices(apiUrl: string): AppServices {
  return {
    apiUrl,
    network: expoNetwork,
    sqlDriver: expoSqlDriver,
    tokenStorage: expoTokenStorage,
    createBilling: createApiBilling,
    calendar: expoCalendar,
    reminders: expoReminders,
    cast: googleCast,
    screenOrientation: expoScreenOrientation,
    photoFiles: expoPhotoFiles,
    photoPicker: expoPhotoPicker,
    fileSharing: expoFileSharing,
    dateTimePicker: nativeDateTimePicker,
    openSettings,
  };
}

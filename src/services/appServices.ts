import type { Billing, BillingDependencies } from './billing/billing';
import type { Calendar } from './device/calendar';
import type { Cast } from './device/cast';
import type { DateTimePicker } from './device/dateTimePicker';
import type { FileSharing } from './device/fileSharing';
import type { Network } from './device/network';
import type { PhotoFiles } from './device/photoFiles';
import type { PhotoPicker } from './device/photoPicker';
import type { Reminders } from './device/reminders';
import type { ScreenOrientation } from './device/screenOrientation';
import type { SqlDriver } from './device/sqlDriver';
import type { TokenStorage } from './device/tokenStorage';

/** What an entry point passes to `App`. */
export interface AppServices {
  /** The API's address, without a trailing slash. */
  apiUrl: string;
  network: Network;
  sqlDriver: SqlDriver;
  tokenStorage: TokenStorage;
  createBilling(dependencies: BillingDependencies): Billing;
  calendar: Calendar;
  reminders: Reminders;
  cast: Cast;
  screenOrientation: ScreenOrientation;
  photoFiles: PhotoFiles;
  photoPicker: PhotoPicker;
  fileSharing: FileSharing;
  dateTimePicker: DateTimePicker;
  openSettings(): Promise<void>;
}

import { createApiBilling } from '../src/services/billing/apiBilling';
import { expoNetwork } from '../src/services/device/expoNetwork';
import { expoSqlDriver } from '../src/services/device/expoSqlDriver';
import type { PlatformServices } from './devServices';
import { browserDateTimePicker } from './standIns/browserDateTimePicker';
import { createFileSharingStandIn } from './standIns/fileSharing';
import { createPhotoFilesStandIn } from './standIns/photoFiles';
import { createPhotoPickerStandIn } from './standIns/photoPicker';
import { createSharedStandIns } from './standIns/sharedStandIns';

export function createBrowserServices(apiPort: number): PlatformServices {
  const standIns = createSharedStandIns(localStorage);
  return {
    standIns,
    app: {
      ...standIns,
      // End-to-end tests and benchmarks point one exported preview at their own API.
      apiUrl: localStorage.getItem('fernwell.apiUrl') ?? `http://${location.hostname}:${apiPort}`,
      network: expoNetwork,
      sqlDriver: expoSqlDriver,
      createBilling: createApiBilling,
      photoFiles: createPhotoFilesStandIn(),
      photoPicker: createPhotoPickerStandIn(),
      fileSharing: createFileSharingStandIn(),
      dateTimePicker: browserDateTimePicker,
      openSettings: async () => window.alert("On a phone, this opens Fernwell's settings."),
    },
  };
}

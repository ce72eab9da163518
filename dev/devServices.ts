import { Platform } from 'react-native';

import type { AppServices } from '../src/services/appServices';
import { createFakeBilling, type FakeBilling } from './fakeBilling';
import { createObservable, type Observable } from './standIns/observable';
import type { SharedStandIns } from './standIns/sharedStandIns';
import { createSwitchableNetwork } from './standIns/switchableNetwork';

const API_PORT = 8000;

export interface PlatformServices {
  app: AppServices;
  /** Null on a phone, which uses its real calendar, reminders and television. */
  standIns: SharedStandIns | null;
}

export interface DevServices extends PlatformServices {
  billing: FakeBilling;
  isOffline: Observable<boolean>;
}

// Loaded with `require`, because several of the phone's adapters throw on import in a browser.
function createPlatformServices(): PlatformServices {
  return Platform.OS === 'web'
    ? require('./browserServices').createBrowserServices(API_PORT)
    : require('./phoneServices').createPhoneServices(API_PORT);
}

export function createDevServices(): DevServices {
  const { app, standIns } = createPlatformServices();
  const billing = createFakeBilling();
  const isOffline = createObservable(false);
  const network = createSwitchableNetwork(app.network, isOffline);
  return {
    app: { ...app, network, createBilling: billing.createBilling },
    standIns,
    billing,
    isOffline,
  };
}

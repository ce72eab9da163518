import { AxiosError } from 'axios';

import type { Network } from '../../src/services/device/network';
import type { Observable } from './observable';

/** Wraps `network` so that it reports no connection and fails requests while `isOffline` is true. */
export function createSwitchableNetwork(network: Network, isOffline: Observable<boolean>): Network {
  return {
    openSocket: network.openSocket,
    httpAdapter: (config) =>
      isOffline.get()
        ? Promise.reject(new AxiosError('Network Error', AxiosError.ERR_NETWORK, config))
        : network.httpAdapter(config),
    watchConnectivity(listener) {
      let isConnected = true;
      const reportConnectivity = () => listener(isConnected && !isOffline.get());
      const unsubscribeSwitch = isOffline.subscribe(reportConnectivity);
      const unsubscribeNetwork = network.watchConnectivity((isOnline) => {
        isConnected = isOnline;
        reportConnectivity();
      });
      return () => {
        unsubscribeSwitch();
        unsubscribeNetwork();
      };
    },
  };
}

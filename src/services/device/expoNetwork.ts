import { getAdapter } from 'axios';
import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';

import type { Network } from './network';

export const expoNetwork: Network = {
  // React Native uploads `{uri}` form parts only through XMLHttpRequest.
  httpAdapter: (config) => getAdapter('xhr')(config),

  openSocket(url, handlers) {
    const socket = new WebSocket(url);
    socket.onopen = () => handlers.onOpen();
    socket.onmessage = (event) => handlers.onMessage(String(event.data));
    socket.onclose = (event) => handlers.onClose(event.code);
    return socket;
  },

  watchConnectivity(listener) {
    const reportState = (state: NetworkState) => listener(state.isConnected !== false);
    void getNetworkStateAsync().then(reportState);
    const subscription = addNetworkStateListener(reportState);
    return () => subscription.remove();
  },
};

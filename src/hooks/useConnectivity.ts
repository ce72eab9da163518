import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { useServices } from '../context/ServicesContext';

const subscribeToConnectivity = (listener: () => void) => onlineManager.subscribe(listener);
const subscribeToFocus = (listener: () => void) => focusManager.subscribe(listener);

export function useIsOnline(): boolean {
  return useSyncExternalStore(subscribeToConnectivity, () => onlineManager.isOnline());
}

export function useIsForeground(): boolean {
  return useSyncExternalStore(subscribeToFocus, () => focusManager.isFocused());
}

/** Mounted once: reports the phone's connectivity and the app's state to react-query. */
export function useConnectivityReporting(): void {
  const { network } = useServices();

  useEffect(
    () => network.watchConnectivity((isOnline) => onlineManager.setOnline(isOnline)),
    [network],
  );

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) =>
      focusManager.setFocused(state !== 'background'),
    );
    return () => subscription.remove();
  }, []);
}

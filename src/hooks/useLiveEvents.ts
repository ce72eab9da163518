import { useEffect, useEffectEvent } from 'react';

import { useAccount, useRequiredAccount } from '../context/AuthContext';
import type { LiveEvent } from '../services/live/liveConnection';
import { useIsForeground, useIsOnline } from './useConnectivity';

export function useLiveEvents(onEvent: (event: LiveEvent) => unknown): void {
  const account = useAccount();
  const handleEvent = useEffectEvent(onEvent);
  useEffect(() => account?.live.subscribe((event) => handleEvent(event)), [account]);
}

/** Mounted once: keeps the socket open while the app is online and in the foreground. */
export function useLiveConnection(): void {
  const { live } = useRequiredAccount();
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();
  useEffect(() => {
    if (!isOnline || !isForeground) return;
    live.connect();
    return live.disconnect;
  }, [live, isOnline, isForeground]);
}

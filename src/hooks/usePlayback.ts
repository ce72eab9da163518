import { useIsFocused } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useEffect, useState, useSyncExternalStore } from 'react';

import { useRequiredAccount } from '../context/AuthContext';
import { useServices } from '../context/ServicesContext';
import { useToast } from '../context/ToastContext';
import type { Session } from '../domain/models';
import { createProgress } from '../domain/playback';
import type { CastConnection } from '../services/device/cast';
import {
  createPlaybackController,
  type PlaybackController,
  type PlaybackSnapshot,
} from '../services/playback/playbackController';
import { useIsForeground, useIsOnline } from './useConnectivity';
import { useEntitlementQuery } from './useEntitlement';

const RECONNECTION_INTERVAL_MS = 5_000;

export const SAVE_ERROR_MESSAGE = 'We couldn’t save your session on this phone.';

/** Re-renders only when the selected value changes, so `select` must return a stable value. */
export function usePlaybackState<Value>(
  controller: PlaybackController,
  select: (state: PlaybackSnapshot) => Value,
): Value {
  return useSyncExternalStore(controller.subscribe, () => select(controller.getState()));
}

/** Starts playback of `session`, and reports the app's state and connectivity to it. */
export function usePlaybackController(session: Session, programId?: string): PlaybackController {
  const account = useRequiredAccount();
  const { showToast } = useToast();
  const [controller] = useState(() =>
    createPlaybackController(
      account,
      createProgress(session, programId ?? null, randomUUID(), new Date()),
      () => showToast({ kind: 'error', message: SAVE_ERROR_MESSAGE }),
    ),
  );

  useEffect(() => void controller.start(), [controller]);

  const isForeground = useIsForeground();
  const isFocused = useIsFocused();
  useEffect(
    () => controller.setForeground(isForeground && isFocused),
    [controller, isForeground, isFocused],
  );

  useReconnection(controller);
  useEntitlementRefresh(controller);
  return controller;
}

/** A refusal shows that the stored entitlement is out of date. */
function useEntitlementRefresh(controller: PlaybackController): void {
  const { refresh } = useEntitlementQuery();
  const isDenied = usePlaybackState(controller, ({ status }) => status === 'denied');
  useEffect(() => {
    if (isDenied) void refresh();
  }, [isDenied, refresh]);
}

/** Reloads when the connection returns, and at intervals while the API is unreachable. */
function useReconnection(controller: PlaybackController): void {
  const isOnline = useIsOnline();
  const isDisconnected = usePlaybackState(controller, ({ status }) => status === 'offline');

  useEffect(() => {
    const { status } = controller.getState();
    if (isOnline && ['offline', 'failed', 'buffering'].includes(status)) controller.retry();
  }, [controller, isOnline]);

  useEffect(() => {
    if (!isDisconnected || !isOnline) return;
    const timer = setTimeout(controller.retry, RECONNECTION_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, [controller, isDisconnected, isOnline]);
}

/** Null until the first reading. Hands playback back to the phone when a receiver disconnects. */
export function useCastConnection(controller: PlaybackController): CastConnection | null {
  const { cast } = useServices();
  const [connection, setConnection] = useState<CastConnection | null>(null);

  useEffect(() => {
    let wasConnected = false;
    return cast.watchConnection((nextConnection) => {
      const isConnected = nextConnection.status === 'connected';
      if (wasConnected && !isConnected) controller.leaveTelevision();
      wasConnected = isConnected;
      setConnection(nextConnection);
    });
  }, [cast, controller]);

  return connection;
}

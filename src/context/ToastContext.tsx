import { createContext, useContext, useEffect, useMemo, useState, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';

import { getErrorMessage } from '../services/api/apiError';

const MIN_DURATION_MS = 3000;
const ACTION_DURATION_MS = 6000;
const READING_MS_PER_CHARACTER = 60;

export interface Toast {
  message: string;
  kind?: 'success' | 'error' | 'information';
  action?: { label: string; onPress: () => void };
}

interface ToastControls {
  /** Replaces the visible toast, if any. */
  showToast: (toast: Toast) => void;
  /** Shows an `ApiError`'s message, or a general one for any other `error`. */
  showError: (error: unknown) => void;
  hideToast: () => void;
}

const ToastControlsContext = createContext<ToastControls | null>(null);
const VisibleToastContext = createContext<Toast | null>(null);

function getDurationMs({ message, action }: Toast): number {
  return Math.max(
    action ? ACTION_DURATION_MS : MIN_DURATION_MS,
    message.length * READING_MS_PER_CHARACTER,
  );
}

export function ToastProvider({ children }: { children: ReactNode }) {
  const [toast, setToast] = useState<Toast | null>(null);
  const controls = useMemo(
    () => ({
      showToast: setToast,
      showError: (error: unknown) => setToast({ kind: 'error', message: getErrorMessage(error) }),
      hideToast: () => setToast(null),
    }),
    [],
  );

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => setToast(null), getDurationMs(toast));
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastControlsContext value={controls}>
      <VisibleToastContext value={toast}>{children}</VisibleToastContext>
    </ToastControlsContext>
  );
}

export function useToast(): ToastControls {
  const controls = useContext(ToastControlsContext);
  if (!controls) throw new Error('useToast must be called inside ToastProvider.');
  return controls;
}

export function useVisibleToast(): Toast | null {
  return useContext(VisibleToastContext);
}

import { useEffect, useState } from 'react';

import { formatCount } from '../domain/text';
import { ApiError } from '../services/api/apiError';
import { useIsOnline } from './useConnectivity';
import { useQueuedPhotoCount } from './usePhotoUploads';
import { useSyncStatus } from './useSync';

/** A change that syncs within this time is never reported as waiting. */
const WAITING_DELAY_MS = 3000;

export interface ConnectionNotice {
  kind: 'offline' | 'unreachable' | 'rejected' | 'waiting';
  message: string;
}

function useIsTrueFor(condition: boolean, delayMs: number): boolean {
  const [hasDelayElapsed, setHasDelayElapsed] = useState(false);
  useEffect(() => {
    if (!condition) return;
    const timer = setTimeout(() => setHasDelayElapsed(true), delayMs);
    return () => {
      clearTimeout(timer);
      setHasDelayElapsed(false);
    };
  }, [condition, delayMs]);
  return condition && hasDelayElapsed;
}

/** The most important fact about connectivity and sync; null when there is nothing to report. */
export function useConnectionNotice(): ConnectionNotice | null {
  const isOnline = useIsOnline();
  const { queuedCount: queuedRecordCount, rejections, failure } = useSyncStatus();
  const queuedCount = queuedRecordCount + useQueuedPhotoCount();
  const isQueueDelayed = useIsTrueFor(queuedCount > 0, WAITING_DELAY_MS);
  const waitingText = `${formatCount(queuedCount, 'change')} waiting`;
  const waitingSuffix = queuedCount > 0 ? ` · ${waitingText}` : '';

  if (!isOnline) return { kind: 'offline', message: `You’re offline${waitingSuffix}` };
  if (failure) {
    const isTransient = failure instanceof ApiError && failure.isTransient;
    const cause = isTransient ? 'Can’t reach Fernwell' : 'Can’t sync right now';
    return { kind: 'unreachable', message: cause + waitingSuffix };
  }
  if (rejections.length > 0) {
    return {
      kind: 'rejected',
      message: `${formatCount(rejections.length, 'change needs', 'changes need')} your attention`,
    };
  }
  return isQueueDelayed ? { kind: 'waiting', message: waitingText } : null;
}

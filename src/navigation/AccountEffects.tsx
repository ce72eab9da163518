import { useDialogCleanup } from '../context/DialogContext';
import { useAbandonedPlaybackLogs } from '../hooks/useAbandonedPlaybackLogs';
import { useEnrollmentCompletion } from '../hooks/useEnrollmentCompletion';
import { useEntitlementUpdates } from '../hooks/useEntitlement';
import { useLiveConnection } from '../hooks/useLiveEvents';
import { useLossReconciliation } from '../hooks/useLossReconciliation';
import { usePhotoUploads } from '../hooks/usePhotoUploads';
import { usePlanScheduling } from '../hooks/usePlanScheduling';
import { useAutomaticSync } from '../hooks/useSync';

/** The work that runs for a signed-in account, whichever screen is open. */
export function AccountEffects() {
  useAutomaticSync();
  useLiveConnection();
  useEntitlementUpdates();
  useEnrollmentCompletion();
  useAbandonedPlaybackLogs();
  useLossReconciliation();
  usePlanScheduling();
  usePhotoUploads();
  useDialogCleanup();
  return null;
}

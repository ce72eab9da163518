import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useRequiredAccount } from '../context/AuthContext';
import { closeAbandonedResumeStates } from '../services/playback/resumeStates';
import { useIsForeground } from './useConnectivity';

/** Logs the runs left unfinished for 7 days, at launch and on foreground. A failure waits for the next. */
export function useAbandonedPlaybackLogs(): void {
  const account = useRequiredAccount();
  const isForeground = useIsForeground();
  const { mutate: closeAbandonedRuns } = useMutation({
    mutationFn: () => closeAbandonedResumeStates(account, new Date()),
  });

  useEffect(() => {
    if (isForeground) closeAbandonedRuns();
  }, [closeAbandonedRuns, isForeground]);
}

import { useMutation } from '@tanstack/react-query';

import { requireAccount, useAccount } from '../context/AuthContext';
import type { PlaybackProgress } from '../domain/playback';
import { closeResumeState, RESUME_STATES } from '../services/playback/resumeStates';
import { useDocumentQuery, useDocumentsQuery } from './useDocuments';

/** The session's unfinished run, which the Player resumes; null when there is none. */
export function useResumeState(sessionId: string): PlaybackProgress | null {
  return useDocumentQuery(RESUME_STATES, sessionId).data ?? null;
}

/** Every unfinished run, the most recently played first. */
export function useResumeStates(): PlaybackProgress[] {
  const states = useDocumentsQuery(RESUME_STATES).data ?? [];
  return [...states].sort((first, second) => second.lastPlayedAt.localeCompare(first.lastPlayedAt));
}

/** Logs an unfinished run with the time it had, so that the next Play starts from the beginning. */
export function useCloseResumeStateMutation() {
  const account = useAccount();
  return useMutation({
    mutationFn: (progress: PlaybackProgress) => closeResumeState(requireAccount(account), progress),
  });
}

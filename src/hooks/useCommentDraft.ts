import { useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

import { useRequiredAccount } from '../context/AuthContext';
import type { CommentDraft } from '../domain/comments';
import { COMMENT_DRAFTS, storeDraft } from '../services/comments/commentStorage';
import { useAttemptSave } from './useAttemptSave';

const AUTOSAVE_DELAY_MS = 400;

/** Reads the stored draft once for each mount. `data` is null when there is none. */
export function useStoredDraftQuery(sessionId: string) {
  const { documents } = useRequiredAccount();
  return useQuery({
    queryKey: ['commentDraft', sessionId],
    queryFn: () => documents.get(COMMENT_DRAFTS, sessionId),
    staleTime: Infinity,
    gcTime: 0,
  });
}

/** Stores `draft` after each pause in typing and on unmount. Returns a function that stores it now. */
export function useDraftAutosave(sessionId: string, draft: CommentDraft): () => Promise<unknown> {
  const { documents } = useRequiredAccount();
  const attemptSave = useAttemptSave();
  const saveDraft = () => attemptSave(() => storeDraft(documents, sessionId, draft));
  const saveLatestDraft = useEffectEvent(saveDraft);

  useEffect(() => {
    const timer = setTimeout(() => saveLatestDraft(), AUTOSAVE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [draft]);

  // A sign-out closes the database before the unmount, so this write's failure is not reported.
  const saveOnUnmount = useEffectEvent(() =>
    storeDraft(documents, sessionId, draft).catch(() => undefined),
  );
  useEffect(() => () => void saveOnUnmount(), []);

  return saveDraft;
}

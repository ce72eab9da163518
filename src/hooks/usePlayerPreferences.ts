import { useMutation } from '@tanstack/react-query';

import { useServices } from '../context/ServicesContext';
import { useToast } from '../context/ToastContext';
import type { Collection } from '../services/database/documentStore';
import { useDocumentQuery } from './useDocuments';

export interface PlayerPreferences {
  isMuted: boolean;
  hasCaptions: boolean;
  hasHaptics: boolean;
}

const PLAYER_PREFERENCES: Collection<PlayerPreferences> = {
  name: 'playerPreferences',
  scope: 'device',
};

const DEFAULT_PREFERENCES: PlayerPreferences = {
  isMuted: false,
  hasCaptions: true,
  hasHaptics: false,
};

export function usePlayerPreferences() {
  const { deviceDocuments } = useServices();
  const { showToast } = useToast();
  const { data, isPending } = useDocumentQuery(PLAYER_PREFERENCES);
  const preferences = data ?? DEFAULT_PREFERENCES;

  const { mutate: updatePreferences } = useMutation({
    mutationFn: (fields: Partial<PlayerPreferences>) =>
      deviceDocuments.put(PLAYER_PREFERENCES, { ...preferences, ...fields }),
    onError: () => showToast({ kind: 'error', message: 'We couldn’t change that setting.' }),
  });

  /** Muting turns on captions and haptics, which replace the coach's voice. */
  function setMuted(isMuted: boolean) {
    updatePreferences(isMuted ? { isMuted, hasCaptions: true, hasHaptics: true } : { isMuted });
  }

  return { ...preferences, isPending, updatePreferences, setMuted };
}

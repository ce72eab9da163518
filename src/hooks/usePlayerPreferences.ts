import { useServices } from '../context/ServicesContext';
import type { Collection } from '../services/database/documentStore';
import { useAttemptSave } from './useAttemptSave';
import { useDocumentQuery } from './useDocuments';

interface PlayerPreferences {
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
  const attemptSave = useAttemptSave();
  const { data, isPending } = useDocumentQuery(PLAYER_PREFERENCES);
  const preferences = data ?? DEFAULT_PREFERENCES;

  function updatePreferences(fields: Partial<PlayerPreferences>) {
    void attemptSave(() => deviceDocuments.put(PLAYER_PREFERENCES, { ...preferences, ...fields }));
  }

  /** Muting turns on captions and haptics, which replace the coach's voice. */
  function setMuted(isMuted: boolean) {
    updatePreferences(isMuted ? { isMuted, hasCaptions: true, hasHaptics: true } : { isMuted });
  }

  return { ...preferences, isPending, updatePreferences, setMuted };
}

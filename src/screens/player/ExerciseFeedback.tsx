import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { useEffect, useRef } from 'react';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { usePlayerPreferences } from '../../hooks/usePlayerPreferences';
import { useExerciseIndex, usePlayer, usePlayerState } from './PlayerContext';

/** Marks each change of exercise with a haptic and a screen reader announcement. */
export function ExerciseFeedback() {
  const { exercises } = usePlayer();
  const { hasHaptics } = usePlayerPreferences();
  const exerciseIndex = useExerciseIndex();
  const index = usePlayerState(({ hasLoaded }) => hasLoaded) ? exerciseIndex : -1;
  const previousIndexRef = useRef(index);
  useAnnouncement(exercises[index]?.exerciseName);

  useEffect(() => {
    const hasChanged = previousIndexRef.current !== -1 && previousIndexRef.current !== index;
    previousIndexRef.current = index;
    if (hasChanged && hasHaptics) void impactAsync(ImpactFeedbackStyle.Heavy);
  }, [hasHaptics, index]);

  return null;
}

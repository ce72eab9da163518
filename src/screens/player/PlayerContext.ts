import { createContext, useContext } from 'react';

import { findExerciseIndex, type Exercise } from '../../domain/exercises';
import type { Session } from '../../domain/models';
import { usePlaybackState } from '../../hooks/usePlayback';
import type { CastConnection } from '../../services/device/cast';
import type {
  PlaybackController,
  PlaybackSnapshot,
} from '../../services/playback/playbackController';

interface PlayerContextValue {
  controller: PlaybackController;
  session: Session;
  /** Empty for a session without chapters. */
  exercises: Exercise[];
  castConnection: CastConnection | null;
  isLandscape: boolean;
  isTouchLocked: boolean;
  setTouchLocked(isLocked: boolean): void;
  openSheet(sheet: 'options' | 'symptoms'): void;
}

export const PlayerContext = createContext<PlayerContextValue | null>(null);

export function usePlayer(): PlayerContextValue {
  const player = useContext(PlayerContext);
  if (!player) throw new Error('usePlayer must be called inside PlayerContext.');
  return player;
}

export function usePlayerState<Value>(select: (state: PlaybackSnapshot) => Value): Value {
  return usePlaybackState(usePlayer().controller, select);
}

/** The position in whole seconds. A component that calls this renders once a second. */
export function useElapsedSec(): number {
  return usePlayerState(({ progress }) => Math.floor(progress.positionSec));
}

/** Returns -1 for a session without chapters. */
export function useExerciseIndex(): number {
  const { exercises } = usePlayer();
  return usePlayerState(({ progress }) => findExerciseIndex(exercises, progress.positionSec));
}

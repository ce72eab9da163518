import type { Chapter } from './models';

/** The step of the skip buttons in a session without chapters. */
export const SKIP_SEC = 15;
/** Later than this in an exercise, "previous" restarts it instead of leaving it. */
const RESTART_THRESHOLD_SEC = 3;

export interface Exercise extends Chapter {
  endSec: number;
}

/** `chapters` are ordered by `startSec`. The first exercise also covers any time before it. */
export function listExercises(chapters: readonly Chapter[], durationSec: number): Exercise[] {
  return chapters.map((chapter, index) => ({
    ...chapter,
    startSec: index === 0 ? 0 : chapter.startSec,
    endSec: chapters[index + 1]?.startSec ?? durationSec,
  }));
}

/** Returns -1 when `exercises` is empty. */
export function findExerciseIndex(exercises: readonly Exercise[], positionSec: number): number {
  return exercises.filter((exercise) => exercise.startSec <= positionSec).length - 1;
}

export function getPreviousPositionSec(
  exercises: readonly Exercise[],
  positionSec: number,
): number {
  if (exercises.length === 0) return Math.max(0, positionSec - SKIP_SEC);
  return (
    exercises[findExerciseIndex(exercises, positionSec - RESTART_THRESHOLD_SEC)]?.startSec ?? 0
  );
}

/** Returns null during the last exercise. */
export function getNextPositionSec(
  exercises: readonly Exercise[],
  positionSec: number,
): number | null {
  if (exercises.length === 0) return positionSec + SKIP_SEC;
  return exercises[findExerciseIndex(exercises, positionSec) + 1]?.startSec ?? null;
}

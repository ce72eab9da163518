/** Derives the video time played from successive readings of a player's position. */

/** How far a reported position may differ from the clock, at playback rate 1. */
const JITTER_SEC = 1.5;
/** How long a player may go on reporting its old position after a seek. */
const SEEK_TIMEOUT_SEC = 3;
/** A longer interval between two samples means that the app was suspended. */
const MAX_SAMPLE_INTERVAL_SEC = 5;

export interface PositionSample {
  positionSec: number;
  timeMs: number;
  playbackRate: number;
  /** Marks the target of a seek or a load, which the player has not confirmed yet. */
  isSeekTarget?: boolean;
}

interface PlayedTime {
  playedSec: number;
  /** The current position, and the `baseline` of the next measurement. */
  baseline: PositionSample;
}

export function createSeekTarget(positionSec: number, timeMs: number): PositionSample {
  return { positionSec, timeMs, playbackRate: 1, isSeekTarget: true };
}

function getElapsedSec(baseline: PositionSample, timeMs: number): number {
  return Math.max(0, timeMs - baseline.timeMs) / 1000;
}

/** An advance counts when the elapsed time allows it at the playback rate; otherwise it is a seek. */
export function measurePlayedTime(baseline: PositionSample, sample: PositionSample): PlayedTime {
  const elapsedSec = getElapsedSec(baseline, sample.timeMs);
  const playbackRate = Math.max(baseline.playbackRate, sample.playbackRate);
  const advanceSec = sample.positionSec - baseline.positionSec;

  if (advanceSec >= -JITTER_SEC && advanceSec <= (elapsedSec + JITTER_SEC) * playbackRate) {
    // Keeping the higher position stops backward jitter from being counted twice.
    const positionSec = Math.max(baseline.positionSec, sample.positionSec);
    return { playedSec: Math.max(0, advanceSec), baseline: { ...sample, positionSec } };
  }
  if (baseline.isSeekTarget) {
    return { playedSec: 0, baseline: elapsedSec < SEEK_TIMEOUT_SEC ? baseline : sample };
  }
  // A television that was skipped forwards during a suspension also played for the elapsed time.
  const hasPlayedUnobserved = advanceSec > 0 && elapsedSec > MAX_SAMPLE_INTERVAL_SEC;
  return { playedSec: hasPlayedUnobserved ? elapsedSec * playbackRate : 0, baseline: sample };
}

/** Whether a video that was playing at `baseline` has had the time to reach `durationSec`. */
export function hasTimeToFinish(
  baseline: PositionSample,
  durationSec: number,
  timeMs: number,
): boolean {
  const advanceSec = getElapsedSec(baseline, timeMs) * baseline.playbackRate;
  return baseline.positionSec + advanceSec >= durationSec;
}

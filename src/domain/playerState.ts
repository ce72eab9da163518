import {
  createSeekTarget,
  hasTimeToFinish,
  measurePlayedTime,
  type PositionSample,
} from './activeTime';
import { hasJustCompleted, isLoggable, moveProgress, type PlaybackProgress } from './playback';

export type PlaybackProblem = 'offline' | 'failed' | 'denied' | 'withdrawn';

/** `stopped`: the video was stopped on the television, and Play loads it again. */
export type PlayerStatus =
  'loading' | 'reconnecting' | 'buffering' | 'ready' | 'stopped' | 'ended' | PlaybackProblem;

export interface PlayerState {
  progress: PlaybackProgress;
  /** The last reading of the position, from which active time is measured. */
  baseline: PositionSample;
  status: PlayerStatus;
  isPaused: boolean;
  /** False until the video has loaded once. Nothing is stored before that. */
  hasLoaded: boolean;
  /** `summary` is Session Complete. */
  prompt: 'summary' | 'tooShort' | null;
}

export function createPlayerState(progress: PlaybackProgress, timeMs: number): PlayerState {
  return {
    progress,
    baseline: createSeekTarget(progress.positionSec, timeMs),
    status: 'loading',
    isPaused: false,
    hasLoaded: false,
    prompt: null,
  };
}

function openSummary(state: PlayerState): PlayerState {
  return { ...state, prompt: 'summary', progress: { ...state.progress, isLogged: true } };
}

function applyProgress(state: PlayerState, progress: PlaybackProgress): PlayerState {
  const nextState = { ...state, progress };
  return hasJustCompleted(state.progress, progress) ? openSummary(nextState) : nextState;
}

export function applySample(state: PlayerState, sample: PositionSample): PlayerState {
  const { playedSec, baseline } = measurePlayedTime(state.baseline, sample);
  const progress = moveProgress(state.progress, baseline.positionSec, playedSec);
  if (playedSec > 0) progress.lastPlayedAt = new Date(sample.timeMs).toISOString();
  return applyProgress({ ...state, baseline, hasLoaded: true }, progress);
}

export function applySeek(state: PlayerState, positionSec: number, timeMs: number): PlayerState {
  const progress = moveProgress(state.progress, positionSec);
  const baseline = createSeekTarget(progress.positionSec, timeMs);
  return applyProgress({ ...state, baseline }, progress);
}

/** Pauses, and opens Session Complete or says that the run is too short to log. */
export function applyFinish(state: PlayerState): PlayerState {
  const pausedState = { ...state, isPaused: true };
  return isLoggable(state.progress)
    ? openSummary(pausedState)
    : { ...pausedState, prompt: 'tooShort' };
}

export function applyEnd(state: PlayerState): PlayerState {
  const progress = moveProgress(state.progress, state.progress.session.durationSec);
  return applyFinish({ ...state, progress, status: 'ended' });
}

/**
 * The television no longer reports a position. If it was playing and has had the time to finish,
 * it did so while the phone was locked; otherwise playback is paused at the last known position.
 */
export function applyTelevisionStop(state: PlayerState, timeMs: number): PlayerState {
  const { baseline, progress, status, isPaused } = state;
  const { durationSec } = progress.session;
  if (status !== 'ready' || isPaused || !hasTimeToFinish(baseline, durationSec, timeMs)) {
    return { ...state, isPaused: true };
  }
  return applyEnd(applySample(state, { ...baseline, positionSec: durationSec, timeMs }));
}

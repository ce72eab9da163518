import { Mutex } from 'async-mutex';

import type { LogDetails } from '../../domain/logForm';
import { isLoggable, resumeProgress, type PlaybackProgress } from '../../domain/playback';
import {
  applyEnd,
  applyFinish,
  applySample,
  applySeek,
  applyTelevisionStop,
  createPlayerState,
  type PlaybackProblem,
  type PlayerState,
} from '../../domain/playerState';
import type { Account } from '../account/account';
import { ApiError } from '../api/apiError';
import { createEmitter, type Unsubscribe } from '../emitter';
import { RESUME_STATES, saveLog } from './resumeStates';
import type { OpenVideoOutput, OutputStatus, VideoOutput } from './videoOutput';
import { createVideoUrlLoader } from './videoUrls';

const CHECKPOINT_INTERVAL_MS = 3_000;
/** For this long after a command or buffering, an output may still report its earlier play or pause state. */
const COMMAND_TIMEOUT_MS = 1_500;
const STALL_TIMEOUT_MS = 30_000;
/** A video that fails again before playing for this long is broken, and is not reloaded unasked. */
const MIN_RECOVERED_SEC = 10;

export interface PlaybackSnapshot extends PlayerState {
  /** The video to play; null while there is none. Each load has its own `loadIndex`. */
  source: { url: string; loadIndex: number } | null;
}

function getProblem(error: unknown): PlaybackProblem {
  if (!(error instanceof ApiError)) return 'failed';
  if (error.status === null) return 'offline';
  if (error.code === 'entitlement_required') return 'denied';
  return error.status === 404 ? 'withdrawn' : 'failed';
}

export type PlaybackController = ReturnType<typeof createPlaybackController>;

/** Connects the playback rules to a video output, the API and storage, for one visit to the Player. */
export function createPlaybackController(
  account: Account,
  newProgress: PlaybackProgress,
  onSaveError: (error: unknown) => void,
) {
  const sessionId = newProgress.session.id;
  const loadVideoUrl = createVideoUrlLoader(account.client, sessionId);
  const changes = createEmitter();
  const writeMutex = new Mutex();

  let state: PlaybackSnapshot = { ...createPlayerState(newProgress, Date.now()), source: null };
  let output: VideoOutput | null = null;
  let restoration = Promise.resolve();
  let loadCount = 0;
  let isMuted = false;
  let isForeground = true;
  let isExternal = false;
  let isClosed = false;
  let commandTimeMs = 0;
  let readyTimeMs = 0;
  let checkpointTimeMs = 0;
  let activeSecAtFailure = -Infinity;

  function updateState(fields: Partial<PlaybackSnapshot>) {
    const previous = state;
    state = { ...state, ...fields };
    void changes.emit();

    const hasPaused = state.isPaused && !previous.isPaused;
    const isCheckpointDue =
      state.progress.positionSec !== previous.progress.positionSec &&
      Date.now() - checkpointTimeMs >= CHECKPOINT_INTERVAL_MS;
    if (hasPaused || state.prompt !== previous.prompt) saveProgress(true).catch(onSaveError);
    else if (isCheckpointDue) saveProgress(false).catch(onSaveError);
  }

  /** The log is left out of periodic checkpoints, because each write of it is synced. */
  async function saveProgress(includesLog: boolean) {
    const { progress, status, hasLoaded } = state;
    if (isClosed) return;
    checkpointTimeMs = Date.now();
    await writeMutex.runExclusive(async () => {
      if (includesLog && progress.isLogged) await saveLog(account, progress);
      if (status === 'ended') await account.documents.remove(RESUME_STATES, sessionId);
      else if (hasLoaded) await account.documents.put(RESUME_STATES, progress, sessionId);
    });
  }

  async function restoreProgress() {
    const stored = await account.documents.get(RESUME_STATES, sessionId);
    if (stored) updateState({ progress: resumeProgress(stored) });
  }

  async function loadVideo(status: 'loading' | 'reconnecting') {
    const loadIndex = ++loadCount;
    updateState({ status, source: null });
    try {
      const [url] = await Promise.all([loadVideoUrl(), restoration]);
      if (loadIndex === loadCount) updateState({ source: { url, loadIndex } });
    } catch (error) {
      if (loadIndex === loadCount) updateState({ status: getProblem(error) });
    }
  }

  /** The first failure is treated as an expired URL or a dropped connection. */
  function recoverFromFailure() {
    const hasRecovered = state.progress.activeSec - activeSecAtFailure >= MIN_RECOVERED_SEC;
    activeSecAtFailure = state.progress.activeSec;
    if (hasRecovered) void loadVideo('reconnecting');
    else updateState({ status: 'failed', source: null });
  }

  function setPaused(isPaused: boolean) {
    commandTimeMs = Date.now();
    if (isPaused) output?.pause();
    else output?.play();
    updateState({ isPaused });
  }

  function handleStatus(status: OutputStatus) {
    if (state.source === null || state.status === 'ended') return;
    const timeMs = Date.now();
    const isWaiting = status.state === 'loading' || status.state === 'buffering';
    if (isWaiting) commandTimeMs = timeMs;
    if (!isWaiting || state.isPaused || !isForeground) readyTimeMs = timeMs;

    if (status.state === 'failed' || timeMs - readyTimeMs > STALL_TIMEOUT_MS) {
      recoverFromFailure();
    } else if (status.state === 'stopped') {
      applyStop();
    } else if ('positionSec' in status) {
      applyPosition(status, timeMs);
    } else {
      state = { ...state, baseline: { ...state.baseline, timeMs } };
    }
  }

  function applyPosition(status: Extract<OutputStatus, { isExternal: boolean }>, timeMs: number) {
    const { positionSec, playbackRate } = status;
    const nextState = applySample(state, { positionSec, playbackRate, timeMs });
    isExternal = status.isExternal;
    if (status.state === 'ended') return updateState(applyEnd(nextState));
    if (status.state === 'buffering') return updateState({ ...nextState, status: 'buffering' });

    // A call or a remote control pauses and resumes the output directly.
    const isSettled = timeMs - commandTimeMs > COMMAND_TIMEOUT_MS;
    const isPaused = isSettled ? status.state === 'paused' : state.isPaused;
    updateState({ ...nextState, status: 'ready', isPaused });
    if (!isForeground && !isExternal && !isPaused) setPaused(true);
  }

  function applyStop() {
    isExternal = false;
    const nextState = applyTelevisionStop(state, Date.now());
    const status = nextState.status === 'ended' ? 'ended' : 'stopped';
    updateState({ ...nextState, status, source: null });
  }

  function pause() {
    output?.reportStatus?.();
    setPaused(true);
  }

  function retry() {
    activeSecAtFailure = -Infinity;
    void loadVideo('reconnecting');
  }

  return {
    getState: () => state,
    subscribe: changes.subscribe,
    retry,

    /** Resumes the session's stored run, if there is one, and loads the video. */
    start() {
      restoration = restoreProgress().catch(onSaveError);
      return loadVideo('loading');
    },

    /** Plays `state.source` through an output, from the current position. */
    connectOutput(openOutput: OpenVideoOutput): Unsubscribe {
      const { isPaused, progress, status } = state;
      readyTimeMs = commandTimeMs = Date.now();
      updateState({
        ...applySeek(state, progress.positionSec, Date.now()),
        status: status === 'ended' || status === 'reconnecting' ? status : 'loading',
      });
      const opened = openOutput(
        { positionSec: progress.positionSec, isPaused, isMuted },
        handleStatus,
      );
      output = opened;
      return () => {
        output = null;
        opened.close();
      };
    },

    play() {
      setPaused(false);
      if (state.status === 'stopped') void loadVideo('loading');
    },

    pause,

    seek(positionSec: number) {
      output?.reportStatus?.();
      const hadEnded = state.status === 'ended';
      const nextState = applySeek(state, positionSec, Date.now());
      const { progress } = nextState;
      if (progress.positionSec === progress.session.durationSec) {
        output?.pause();
        return updateState(applyEnd(nextState));
      }
      updateState(nextState);
      saveProgress(false).catch(onSaveError);
      if (hadEnded) void loadVideo('loading');
      else output?.seek(progress.positionSec);
    },

    setMuted(value: boolean) {
      isMuted = value;
      output?.setMuted(value);
    },

    setForeground(value: boolean) {
      isForeground = value;
      readyTimeMs = Date.now();
      if (isForeground) return;
      if (isExternal || state.isPaused) saveProgress(true).catch(onSaveError);
      else setPaused(true);
    },

    /** The phone takes over paused, so that it makes no sound unasked. */
    leaveTelevision() {
      isExternal = false;
      const nextState = applyTelevisionStop(state, Date.now());
      updateState(nextState.status === 'ended' ? { ...nextState, source: null } : nextState);
    },

    finish() {
      pause();
      updateState(applyFinish(state));
    },

    closePrompt: () => updateState({ prompt: null }),

    /** Stores the run so that it can be continued. */
    suspend: () => saveProgress(true),

    /** Ends the run: logs it when it is long enough, and removes its resume state. */
    async close(details?: LogDetails) {
      pause();
      isClosed = true;
      try {
        await writeMutex.runExclusive(async () => {
          if (isLoggable(state.progress)) await saveLog(account, state.progress, details);
          await account.documents.remove(RESUME_STATES, sessionId);
        });
      } catch (error) {
        isClosed = false;
        throw error;
      }
    },
  };
}

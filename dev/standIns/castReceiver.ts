import type { Cast } from '../../src/services/device/cast';
import { createObservable } from './observable';

const STATUS_INTERVAL_MS = 250;
const FAST_PLAYBACK_RATE = 16;

interface ReceiverVideo {
  title: string;
  durationSec: number;
  positionSec: number;
  isPaused: boolean;
  isMuted: boolean;
}

/** A television whose position advances with the clock. It decodes no video. */
export function createReceiver() {
  const video = createObservable<ReceiverVideo | null>(null);
  const isFast = createObservable(false);
  /** A locked phone receives no status while the television goes on playing. */
  const isPhoneLocked = createObservable(false);
  let updateTimeMs = 0;
  let playbackRate = 1;

  /** Advances the position to the present, then applies `fields`. */
  function updateVideo(fields: Partial<ReceiverVideo> = {}) {
    const current = video.get();
    const elapsedSec = (Date.now() - updateTimeMs) / 1000;
    const advanceSec = current?.isPaused ? 0 : elapsedSec * playbackRate;
    updateTimeMs = Date.now();
    playbackRate = isFast.get() ? FAST_PLAYBACK_RATE : 1;
    if (!current) return;
    const positionSec = Math.min(current.positionSec + advanceSec, current.durationSec);
    video.set({ ...current, positionSec, ...fields });
  }

  const load: Cast['openOutput'] = ({ title, durationSec }, start, onStatus) => {
    updateVideo();
    video.set({ title, durationSec, ...start });

    const statusTimer = setInterval(() => {
      updateVideo();
      const current = video.get();
      if (isPhoneLocked.get()) return;
      if (!current) return onStatus({ state: 'stopped' });
      const { positionSec, isPaused } = current;
      const playState = isPaused ? 'paused' : 'playing';
      const state = positionSec >= durationSec ? 'ended' : playState;
      onStatus({ state, positionSec, playbackRate, isExternal: true });
    }, STATUS_INTERVAL_MS);

    return {
      play: () => updateVideo({ isPaused: false }),
      pause: () => updateVideo({ isPaused: true }),
      seek: (positionSec) => updateVideo({ positionSec }),
      setMuted: (isMuted) => updateVideo({ isMuted }),
      close() {
        clearInterval(statusTimer);
        video.set(null);
      },
    };
  };

  return { video, isFast, isPhoneLocked, load, updateVideo };
}

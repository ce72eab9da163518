import type { VideoPlayer } from 'expo-video';

import type { OutputStart, OutputStatus, VideoOutput } from './videoOutput';

const POLL_INTERVAL_MS = 250;

/** Plays on the phone, or through AirPlay. `player` must already have its source and its view. */
export function openLocalVideoOutput(
  player: VideoPlayer,
  start: OutputStart,
  onStatus: (status: OutputStatus) => void,
): VideoOutput {
  let hasLoaded = false;
  let hasEnded = false;

  function getState() {
    if (hasEnded) return 'ended';
    if (player.status !== 'readyToPlay') return 'buffering';
    return player.playing ? 'playing' : 'paused';
  }

  function reportStatus() {
    hasLoaded ||= player.status === 'readyToPlay';
    if (player.status === 'error') return onStatus({ state: 'failed' });
    if (!hasLoaded) return onStatus({ state: 'loading' });
    onStatus({
      state: getState(),
      positionSec: player.currentTime,
      playbackRate: player.playbackRate || 1,
      isExternal: Boolean(player.isExternalPlaybackActive),
    });
  }

  // Polled, because `timeUpdate` stops during a pause and can be delivered long after it was measured.
  const pollTimer = setInterval(reportStatus, POLL_INTERVAL_MS);
  const subscriptions = [
    // Deferred, because the event can precede the change of `player.status`.
    player.addListener('statusChange', () => queueMicrotask(reportStatus)),
    player.addListener('playingChange', reportStatus),
    player.addListener('playbackRateChange', reportStatus),
    player.addListener('playToEnd', () => {
      hasEnded = true;
      reportStatus();
    }),
    player.addListener('isExternalPlaybackActiveChange', ({ isExternalPlaybackActive }) => {
      player.staysActiveInBackground = isExternalPlaybackActive;
      reportStatus();
    }),
  ];

  // Other apps' music goes on at a lower volume. Unlike `mixWithOthers`, a call pauses it on Android.
  player.audioMixingMode = 'duckOthers';
  player.staysActiveInBackground = Boolean(player.isExternalPlaybackActive);
  player.muted = start.isMuted;
  if (start.positionSec > 0) player.currentTime = start.positionSec;
  if (!start.isPaused) player.play();

  return {
    reportStatus,
    play: () => player.play(),
    pause: () => player.pause(),
    seek(positionSec) {
      player.currentTime = positionSec;
    },
    setMuted(isMuted) {
      player.muted = isMuted;
    },
    // `useVideoPlayer` has released the player by now, so only the listeners are touched.
    close() {
      clearInterval(pollTimer);
      for (const subscription of subscriptions) subscription.remove();
    },
  };
}

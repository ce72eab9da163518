import {
  MediaPlayerIdleReason,
  MediaPlayerState,
  MediaStreamType,
  RemoteMediaClient,
  type MediaStatus,
} from 'react-native-google-cast';

import type { OutputStart, OutputStatus, VideoOutput } from '../playback/videoOutput';
import type { CastMedia } from './cast';

const POLL_INTERVAL_MS = 500;

const POSITIONED_STATES: Partial<Record<MediaPlayerState, 'playing' | 'paused' | 'buffering'>> = {
  [MediaPlayerState.PLAYING]: 'playing',
  [MediaPlayerState.PAUSED]: 'paused',
  [MediaPlayerState.BUFFERING]: 'buffering',
};

function convertStatus(
  media: CastMedia,
  status: MediaStatus | null,
  positionSec: number,
): OutputStatus {
  const contentUrl = status?.mediaInfo?.contentUrl;
  if (!status || (contentUrl && contentUrl !== media.url)) return { state: 'stopped' };

  const playback = { playbackRate: status.playbackRate || 1, isExternal: true };
  const state = status.playerState && POSITIONED_STATES[status.playerState];
  if (state) return { ...playback, state, positionSec };
  if (status.idleReason === MediaPlayerIdleReason.FINISHED) {
    return { ...playback, state: 'ended', positionSec: media.durationSec };
  }
  if (status.idleReason === MediaPlayerIdleReason.ERROR) return { state: 'failed' };
  return { state: status.idleReason ? 'stopped' : 'loading' };
}

/** Plays `media` on the default receiver of the current Cast session. */
export function openGoogleCastOutput(
  media: CastMedia,
  start: OutputStart,
  onStatus: (status: OutputStatus) => void,
): VideoOutput {
  const client = new RemoteMediaClient();
  let isLoaded = false;
  let isClosed = false;

  function reportStatus(status: OutputStatus) {
    if (!isClosed) onStatus(status);
  }

  async function readMediaStatus() {
    const status = await client.getMediaStatus();
    if (status) return status;
    // A session that has just resumed has no status until the receiver is asked.
    await client.requestStatus();
    return client.getMediaStatus();
  }

  async function pollStatus() {
    if (!isLoaded) return reportStatus({ state: 'loading' });
    const status = await readMediaStatus();
    const positionSec = (await client.getStreamPosition()) ?? status?.streamPosition ?? 0;
    reportStatus(convertStatus(media, status, positionSec));
  }

  // Calls are rejected while the session is suspended or ending. The next poll reports the outcome.
  const ignoreRejection = (call: Promise<unknown>) => void call.catch(() => undefined);

  const loadPromise = client
    .loadMedia({
      autoplay: !start.isPaused,
      startTime: start.positionSec,
      mediaInfo: {
        contentUrl: media.url,
        contentType: 'application/x-mpegURL',
        streamType: MediaStreamType.BUFFERED,
        streamDuration: media.durationSec,
        metadata: {
          type: 'movie',
          title: media.title,
          subtitle: media.subtitle,
          images: [{ url: media.imageUrl }],
        },
      },
    })
    .then(
      () => void (isLoaded = true),
      () => reportStatus({ state: 'failed' }),
    );

  /** A receiver refuses commands until it has loaded the media. */
  function sendCommand(command: () => Promise<void>) {
    ignoreRejection(loadPromise.then(() => (isClosed ? undefined : command())));
  }

  if (start.isMuted) sendCommand(() => client.setStreamMuted(true));
  const pollTimer = setInterval(() => ignoreRejection(pollStatus()), POLL_INTERVAL_MS);
  // The reason for becoming idle is sent once, and may be gone by the next poll.
  const subscription = client.onMediaStatusUpdated((status) => {
    if (isLoaded && status?.playerState === MediaPlayerState.IDLE) {
      reportStatus(convertStatus(media, status, status.streamPosition));
    }
  });

  return {
    play: () => sendCommand(() => client.play()),
    pause: () => sendCommand(() => client.pause()),
    seek: (position) => sendCommand(() => client.seek({ position })),
    setMuted: (isMuted) => sendCommand(() => client.setStreamMuted(isMuted)),
    close() {
      isClosed = true;
      clearInterval(pollTimer);
      subscription.remove();
      ignoreRejection(client.stop());
    },
  };
}

import { DeviceEventEmitter, NativeModules } from 'react-native';

import type { Cast } from './cast';

// The library's own JavaScript runs; only its native modules are mocked.
const eventModule = { addListener: jest.fn(), removeListeners: jest.fn() };
const context = { ...eventModule, CAST_STATE_CHANGED: 'castState', getCastState: jest.fn() };
const sessionManager = {
  ...eventModule,
  SESSION_STARTED: 'started',
  SESSION_RESUMED: 'resumed',
  SESSION_SUSPENDED: 'suspended',
  SESSION_ENDED: 'ended',
  getCurrentCastSession: jest.fn(),
};
const client = {
  ...eventModule,
  MEDIA_STATUS_UPDATED: 'mediaStatus',
  loadMedia: jest.fn(),
  getMediaStatus: jest.fn(),
  getStreamPosition: jest.fn(),
  requestStatus: jest.fn(),
  seek: jest.fn(),
  setStreamMuted: jest.fn(),
  stop: jest.fn(),
};
Object.assign(NativeModules, {
  RNGCCastContext: context,
  RNGCSessionManager: sessionManager,
  RNGCRemoteMediaClient: client,
  RNGCCastSession: { getCastDevice: async () => ({ friendlyName: 'Living room' }) },
});
const googleCast: Cast = require('./googleCast').googleCast;

const MEDIA = {
  url: 'https://api.example/videos/token/index.m3u8',
  title: 'Legs and glutes',
  subtitle: 'Amara',
  imageUrl: 'https://api.example/media/legs.webp',
  durationSec: 1200,
};
const POLL_INTERVAL_MS = 500;

const flushPromises = () => jest.advanceTimersByTimeAsync(0);

beforeEach(() => {
  jest.useFakeTimers();
  jest.resetAllMocks();
  client.stop.mockResolvedValue(undefined);
  client.loadMedia.mockResolvedValue(undefined);
});

afterEach(() => {
  DeviceEventEmitter.removeAllListeners();
  jest.clearAllTimers();
  jest.useRealTimers();
});

describe('watchConnection', () => {
  function setCastState(castState: string | null) {
    context.getCastState.mockResolvedValue(castState);
    sessionManager.getCurrentCastSession.mockResolvedValue(castState === 'connected' ? {} : null);
  }

  async function watchConnection() {
    const listener = jest.fn();
    googleCast.watchConnection(listener);
    await flushPromises();
    return listener;
  }

  async function emitEvent(eventName: string) {
    DeviceEventEmitter.emit(eventName, { session: {} });
    await flushPromises();
  }

  it.each([
    [null, { status: 'unavailable' }],
    ['noDevicesAvailable', { status: 'unavailable' }],
    ['notConnected', { status: 'available' }],
    ['connecting', { status: 'available' }],
    ['connected', { status: 'connected', receiverName: 'Living room' }],
  ])('reports the cast state %s', async (castState, expected) => {
    setCastState(castState);

    expect(await watchConnection()).toHaveBeenLastCalledWith(expected);
  });

  it('reports no receiver when the Cast framework is missing', async () => {
    context.getCastState.mockRejectedValue(new Error('no Play services'));

    expect(await watchConnection()).toHaveBeenLastCalledWith({ status: 'unavailable' });
  });

  it('stays connected while the session is suspended, until it ends', async () => {
    setCastState('connected');
    const listener = await watchConnection();
    setCastState('notConnected');

    await emitEvent('suspended');
    await emitEvent('castState');
    expect(listener).toHaveBeenCalledTimes(1);

    await emitEvent('ended');
    expect(listener).toHaveBeenLastCalledWith({ status: 'available' });
  });
});

describe('openOutput', () => {
  async function openOutput(isMuted = false) {
    const onStatus = jest.fn();
    const start = { positionSec: 45, isPaused: false, isMuted };
    const output = googleCast.openOutput(MEDIA, start, onStatus);
    await flushPromises();
    return { output, onStatus };
  }

  it("loads the HLS video at the phone's position", async () => {
    await openOutput();

    expect(client.loadMedia.mock.calls[0][0]).toMatchObject({
      autoplay: true,
      startTime: 45,
      mediaInfo: { contentUrl: MEDIA.url, contentType: 'application/x-mpegURL' },
    });
  });

  it('mutes the stream when the player is muted', async () => {
    await openOutput(true);

    expect(client.setStreamMuted).toHaveBeenCalledWith(true, undefined);
  });

  it('reports a failure when the receiver refuses the video', async () => {
    client.loadMedia.mockRejectedValue(new Error('load failed'));

    expect((await openOutput()).onStatus).toHaveBeenCalledWith({ state: 'failed' });
  });

  it.each([
    [{ playerState: 'playing' }, { state: 'playing', positionSec: 50, isExternal: true }],
    [
      { playerState: 'paused', playbackRate: 0 },
      { state: 'paused', playbackRate: 1 },
    ],
    [{ playerState: 'buffering' }, { state: 'buffering' }],
    [{ playerState: 'loading' }, { state: 'loading' }],
    [
      { playerState: 'idle', idleReason: 'finished' },
      { state: 'ended', positionSec: 1200 },
    ],
    [{ playerState: 'idle', idleReason: 'error' }, { state: 'failed' }],
    [{ playerState: 'idle', idleReason: 'cancelled' }, { state: 'stopped' }],
    [{ playerState: 'playing', mediaInfo: { contentUrl: 'other' } }, { state: 'stopped' }],
    [null, { state: 'stopped' }],
  ])('converts the media status %j', async (mediaStatus, expected) => {
    client.getMediaStatus.mockResolvedValue(mediaStatus);
    client.getStreamPosition.mockResolvedValue(50);
    const { onStatus } = await openOutput();

    await jest.advanceTimersByTimeAsync(POLL_INTERVAL_MS);

    expect(onStatus).toHaveBeenLastCalledWith(expect.objectContaining(expected));
  });

  it('reports the end as soon as the receiver sends it', async () => {
    const { onStatus } = await openOutput();

    DeviceEventEmitter.emit('mediaStatus', { playerState: 'idle', idleReason: 'finished' });

    expect(onStatus).toHaveBeenLastCalledWith(expect.objectContaining({ state: 'ended' }));
  });

  it('reports nothing while the session is suspended', async () => {
    client.getMediaStatus.mockRejectedValue(new Error('no session'));
    const { onStatus } = await openOutput();

    await jest.advanceTimersByTimeAsync(POLL_INTERVAL_MS);

    expect(onStatus).not.toHaveBeenCalled();
  });

  it('seeks the receiver', async () => {
    const { output } = await openOutput();

    output.seek(100);
    await flushPromises();

    expect(client.seek).toHaveBeenCalledWith({ position: 100 });
  });

  it('stops the receiver and its reports when closed', async () => {
    const { output, onStatus } = await openOutput();

    output.close();
    await jest.advanceTimersByTimeAsync(POLL_INTERVAL_MS);

    expect(client.stop).toHaveBeenCalledTimes(1);
    expect(onStatus).not.toHaveBeenCalled();
  });
});

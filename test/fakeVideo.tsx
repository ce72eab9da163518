/** Replaces expo-video, which throws on import in Jest. Tests drive `getVideoPlayer()` themselves. */
import type { VideoPlayerStatus } from 'expo-video';
import { useEffect, useState } from 'react';
import { View, type ViewProps } from 'react-native';

type Listener = (payload?: unknown) => void;

export class FakeVideoPlayer {
  status: VideoPlayerStatus = 'loading';
  currentTime = 0;
  playbackRate = 1;
  playing = false;
  muted = false;
  audioMixingMode = 'auto';
  isExternalPlaybackActive = false;
  staysActiveInBackground = false;
  private readonly listeners = new Map<string, Listener>();

  constructor(readonly uri: string) {}

  addListener(eventName: string, listener: Listener) {
    this.listeners.set(eventName, listener);
    return { remove: () => this.listeners.delete(eventName) };
  }

  emit(eventName: string, payload?: unknown) {
    this.listeners.get(eventName)?.(payload);
  }

  play() {
    this.playing = true;
  }

  pause() {
    this.playing = false;
  }

  /** Changes `fields` as the native player would, and notifies the app. */
  update(
    fields: Partial<Pick<FakeVideoPlayer, 'status' | 'currentTime' | 'playing' | 'playbackRate'>>,
  ) {
    Object.assign(this, fields);
    this.emit('playingChange');
  }
}

let mountedPlayer: FakeVideoPlayer | null = null;

export const getVideoPlayer = () => mountedPlayer;

export function useVideoPlayer({ uri }: { uri: string }): FakeVideoPlayer {
  const [player] = useState(() => new FakeVideoPlayer(uri));
  useEffect(() => {
    mountedPlayer = player;
    return () => void (mountedPlayer = null);
  }, [player]);
  return player;
}

export const VideoView = () => null;

export const VideoAirPlayButton = ({ style }: ViewProps) => (
  <View accessible role="button" aria-label="AirPlay" style={style} />
);

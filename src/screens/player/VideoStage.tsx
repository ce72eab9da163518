import { useVideoPlayer, VideoView } from 'expo-video';
import { useEffect, useEffectEvent } from 'react';
import { StyleSheet, View } from 'react-native';

import { Thumbnail } from '../../components/Thumbnail';
import { useServices } from '../../context/ServicesContext';
import { useMediaUrl } from '../../hooks/useMediaUrl';
import { usePlayerPreferences } from '../../hooks/usePlayerPreferences';
import { openLocalVideoOutput } from '../../services/playback/localVideoOutput';
import type { OpenVideoOutput } from '../../services/playback/videoOutput';
import { PlaybackNotice } from './PlaybackNotice';
import { usePlayer, usePlayerState } from './PlayerContext';

/** The picture. Mounting LocalVideo or CastVideo moves playback there, at the current position. */
export function VideoStage() {
  const { controller, session, castConnection, isLandscape } = usePlayer();
  const source = usePlayerState((state) => state.source);
  const isLoading = usePlayerState(
    ({ status }) => status === 'loading' || status === 'reconnecting',
  );
  const { isMuted, isPending } = usePlayerPreferences();
  useEffect(() => controller.setMuted(isMuted), [controller, isMuted]);

  // Waiting for the stored preference keeps a muted player silent from its first frame.
  const isPlayable = source !== null && castConnection !== null && !isPending;
  const isCasting = castConnection?.status === 'connected';
  return (
    <View style={isLandscape ? StyleSheet.absoluteFill : styles.portraitStage}>
      {(!isPlayable || isCasting || isLoading) && (
        <Thumbnail url={session.thumbUrl} isDimmed style={styles.poster} />
      )}
      {isPlayable && isCasting && <CastVideo key={source.loadIndex} url={source.url} />}
      {isPlayable && !isCasting && <LocalVideo key={source.loadIndex} url={source.url} />}
      {!isLandscape && <PlaybackNotice />}
    </View>
  );
}

function LocalVideo({ url }: { url: string }) {
  const { controller } = usePlayer();
  const player = useVideoPlayer({ uri: url, contentType: 'hls' });
  useEffect(
    () =>
      controller.connectOutput((start, onStatus) => openLocalVideoOutput(player, start, onStatus)),
    [controller, player],
  );
  return (
    <VideoView
      player={player}
      nativeControls={false}
      contentFit="contain"
      allowsVideoFrameAnalysis={false}
      playsInline
      style={styles.video}
    />
  );
}

function CastVideo({ url }: { url: string }) {
  const { controller, session } = usePlayer();
  const { cast } = useServices();
  const getMediaUrl = useMediaUrl();

  const openOutput = useEffectEvent<OpenVideoOutput>((start, onStatus) => {
    const { title, coachName, thumbUrl, durationSec } = session;
    const media = { url, title, subtitle: coachName, imageUrl: getMediaUrl(thumbUrl), durationSec };
    return cast.openOutput(media, start, onStatus);
  });
  useEffect(
    () => controller.connectOutput((start, onStatus) => openOutput(start, onStatus)),
    [controller],
  );
  return null;
}

const styles = StyleSheet.create({
  portraitStage: { width: '100%', aspectRatio: 16 / 9, flexShrink: 1, overflow: 'hidden' },
  poster: { ...StyleSheet.absoluteFill, borderRadius: 0 },
  video: { position: 'absolute', width: '100%', height: '100%' },
});

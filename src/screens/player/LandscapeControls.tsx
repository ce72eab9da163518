import { LinearGradient } from 'expo-linear-gradient';
import { useEffect, useState } from 'react';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '../../components/Button';
import { colors, gradients, sizes, spacing } from '../../theme';
import { CueCaption } from './CueCaption';
import { CurrentExercise } from './CurrentExercise';
import { FadingControls } from './FadingControls';
import { PlaybackNotice } from './PlaybackNotice';
import { CloseButton, ToolButtons, TransportButtons } from './PlayerButtons';
import { usePlayer, usePlayerState } from './PlayerContext';
import { SeekBar } from './SeekBar';
import { SessionTimer } from './SessionTimer';

const FADE_DELAY_MS = 4_000;
const MIN_REGULAR_WIDTH = 700;
const [CLEAR] = gradients.imageScrim;
const SCRIM_COLORS = [colors.imageOverlay, CLEAR, CLEAR, colors.imageOverlay] as const;

/** `pinned`: shown by a screen reader, whose user needs more than FADE_DELAY_MS to reach a control. */
type Visibility = 'shown' | 'hidden' | 'pinned';

/** Drawn over the picture. The buttons fade during playback; the timers and the exercise stay. */
export function LandscapeControls() {
  const { controller, isTouchLocked, castConnection } = usePlayer();
  const insets = useSafeAreaInsets();
  const isCompact = useWindowDimensions().width < MIN_REGULAR_WIDTH;
  const [visibility, setVisibility] = useState<Visibility>('shown');
  const [isTouching, setIsTouching] = useState(false);
  const isRunning = usePlayerState(
    ({ isPaused, status }) => !isPaused && (status === 'ready' || status === 'buffering'),
  );
  const canFade = isRunning && castConnection?.status !== 'connected';
  if (!canFade && visibility === 'hidden') setVisibility('shown');
  const isVisible = !isTouchLocked && visibility !== 'hidden';
  // The caption takes the space of the faded buttons, where it covers less of the coach.
  const isCaptionLowered = !isTouchLocked && !isVisible;

  useEffect(() => {
    if (!canFade || isTouching || visibility !== 'shown') return;
    const timer = setTimeout(() => setVisibility('hidden'), FADE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [canFade, isTouching, visibility]);

  const togglePinned = () => setVisibility(isVisible ? 'hidden' : 'pinned');

  const padding = {
    paddingHorizontal: Math.max(insets.left, insets.right, spacing.md),
    paddingTop: Math.max(insets.top, spacing.sm),
    paddingBottom: Math.max(insets.bottom, spacing.sm),
  };
  return (
    <View
      style={styles.fill}
      onTouchStart={() => setIsTouching(true)}
      onTouchEnd={() => setIsTouching(false)}
      onTouchCancel={() => setIsTouching(false)}
    >
      <LinearGradient
        colors={SCRIM_COLORS}
        locations={[0.05, 0.36, 0.55, 0.95]}
        style={StyleSheet.absoluteFill}
      />
      <Pressable
        role="button"
        aria-label={isVisible ? 'Hide controls' : 'Show controls'}
        accessibilityActions={[{ name: 'activate' }]}
        onAccessibilityAction={togglePinned}
        onAccessibilityTap={togglePinned}
        onPress={() => setVisibility(isVisible ? 'hidden' : 'shown')}
        style={StyleSheet.absoluteFill}
      />
      <View style={[styles.layout, padding]}>
        <View style={styles.row}>
          <FadingControls isVisible={isVisible} style={styles.close}>
            <CloseButton />
          </FadingControls>
          <View style={styles.exercise}>
            <CurrentExercise isCompact={isCompact} />
          </View>
          <FadingControls isVisible={isVisible} style={styles.tools}>
            <ToolButtons />
            <Button label="Finish" variant="secondary" size="small" onPress={controller.finish} />
          </FadingControls>
        </View>
        <View style={styles.middle}>
          {!isCaptionLowered && <CueCaption isCompact={isCompact} />}
          <PlaybackNotice />
        </View>
        <View style={styles.row}>
          <SessionTimer kind="elapsed" />
          <View style={styles.transport}>
            <FadingControls isVisible={isVisible} style={styles.transportButtons}>
              <TransportButtons playButtonSize={56} />
            </FadingControls>
            {isCaptionLowered && (
              <View style={styles.loweredCaption}>
                <CueCaption isCompact={isCompact} />
              </View>
            )}
          </View>
          <SessionTimer kind="remaining" />
        </View>
        <SeekBar isDisabled={!isVisible} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  layout: { flex: 1, pointerEvents: 'box-none' },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
  close: { width: sizes.touchTarget },
  exercise: { flex: 1, pointerEvents: 'none' },
  tools: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  middle: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  transport: { flex: 1, pointerEvents: 'box-none' },
  transportButtons: { alignSelf: 'center', width: '100%', maxWidth: 320 },
  loweredCaption: { position: 'absolute', bottom: 0, left: 0, right: 0, pointerEvents: 'none' },
});

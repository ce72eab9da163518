import { StyleSheet, View } from 'react-native';
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { colors, COMPACT_FONT_SCALE, radii, sizes, spacing } from '../../theme';
import { usePlayer } from './PlayerContext';

const UNLOCK_HOLD_MS = 1_500;

/** Covers the Player and absorbs every touch, except a long press on its button. */
export function TouchLock() {
  const { setTouchLocked } = usePlayer();
  const insets = useSafeAreaInsets();
  const holdPercent = useSharedValue(0);
  const fillStyle = useAnimatedStyle(() => ({ width: `${holdPercent.get()}%` }));
  const unlock = () => setTouchLocked(false);

  function startHold() {
    holdPercent.set(
      withTiming(100, { duration: UNLOCK_HOLD_MS, reduceMotion: ReduceMotion.Never }),
    );
  }

  return (
    <View
      accessibilityViewIsModal
      onStartShouldSetResponder={() => true}
      style={[styles.cover, { paddingBottom: insets.bottom + sizes.touchTarget }]}
    >
      <Touchable
        aria-label="Hold to unlock"
        delayLongPress={UNLOCK_HOLD_MS}
        onPressIn={startHold}
        onPressOut={() => holdPercent.set(0)}
        onLongPress={unlock}
        // VoiceOver's double tap calls onAccessibilityTap, and TalkBack's the action.
        onAccessibilityTap={unlock}
        accessibilityActions={[{ name: 'activate' }]}
        onAccessibilityAction={unlock}
        style={styles.button}
      >
        <Animated.View style={[styles.fill, fillStyle]} />
        <View style={styles.label}>
          <Icon name="lock-closed" size={18} color="accent" />
          <AppText variant="bodyStrong" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
            Hold to unlock
          </AppText>
        </View>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  cover: {
    ...StyleSheet.absoluteFill,
    zIndex: 2,
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
  button: {
    justifyContent: 'center',
    minHeight: sizes.input,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  fill: { position: 'absolute', top: 0, bottom: 0, left: 0, backgroundColor: colors.accentMuted },
  label: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
});

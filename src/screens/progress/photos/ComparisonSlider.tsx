import { useState } from 'react';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { Icon } from '../../../components/Icon';
import { describePhoto, type Comparison } from '../../../domain/photos';
import { colors, radii, sizes } from '../../../theme';
import { PhotoImage } from './PhotoImage';

const INITIAL_PERCENT = 50;
const STEP_PERCENT = 10;
const DRAG_THRESHOLD = 4;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** Shows `before` left of a draggable divider and `after` right of it. */
export function ComparisonSlider({ before, after }: Comparison) {
  const [width, setWidth] = useState(0);
  // The shared value follows the finger on the UI thread; screen readers get the settled value.
  const percent = useSharedValue(INITIAL_PERCENT);
  const [settledPercent, setSettledPercent] = useState(INITIAL_PERCENT);

  function moveDivider({ x }: { x: number }) {
    'worklet';
    percent.set(clamp((x / width) * 100, 0, 100));
  }

  function settleDivider() {
    'worklet';
    scheduleOnRN(setSettledPercent, Math.round(percent.get()));
  }

  const gesture = Gesture.Race(
    Gesture.Pan()
      .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
      .onUpdate(moveDivider)
      .onEnd(settleDivider),
    Gesture.Tap().maxDistance(DRAG_THRESHOLD).onStart(moveDivider).onEnd(settleDivider),
  );

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent) {
    const step = nativeEvent.actionName === 'increment' ? STEP_PERCENT : -STEP_PERCENT;
    const nextPercent = clamp(settledPercent + step, 0, 100);
    percent.set(nextPercent);
    setSettledPercent(nextPercent);
  }

  // The clipping view moves while its image moves back, so a drag needs no layout pass.
  const shiftStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (percent.get() / 100) * width }],
  }));
  const counterShiftStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (-percent.get() / 100) * width }],
  }));

  return (
    <GestureDetector gesture={gesture}>
      <View
        collapsable={false}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        style={styles.frame}
      >
        <PhotoImage photo={before} size="full" label={describePhoto(before)} style={styles.fill} />
        <Animated.View style={[StyleSheet.absoluteFill, styles.clip, shiftStyle]}>
          <Animated.View style={[styles.fill, counterShiftStyle]}>
            <PhotoImage
              photo={after}
              size="full"
              label={describePhoto(after)}
              style={styles.fill}
            />
          </Animated.View>
        </Animated.View>
        <Animated.View style={[styles.divider, shiftStyle]}>
          <View
            accessible
            // iOS gives role="slider" no adjustable trait.
            accessibilityRole="adjustable"
            aria-label="Divider between the two photos"
            aria-valuemin={0}
            aria-valuemax={100}
            aria-valuenow={settledPercent}
            accessibilityActions={ACCESSIBILITY_ACTIONS}
            onAccessibilityAction={handleAccessibilityAction}
            style={styles.handle}
          >
            <Icon name="swap-horizontal" size={22} color="onAccent" />
          </View>
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, borderRadius: radii.md, overflow: 'hidden' },
  fill: { flex: 1 },
  clip: { overflow: 'hidden' },
  divider: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: -1,
    width: 2,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.text,
  },
  handle: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.text,
  },
});

import { useEffect, type ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';

import { durations } from '../theme';

const STAGGER_MS = 50;
const MAX_STAGGER_INDEX = 6;
const TRAVEL = 12;

interface FadeInProps {
  children: ReactNode;
  /** Position among siblings that fade in one after another. */
  index?: number;
  style?: StyleProp<ViewStyle>;
}

/** Reanimated skips the animation when the system asks for reduced motion. */
export function FadeIn({ children, index = 0, style }: FadeInProps) {
  const progress = useSharedValue(0);
  useEffect(() => {
    const delayMs = Math.min(index, MAX_STAGGER_INDEX) * STAGGER_MS;
    progress.set(withDelay(delayMs, withTiming(1, { duration: durations.normal })));
  }, [index, progress]);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * TRAVEL }],
  }));
  return <Animated.View style={[style, animatedStyle]}>{children}</Animated.View>;
}

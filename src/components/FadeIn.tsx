import { useLayoutEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo, Animated, type StyleProp, type ViewStyle } from 'react-native';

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

/** Uses React Native's Animated, so that Home's first frame does not wait for Reanimated to load. */
export function FadeIn({ children, index = 0, style }: FadeInProps) {
  const [progress] = useState(() => new Animated.Value(0));
  useLayoutEffect(() => {
    let isMounted = true;
    void AccessibilityInfo.isReduceMotionEnabled().then((isMotionReduced) => {
      if (!isMounted) return;
      Animated.timing(progress, {
        toValue: 1,
        delay: isMotionReduced ? 0 : Math.min(index, MAX_STAGGER_INDEX) * STAGGER_MS,
        duration: isMotionReduced ? 0 : durations.normal,
        useNativeDriver: true,
      }).start();
    });
    return () => {
      isMounted = false;
    };
  }, [index, progress]);
  const translateY = progress.interpolate({ inputRange: [0, 1], outputRange: [TRAVEL, 0] });
  return (
    <Animated.View style={[style, { opacity: progress, transform: [{ translateY }] }]}>
      {children}
    </Animated.View>
  );
}

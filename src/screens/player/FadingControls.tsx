import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { durations } from '../../theme';

interface FadingControlsProps {
  isVisible: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Hidden controls keep their space, and receive neither touches nor screen reader focus. */
export function FadingControls({ isVisible, style, children }: FadingControlsProps) {
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isVisible ? 1 : 0, { duration: durations.normal }),
  }));
  return (
    <Animated.View
      aria-hidden={!isVisible}
      style={[style, fadeStyle, isVisible ? styles.visible : styles.hidden]}
    >
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  visible: { pointerEvents: 'box-none' },
  hidden: { pointerEvents: 'none' },
});

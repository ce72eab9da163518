import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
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
    <View aria-hidden={!isVisible} style={!isVisible && styles.hidden}>
      <Animated.View style={[style, fadeStyle]}>{children}</Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  hidden: { pointerEvents: 'none' },
});

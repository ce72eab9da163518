import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { durations } from '../../theme';

interface FadingControlsProps {
  isVisible: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Hidden controls keep their height, and are unmounted so that no keyboard can focus them. */
export function FadingControls({ isVisible, style, children }: FadingControlsProps) {
  const [isMounted, setIsMounted] = useState(isVisible);
  const [height, setHeight] = useState(0);
  if (isVisible && !isMounted) setIsMounted(true);

  useEffect(() => {
    if (isVisible) return;
    const timer = setTimeout(() => setIsMounted(false), durations.normal);
    return () => clearTimeout(timer);
  }, [isVisible]);

  const fadeStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isVisible ? 1 : 0, { duration: durations.normal }),
  }));
  return (
    <View
      aria-hidden={!isVisible}
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      style={!isVisible && [styles.hidden, { minHeight: height }]}
    >
      <Animated.View style={[style, fadeStyle]}>{isMounted && children}</Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  hidden: { pointerEvents: 'none' },
});

import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { durations } from '../theme';

/** Animates its height to that of its children. */
export function AnimatedHeight({ children }: PropsWithChildren) {
  const height = useSharedValue(0);
  const heightStyle = useAnimatedStyle(() => ({ height: height.get() }));
  return (
    <Animated.View style={[styles.container, heightStyle]}>
      <View
        style={styles.content}
        onLayout={({ nativeEvent }) =>
          height.set(withTiming(nativeEvent.layout.height, { duration: durations.normal }))
        }
      >
        {children}
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  container: { overflow: 'hidden' },
  content: { position: 'absolute', top: 0, left: 0, right: 0 },
});

import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { colors, durations, radii } from '../theme';
import { SettingsRow, type SettingsRowProps } from './SettingsRow';

const THUMB_TRAVEL = 20;

interface SwitchRowProps extends Pick<
  SettingsRowProps,
  'label' | 'icon' | 'description' | 'isDisabled'
> {
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the switch, so that it can be toggled with one thumb. */
export function SwitchRow({ value, onChange, ...rowProps }: SwitchRowProps) {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: durations.fast }) }],
  }));
  return (
    <SettingsRow
      {...rowProps}
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={
        <View style={[styles.track, value && styles.trackOn]}>
          <Animated.View style={[styles.thumb, thumbStyle]} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  track: { width: 50, padding: 2, borderRadius: radii.pill, backgroundColor: colors.switchTrack },
  trackOn: { backgroundColor: colors.accent },
  thumb: { width: 26, height: 26, borderRadius: radii.pill, backgroundColor: colors.text },
});

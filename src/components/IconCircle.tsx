import { StyleSheet, View } from 'react-native';

import { radii, tints, type Tone } from '../theme';
import { Icon, type IconName } from './Icon';

interface IconCircleProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export function IconCircle({ icon, tone = 'accent', size = 40 }: IconCircleProps) {
  return (
    <View style={[styles.circle, { width: size, height: size, backgroundColor: tints[tone] }]}>
      <Icon name={icon} size={size / 2} color={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
});

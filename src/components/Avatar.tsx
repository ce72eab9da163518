import { StyleSheet, View } from 'react-native';

import { radii, tints, type Tone } from '../theme';
import { AppText } from './AppText';

const NAME_TONES: Tone[] = ['pink', 'information', 'warning', 'violet', 'error'];

function getNameTone(name: string): Tone {
  const hash = [...name].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return NAME_TONES[hash % NAME_TONES.length] ?? 'accent';
}

interface AvatarProps {
  name: string;
  size?: number;
  /** Derived from `name` by default. */
  tone?: Tone;
}

export function Avatar({ name, size = 40, tone = getNameTone(name) }: AvatarProps) {
  const [initial = '–'] = name.trim();
  return (
    <View
      aria-hidden
      style={[styles.avatar, { width: size, height: size, backgroundColor: tints[tone] }]}
    >
      <AppText variant={size > 48 ? 'heading' : 'bodyStrong'} color={tone} allowFontScaling={false}>
        {initial.toUpperCase()}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
});

import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { gradients, spacing } from '../theme';
import { AppText } from './AppText';

const FADE_HEIGHT = 48;
const [CLEAR, SCRIM_TOP, SCRIM_BOTTOM] = gradients.imageScrim;

interface ImageCaptionProps {
  overline?: string;
  title: string;
  detail: string;
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** Text along the bottom edge of a Thumbnail, on a scrim that grows with the text. */
export function ImageCaption({ overline, title, detail, children, style }: ImageCaptionProps) {
  return (
    <View style={[styles.caption, style]}>
      <View style={StyleSheet.absoluteFill}>
        <LinearGradient colors={[CLEAR, SCRIM_TOP]} style={styles.fade} />
        <LinearGradient colors={[SCRIM_TOP, SCRIM_BOTTOM]} style={styles.scrim} />
      </View>
      {overline ? (
        <AppText variant="overline" color="accent">
          {overline}
        </AppText>
      ) : null}
      <AppText variant="subheading">{title}</AppText>
      <AppText variant="caption" color="body">
        {detail}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  caption: { gap: spacing.xxs, padding: spacing.md, paddingTop: FADE_HEIGHT },
  fade: { height: FADE_HEIGHT },
  scrim: { flex: 1 },
});

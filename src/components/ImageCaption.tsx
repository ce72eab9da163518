import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { gradients, spacing } from '../theme';
import { AppText } from './AppText';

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
      <LinearGradient
        colors={gradients.imageScrim}
        locations={[0, 0.4, 1]}
        style={StyleSheet.absoluteFill}
      />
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
  caption: { gap: spacing.xxs, padding: spacing.md, paddingTop: 2 * spacing.xl },
});

import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { HERO_HEIGHT_RATIO } from '../hooks/useHeroScroll';
import { gradients, spacing } from '../theme';
import { Thumbnail, type ImageSourceProps } from './Thumbnail';

const TEXT_OVERLAP = 36;

interface HeroImageProps extends ImageSourceProps {
  /** Image height as a fraction of the window height. */
  heightRatio?: number;
  /** Title text, which starts on the image's faded edge. */
  children?: ReactNode;
}

export function HeroImage({
  url,
  illustration,
  heightRatio = HERO_HEIGHT_RATIO,
  children,
}: HeroImageProps) {
  const height = Math.round(useWindowDimensions().height * heightRatio);
  return (
    <View>
      <Thumbnail url={url} illustration={illustration} style={[styles.image, { height }]}>
        <LinearGradient colors={gradients.heroFade} locations={[0, 0.7, 1]} style={styles.fade} />
      </Thumbnail>
      <LinearGradient colors={gradients.heroEdge} style={[styles.edge, { top: height - 1 }]} />
      {children ? <View style={styles.text}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  image: { borderRadius: 0 },
  fade: { position: 'absolute', left: 0, right: 0, bottom: 0, height: 120 },
  edge: { position: 'absolute', left: 0, right: 0, height: 80, pointerEvents: 'none' },
  text: {
    marginTop: -TEXT_OVERLAP,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.sm,
    gap: spacing.xxs,
  },
});

import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { HERO_HEIGHT_RATIO } from '../hooks/useHeroScroll';
import { gradients, spacing } from '../theme';
import { Thumbnail, type ImageSourceProps } from './Thumbnail';

const TEXT_OVERLAP = 36;
const FADE_HEIGHT = 120;
/** Keeps the heads in view when a short hero crops the picture. */
const CONTENT_POSITION = { left: '50%', top: '15%' } as const;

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
  const insets = useSafeAreaInsets();
  return (
    <View>
      <Thumbnail
        url={url}
        illustration={illustration}
        contentPosition={CONTENT_POSITION}
        style={[styles.image, { height }]}
      >
        <LinearGradient colors={gradients.statusBarScrim} style={{ height: insets.top * 1.5 }} />
        <LinearGradient
          colors={gradients.heroFade}
          locations={[0, 0.7, 1]}
          style={[styles.fade, { height: Math.min(FADE_HEIGHT, height / 2) }]}
        />
      </Thumbnail>
      <LinearGradient colors={gradients.heroEdge} style={[styles.edge, { top: height - 1 }]} />
      {children ? <View style={styles.text}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  image: { borderRadius: 0 },
  fade: { position: 'absolute', left: 0, right: 0, bottom: 0 },
  edge: { position: 'absolute', left: 0, right: 0, height: 80, pointerEvents: 'none' },
  text: {
    marginTop: -TEXT_OVERLAP,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.sm,
    gap: spacing.xxs,
  },
});

import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { HERO_HEIGHT_RATIO } from '../hooks/useHeroScroll';
import { radii, spacing } from '../theme';
import { ScreenHeader } from './ScreenHeader';
import { ScrollScreen } from './ScrollScreen';
import { Skeleton, SkeletonGroup } from './Skeleton';

/** The loading state of a screen that starts with a HeroImage. */
export function HeroSkeletonScreen() {
  const heroHeight = useWindowDimensions().height * HERO_HEIGHT_RATIO;
  const hero = (
    <SkeletonGroup>
      <Skeleton height={heroHeight} radius={0} />
      <View style={styles.content}>
        <Skeleton width="70%" height={28} />
        <Skeleton width="50%" height={16} />
        <Skeleton height={70} radius={radii.md} />
        <Skeleton height={96} radius={radii.md} />
      </View>
    </SkeletonGroup>
  );
  return (
    <ScrollScreen header={<ScreenHeader isOverImage />} hero={hero}>
      {null}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: spacing.gutter },
});

import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '../../components/AppText';
import { HeroImage } from '../../components/HeroImage';
import { Thumbnail } from '../../components/Thumbnail';
import { useIsShortScreen } from '../../hooks/useIsShortScreen';
import { radii, spacing } from '../../theme';

/** A short screen shows the whole picture at a small size, which leaves room for the price. */
export function PaywallHero({ title }: { title: string }) {
  const insets = useSafeAreaInsets();
  if (useIsShortScreen()) {
    return (
      <View style={[styles.compact, { marginTop: insets.top }]}>
        <Thumbnail illustration="warrior" style={styles.image} />
        <AppText variant="heading" role="heading" align="center">
          {title}
        </AppText>
      </View>
    );
  }
  return (
    <HeroImage illustration="warrior" heightRatio={0.34}>
      <AppText variant="title" role="heading">
        {title}
      </AppText>
    </HeroImage>
  );
}

const styles = StyleSheet.create({
  compact: {
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
  },
  image: { width: 148, aspectRatio: 4 / 3, borderRadius: radii.md },
});

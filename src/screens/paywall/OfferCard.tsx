import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Skeleton, SkeletonGroup } from '../../components/Skeleton';
import { formatPrice } from '../../domain/membership';
import type { Offer } from '../../domain/models';
import type { CachedResource } from '../../hooks/useCachedResource';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { colors, radii, spacing } from '../../theme';

export function OfferCard({ offer, detail }: { offer: CachedResource<Offer>; detail: string }) {
  const hasLargeText = useHasLargeText();
  const cardStyle = [styles.card, !hasLargeText && styles.row];
  if (offer.isLoading) {
    return (
      <SkeletonGroup>
        <Skeleton height={72} radius={radii.md} />
      </SkeletonGroup>
    );
  }
  if (!offer.data) {
    return (
      <Card style={cardStyle}>
        <AppText color="body" style={styles.text}>
          We couldn’t load the price.
        </AppText>
        <Button
          label="Retry"
          variant="tinted"
          size="small"
          isLoading={offer.isRefreshing}
          onPress={offer.refresh}
        />
      </Card>
    );
  }
  return (
    <Card variant="hero" style={[cardStyle, styles.highlighted]}>
      <View style={styles.text}>
        <AppText variant="bodyStrong">Monthly</AppText>
        <AppText variant="caption" color="body">
          {detail}
        </AppText>
      </View>
      <AppText variant="title" style={styles.price}>
        {formatPrice(offer.data)}
        <AppText variant="caption" color="body">
          {` / ${offer.data.period}`}
        </AppText>
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center' },
  price: { flexShrink: 0 },
  highlighted: { borderColor: colors.accent },
  text: { flexGrow: 1, flexShrink: 1 },
});

import { useMemo, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Badge } from '../../components/Badge';
import { Chip } from '../../components/Chip';
import { EmptyState } from '../../components/EmptyState';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScrollScreen } from '../../components/ScrollScreen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { formatShortDate } from '../../domain/dateFormats';
import { listOptions } from '../../domain/labels';
import {
  describePhoto,
  getDefaultComparison,
  type Comparison,
  type GalleryPhoto,
} from '../../domain/photos';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { useNow } from '../../hooks/useNow';
import { useGalleryPhotos } from '../../hooks/usePhotos';
import type { StackScreenProps } from '../../navigation/types';
import { radii, spacing } from '../../theme';
import { ComparisonSlider } from './photos/ComparisonSlider';
import { PhotoImage } from './photos/PhotoImage';
import { PhotoStrip } from './photos/PhotoStrip';

type Side = keyof Comparison;

const MODE_LABELS = { sideBySide: 'Side by side', slider: 'Slider' };
const SIDE_LABELS: Record<Side, string> = { before: 'Before', after: 'After' };
const MODE_OPTIONS = listOptions(MODE_LABELS);
const SIDE_OPTIONS = listOptions(SIDE_LABELS);

export function PhotoComparisonScreen({ navigation }: StackScreenProps<'PhotoComparison'>) {
  const photos = useGalleryPhotos();
  const defaults = useMemo(() => getDefaultComparison(photos ?? []), [photos]);
  return (
    <ScrollScreen header={<ScreenHeader title="Compare" />}>
      {photos && defaults ? (
        <PhotoComparison photos={photos} defaults={defaults} />
      ) : (
        <EmptyState
          illustration="balance"
          title="Nothing to compare yet"
          message="Add photos on two different dates to see them together."
          action={{ label: 'Go back', onPress: navigation.goBack }}
        />
      )}
    </ScrollScreen>
  );
}

function PhotoComparison({ photos, defaults }: { photos: GalleryPhoto[]; defaults: Comparison }) {
  const now = useNow();
  // At least a portrait photo's 3:4, so that a short screen scrolls instead of cropping the head.
  const sliderHeight = ((useWindowDimensions().width - 2 * spacing.gutter) * 4) / 3;
  const flexBasis = useHasLargeText() ? '100%' : '40%';
  const [mode, setMode] = useState<keyof typeof MODE_LABELS>('sideBySide');
  const [activeSide, setActiveSide] = useState<Side>('before');
  const [chosenIds, setChosenIds] = useState<Partial<Record<Side, string>>>({});
  const oldestFirst = useMemo(() => [...photos].reverse(), [photos]);
  const getPhoto = (side: Side) =>
    photos.find(({ id }) => id === chosenIds[side]) ?? defaults[side];

  return (
    <>
      <SegmentedControl label="Layout" options={MODE_OPTIONS} value={mode} onChange={setMode} />
      <View style={[styles.comparison, mode === 'slider' && { minHeight: sliderHeight }]}>
        {mode === 'slider' ? (
          <ComparisonSlider before={getPhoto('before')} after={getPhoto('after')} />
        ) : (
          SIDE_OPTIONS.map(({ value: side, label }) => (
            <View key={side} style={styles.half}>
              <PhotoImage
                photo={getPhoto(side)}
                size="full"
                label={describePhoto(getPhoto(side))}
                style={styles.image}
              />
              <Badge tone="overlay" label={label} style={styles.badge} />
            </View>
          ))
        )}
      </View>
      <View role="radiogroup" aria-label="Photo to change" style={styles.sides}>
        {SIDE_OPTIONS.map(({ value: side, label }) => {
          const date = formatShortDate(getPhoto(side).date, now);
          return (
            <Chip
              key={side}
              label={date}
              accessibilityLabel={`${label}, ${date}`}
              icon="calendar-outline"
              isSelected={side === activeSide}
              onPress={() => setActiveSide(side)}
              style={[styles.side, { flexBasis }]}
            />
          );
        })}
      </View>
      <PhotoStrip
        key={activeSide}
        label={`${SIDE_LABELS[activeSide]} photo`}
        photos={oldestFirst}
        selectedId={getPhoto(activeSide).id}
        onSelect={(photoId) => setChosenIds({ ...chosenIds, [activeSide]: photoId })}
      />
    </>
  );
}

const styles = StyleSheet.create({
  comparison: { flexGrow: 1, minHeight: 220, flexDirection: 'row', gap: spacing.xs },
  half: { flex: 1, alignSelf: 'center', aspectRatio: 9 / 16 },
  image: { flex: 1, borderRadius: radii.md },
  badge: { position: 'absolute', top: spacing.xs, left: spacing.xs },
  sides: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  side: { flexGrow: 1 },
});

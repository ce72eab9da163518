import { FlatList, StyleSheet, useWindowDimensions } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Touchable } from '../../../components/Touchable';
import { formatShortDate } from '../../../domain/dateFormats';
import { describePhoto, POSE_LABELS, type GalleryPhoto } from '../../../domain/photos';
import { useNow } from '../../../hooks/useNow';
import { colors, COMPACT_FONT_SCALE, radii, spacing } from '../../../theme';
import { PhotoImage } from './PhotoImage';

const ITEM_WIDTH = 86;

interface PhotoStripProps {
  label: string;
  photos: GalleryPhoto[];
  selectedId: string;
  onSelect: (photoId: string) => void;
}

/** A horizontal chooser that opens with the selected photo in view. */
export function PhotoStrip({ label, photos, selectedId, onSelect }: PhotoStripProps) {
  const now = useNow();
  const visibleCount = Math.floor(useWindowDimensions().width / ITEM_WIDTH);
  const selectedIndex = photos.findIndex(({ id }) => id === selectedId);
  const firstIndex = Math.max(0, Math.min(selectedIndex - 1, photos.length - visibleCount));

  return (
    <FlatList
      horizontal
      role="radiogroup"
      aria-label={label}
      data={photos}
      keyExtractor={({ id }) => id}
      getItemLayout={(_, index) => ({ index, length: ITEM_WIDTH, offset: index * ITEM_WIDTH })}
      initialScrollIndex={firstIndex}
      initialNumToRender={visibleCount + 1}
      windowSize={3}
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.content}
      renderItem={({ item: photo }) => {
        const isSelected = photo.id === selectedId;
        return (
          <Touchable
            role="radio"
            aria-label={describePhoto(photo)}
            aria-checked={isSelected}
            onPress={() => onSelect(photo.id)}
            style={styles.item}
          >
            <PhotoImage
              photo={photo}
              size="list"
              style={[styles.image, isSelected && styles.selectedImage]}
            />
            <AppText
              variant="small"
              align="center"
              color={isSelected ? 'accent' : 'muted'}
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            >
              {`${formatShortDate(photo.date, now)}\n${POSE_LABELS[photo.pose]}`}
            </AppText>
          </Touchable>
        );
      }}
    />
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.gutter },
  content: { paddingHorizontal: spacing.md },
  item: { width: ITEM_WIDTH, alignItems: 'center', gap: spacing.xxs },
  image: { width: ITEM_WIDTH - spacing.sm, aspectRatio: 1, borderRadius: radii.sm },
  selectedImage: { borderWidth: 2, borderColor: colors.accent },
});

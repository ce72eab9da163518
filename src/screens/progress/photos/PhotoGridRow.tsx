import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Badge } from '../../../components/Badge';
import { Touchable } from '../../../components/Touchable';
import { formatLongDate } from '../../../domain/dateFormats';
import {
  describePhoto,
  POSE_LABELS,
  type GalleryPhoto,
  type PhotoRow,
} from '../../../domain/photos';
import { radii, spacing } from '../../../theme';
import { PhotoImage } from './PhotoImage';
import { useUploadState } from './useUploadState';

export const GRID_COLUMN_COUNT = 3;

export const PhotoGridRow = memo(function PhotoGridRow({ row }: { row: PhotoRow }) {
  return (
    <View style={styles.row}>
      {row.isFirstOfDate && (
        <AppText variant="bodyStrong" role="heading" style={styles.date}>
          {formatLongDate(row.date)}
        </AppText>
      )}
      <View style={styles.tiles}>
        {Array.from({ length: GRID_COLUMN_COUNT }, (_, index) => {
          const photo = row.photos[index];
          if (!photo) return <View key={index} style={styles.tile} />;
          return <PhotoTile key={photo.id} photo={photo} />;
        })}
      </View>
    </View>
  );
});

function PhotoTile({ photo }: { photo: GalleryPhoto }) {
  const navigation = useNavigation();
  const upload = useUploadState(photo);
  return (
    <Touchable
      aria-label={upload ? `${describePhoto(photo)}, ${upload.label}` : describePhoto(photo)}
      onPress={() => navigation.navigate('Photo', { photoId: photo.id })}
      style={styles.tile}
    >
      <PhotoImage photo={photo} size="list" style={styles.image} />
      <Badge tone="overlay" label={POSE_LABELS[photo.pose]} style={styles.pose} />
      {upload && (
        <Badge tone="overlay" label={upload.label} icon={upload.icon} style={styles.upload} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.sm, marginTop: spacing.xs },
  date: { marginTop: spacing.sm },
  tiles: { flexDirection: 'row', gap: spacing.xs },
  tile: { flex: 1, aspectRatio: 3 / 4 },
  image: { flex: 1, borderRadius: radii.sm },
  pose: { position: 'absolute', left: spacing.xs, bottom: spacing.xs },
  upload: { position: 'absolute', left: spacing.xs, top: spacing.xs },
});

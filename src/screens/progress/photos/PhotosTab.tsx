import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { groupPhotoRows, hasTwoDates } from '../../../domain/photos';
import { useHasLargeText } from '../../../hooks/useHasLargeText';
import { useGalleryPhotos, usePhotoRefreshQuery } from '../../../hooks/usePhotos';
import { spacing } from '../../../theme';
import { ProgressList } from '../ProgressList';
import { GRID_COLUMN_COUNT, PhotoGridRow } from './PhotoGridRow';
import { PhotosPlaceholder } from './PhotosPlaceholder';
import { PrivacyNote } from './PrivacyNote';

export function PhotosTab({ onAdd }: { onAdd: () => void }) {
  const navigation = useNavigation();
  const photos = useGalleryPhotos();
  const refreshQuery = usePhotoRefreshQuery();
  const hasLargeText = useHasLargeText();
  const rows = useMemo(() => groupPhotoRows(photos ?? [], GRID_COLUMN_COUNT), [photos]);

  const header = (
    <View style={[styles.header, !hasLargeText && styles.headerRow]}>
      <PrivacyNote />
      {photos && hasTwoDates(photos) && (
        <Button
          variant="tinted"
          size="small"
          icon="git-compare-outline"
          label="Compare"
          onPress={() => navigation.navigate('PhotoComparison')}
        />
      )}
    </View>
  );

  return (
    <ProgressList
      data={rows}
      initialNumToRender={3}
      maxToRenderPerBatch={2}
      keyExtractor={(row) => row.photos[0]?.id ?? row.date}
      renderItem={({ item }) => <PhotoGridRow row={item} />}
      ListHeaderComponent={rows.length > 0 ? header : null}
      ListEmptyComponent={
        photos ? (
          <EmptyState
            illustration="balance"
            title="No photos yet"
            message="Add one today and compare it later. Only you can see your photos."
            action={{ label: 'Add my first photo', variant: 'primary', onPress: onAdd }}
          />
        ) : (
          <PhotosPlaceholder refreshQuery={refreshQuery} />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm },
  headerRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});

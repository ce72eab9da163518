import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { PinnedActions } from '../../components/PinnedActions';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScrollScreen } from '../../components/ScrollScreen';
import { useDialog } from '../../context/DialogContext';
import { useToast } from '../../context/ToastContext';
import { formatLongDate } from '../../domain/dateFormats';
import { describePhoto, POSE_LABELS, type GalleryPhoto } from '../../domain/photos';
import { useAttemptSave } from '../../hooks/useAttemptSave';
import { useLiveRegionAnnouncement } from '../../hooks/useLiveRegionAnnouncement';
import { useDeletePhotoMutation, useGalleryPhotos } from '../../hooks/usePhotos';
import type { StackScreenProps } from '../../navigation/types';
import { radii, spacing } from '../../theme';
import { PhotoImage } from './photos/PhotoImage';
import { useUploadState } from './photos/useUploadState';

export function PhotoScreen({ route, navigation }: StackScreenProps<'Photo'>) {
  const { photoId } = route.params;
  const { confirm } = useDialog();
  const { showToast } = useToast();
  const attemptSave = useAttemptSave();
  const deletePhoto = useDeletePhotoMutation();
  const photos = useGalleryPhotos() ?? [];
  const index = photos.findIndex(({ id }) => id === photoId);
  const photo = photos[index];
  useLiveRegionAnnouncement(photo && describePhoto(photo));

  async function confirmDeletion() {
    const isConfirmed = await confirm({
      title: 'Delete this photo?',
      message: 'It will be removed from your account. This can’t be undone.',
      icon: 'trash-outline',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed || !(await attemptSave(() => deletePhoto.mutateAsync(photoId)))) return;
    showToast({ message: 'Photo deleted' });
    navigation.goBack();
  }

  if (!photo) {
    return (
      <ScrollScreen header={<ScreenHeader title="Photo" />}>
        {deletePhoto.isIdle && (
          <EmptyState
            title="This photo is no longer here"
            message="It may have been deleted on another phone."
            action={{ label: 'Go back', onPress: navigation.goBack }}
          />
        )}
      </ScrollScreen>
    );
  }

  const getStepProps = (target: GalleryPhoto | undefined) => ({
    isDisabled: !target,
    onPress: () => navigation.setParams({ photoId: target?.id }),
  });
  const deleteButton = (
    <IconButton icon="trash-outline" label="Delete photo" onPress={confirmDeletion} />
  );

  return (
    <ScrollScreen
      header={<ScreenHeader title={formatLongDate(photo.date)} right={deleteButton} />}
      footer={
        <PinnedActions>
          <View style={styles.pager}>
            <IconButton
              icon="chevron-back"
              label="Previous photo"
              {...getStepProps(photos[index - 1])}
            />
            <View aria-live="polite" style={styles.position}>
              <AppText variant="bodyStrong">{POSE_LABELS[photo.pose]}</AppText>
              <AppText variant="caption">{`${index + 1} of ${photos.length}`}</AppText>
            </View>
            <IconButton
              icon="chevron-forward"
              label="Next photo"
              {...getStepProps(photos[index + 1])}
            />
          </View>
        </PinnedActions>
      }
    >
      <PhotoImage
        photo={photo}
        size="full"
        contentFit="contain"
        label={describePhoto(photo)}
        style={styles.image}
      />
      <UploadMessage photo={photo} />
    </ScrollScreen>
  );
}

function UploadMessage({ photo }: { photo: GalleryPhoto }) {
  const upload = useUploadState(photo);
  if (!upload) return null;
  return (
    <AppText
      variant="caption"
      color={photo.status === 'rejected' ? 'error' : 'muted'}
      align="center"
    >
      {upload.message}
    </AppText>
  );
}

const styles = StyleSheet.create({
  image: { flexGrow: 1, minHeight: 240, borderRadius: radii.md },
  pager: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  position: { flex: 1, alignItems: 'center' },
});

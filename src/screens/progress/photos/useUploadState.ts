import type { IconName } from '../../../components/Icon';
import type { GalleryPhoto } from '../../../domain/photos';
import { useIsUploadingPhotos } from '../../../hooks/usePhotoUploads';

interface UploadState {
  label: string;
  icon: IconName;
  message: string;
}

/** How to show the upload of `photo`; null once it is uploaded. */
export function useUploadState(photo: GalleryPhoto): UploadState | null {
  const isUploading = useIsUploadingPhotos();
  if (photo.status === 'uploaded') return null;
  if (photo.rejection !== null) {
    const message = `${photo.rejection} Delete it and add it again.`;
    return { label: 'Failed', icon: 'alert-circle', message };
  }
  return isUploading
    ? { label: 'Sending', icon: 'cloud-upload', message: 'Saving to your account…' }
    : {
        label: 'Waiting',
        icon: 'time',
        message: 'Saved on this phone. It will upload when Fernwell can connect.',
      };
}

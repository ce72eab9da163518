import { useMutation, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useRequiredAccount } from '../context/AuthContext';
import { useServices } from '../context/ServicesContext';
import { mergePhotos, type GalleryPhoto, type PhotoDetails } from '../domain/photos';
import {
  PHOTO_DELETIONS,
  PHOTO_UPLOADS,
  queuePhotoDeletion,
  queuePhotoUpload,
  refreshUploadedPhotos,
  UPLOADED_PHOTOS,
} from '../services/photos/photoQueue';
import { useDocumentQuery, useDocumentsQuery } from './useDocuments';
import { useLiveEvents } from './useLiveEvents';
import { useRestartPhotoUploads } from './usePhotoUploads';

/**
 * The uploaded and queued photos that this phone knows, latest first. Undefined while they are
 * being read, and while there is none and the server's list has never been fetched.
 */
export function useGalleryPhotos(): GalleryPhoto[] | undefined {
  const uploadedPhotos = useDocumentQuery(UPLOADED_PHOTOS).data;
  const uploads = useDocumentsQuery(PHOTO_UPLOADS).data;
  const deletedIds = useDocumentsQuery(PHOTO_DELETIONS).data;
  return useMemo(() => {
    if (uploadedPhotos === undefined || !uploads || !deletedIds) return undefined;
    if (uploadedPhotos === null && uploads.length === 0) return undefined;
    return mergePhotos(uploadedPhotos ?? [], uploads, deletedIds);
  }, [uploadedPhotos, uploads, deletedIds]);
}

/** Refreshes the server's list on mount, on foreground, on reconnection and on a live event. */
export function usePhotoRefreshQuery() {
  const account = useRequiredAccount();
  const query = useQuery({
    queryKey: ['refresh', UPLOADED_PHOTOS.name],
    async queryFn() {
      await refreshUploadedPhotos(account);
      return null;
    },
  });
  useLiveEvents(({ type }) => {
    if (type === 'photosChanged' || type === 'ready') void query.refetch();
  });
  return query;
}

/** `data` is the URI of a queued photo's file, or null when the file is missing. */
export function usePhotoFileQuery(photoId: string) {
  const { photoFiles } = useServices();
  const { user } = useRequiredAccount();
  return useQuery({
    queryKey: ['photoFile', photoId],
    queryFn: () => photoFiles.getUri(user.id, photoId),
    staleTime: Infinity,
  });
}

export function useAddPhotoMutation() {
  const services = useServices();
  const account = useRequiredAccount();
  return useMutation({
    mutationFn: ({ sourceUri, ...details }: PhotoDetails & { sourceUri: string }) =>
      queuePhotoUpload(services, account, details, sourceUri),
    onSuccess: useRestartPhotoUploads(),
  });
}

export function useDeletePhotoMutation() {
  const services = useServices();
  const account = useRequiredAccount();
  return useMutation({
    mutationFn: (photoId: string) => queuePhotoDeletion(services, account, photoId),
    onSuccess: useRestartPhotoUploads(),
  });
}

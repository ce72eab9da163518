import { queryOptions, useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';

import { requireAccount, useAccount } from '../context/AuthContext';
import { useServices } from '../context/ServicesContext';
import { PHOTO_DELETIONS, PHOTO_UPLOADS, uploadQueuedPhotos } from '../services/photos/photoQueue';
import { restartQueries } from './localQueries';
import { useDocumentsQuery } from './useDocuments';

const UPLOADS_KEY = ['photoUploads'];

/** The queue runs as a query, for react-query's backoff and its foreground and reconnection triggers. */
function useUploadOptions() {
  const services = useServices();
  const account = useAccount();
  return queryOptions({
    queryKey: UPLOADS_KEY,
    async queryFn() {
      await uploadQueuedPhotos(services, requireAccount(account));
      return null;
    },
    networkMode: 'online',
    retry: true,
  });
}

/** Mounted once: sends the photo queue on start, on foreground and on reconnection. */
export function usePhotoUploads(): void {
  useQuery({ ...useUploadOptions(), notifyOnChangeProps: [] });
}

/** Returns a function that sends the queue at once, without waiting for the backoff. */
export function useRestartPhotoUploads(): () => void {
  const queryClient = useQueryClient();
  return useCallback(() => void restartQueries(queryClient, UPLOADS_KEY), [queryClient]);
}

/** False while the queue waits for a connection or is being retried after a failure. */
export function useIsUploadingPhotos(): boolean {
  const { isFetching, failureCount } = useQuery({ ...useUploadOptions(), enabled: false });
  return isFetching && failureCount === 0;
}

/** The uploads and deletions that wait to be sent. */
export function useQueuedPhotoCount(): number {
  const { data: uploads = [] } = useDocumentsQuery(PHOTO_UPLOADS);
  const { data: deletedIds = [] } = useDocumentsQuery(PHOTO_DELETIONS);
  return uploads.filter(({ rejection }) => rejection === null).length + deletedIds.length;
}

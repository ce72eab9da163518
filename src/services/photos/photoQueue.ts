import { Mutex } from 'async-mutex';

import type { Photo } from '../../domain/models';
import type { PhotoDetails, PhotoUpload } from '../../domain/photos';
import type { Account } from '../account/account';
import { hasErrorCode, isPayloadRefusal } from '../api/apiError';
import { deletePhoto, fetchPhotos, postPhoto } from '../api/photosApi';
import type { AppServices } from '../appServices';
import type { Collection } from '../database/documentStore';

type PhotoServices = Pick<AppServices, 'photoFiles'>;

/** The server's list, as last seen. */
export const UPLOADED_PHOTOS: Collection<Photo[]> = { name: 'uploadedPhotos', scope: 'account' };
export const PHOTO_UPLOADS: Collection<PhotoUpload> = { name: 'photoUploads', scope: 'account' };
/** Ids of deleted photos whose deletion the server has not confirmed yet. */
export const PHOTO_DELETIONS: Collection<string> = { name: 'photoDeletions', scope: 'account' };

const MISSING_FILE_MESSAGE = 'This photo is no longer on your phone.';

interface QueueState {
  /** Serialises an account's photo requests, so that a stale list never undoes a later change. */
  mutex: Mutex;
  /** The failed attempts since the account was opened, by photo id. */
  failureCounts: Map<string, number>;
}

const queueStates = new WeakMap<Account, QueueState>();

function getQueueState(account: Account): QueueState {
  const state = queueStates.get(account) ?? { mutex: new Mutex(), failureCounts: new Map() };
  queueStates.set(account, state);
  return state;
}

export async function queuePhotoUpload(
  { photoFiles }: PhotoServices,
  account: Account,
  details: PhotoDetails,
  sourceUri: string,
): Promise<void> {
  await photoFiles.save(account.user.id, details.id, sourceUri);
  await account.documents.put(PHOTO_UPLOADS, { ...details, rejection: null }, details.id);
}

/** Queues a server deletion for a queued photo too, since its upload may already have arrived. */
export async function queuePhotoDeletion(
  services: PhotoServices,
  account: Account,
  photoId: string,
): Promise<void> {
  await account.documents.put(PHOTO_DELETIONS, photoId, photoId);
  await discardUpload(services, account, photoId);
}

/** Counts the uploads and deletions that a sign-out would lose, rejected uploads included. */
export async function countQueuedPhotos({ documents }: Account): Promise<number> {
  const uploads = await documents.list(PHOTO_UPLOADS);
  const deletedIds = await documents.list(PHOTO_DELETIONS);
  return new Set([...uploads.map(({ id }) => id), ...deletedIds]).size;
}

/** Sends every queued deletion and upload. Rejects on a failure that a later call can overcome. */
export function uploadQueuedPhotos(services: PhotoServices, account: Account): Promise<void> {
  return getQueueState(account).mutex.runExclusive(async () => {
    let hasMore = true;
    while (hasMore) hasMore = await sendNextChange(services, account);
  });
}

export function refreshUploadedPhotos(account: Account): Promise<void> {
  return getQueueState(account).mutex.runExclusive(async () =>
    account.documents.put(UPLOADED_PHOTOS, await fetchPhotos(account.client)),
  );
}

export function erasePhotoFiles({ photoFiles }: PhotoServices, userId: string): Promise<void> {
  return photoFiles.removeAll(userId);
}

/** Rereads the queue, as the user can change it during a request. False when it is empty. */
async function sendNextChange(services: PhotoServices, account: Account): Promise<boolean> {
  const { failureCounts } = getQueueState(account);
  const getFailureCount = (photoId: string) => failureCounts.get(photoId) ?? 0;
  const deletedIds = await account.documents.list(PHOTO_DELETIONS);
  const uploads = (await account.documents.list(PHOTO_UPLOADS)).filter(
    ({ rejection }) => rejection === null,
  );
  // The fewest failures go first, so that a photo that always fails blocks no other.
  const [change] = [
    ...deletedIds.map((id) => ({ id, send: () => sendDeletion(services, account, id) })),
    ...uploads.map((upload) => ({
      id: upload.id,
      send: () => sendUpload(services, account, upload),
    })),
  ].sort((first, second) => getFailureCount(first.id) - getFailureCount(second.id));
  if (!change) return false;

  try {
    await change.send();
    return true;
  } catch (error) {
    failureCounts.set(change.id, getFailureCount(change.id) + 1);
    throw error;
  }
}

async function sendDeletion(services: PhotoServices, account: Account, photoId: string) {
  await deletePhoto(account.client, photoId);
  await replaceUploadedPhoto(account, photoId, null);
  await discardUpload(services, account, photoId);
  await account.documents.remove(PHOTO_DELETIONS, photoId);
}

async function sendUpload(services: PhotoServices, account: Account, upload: PhotoUpload) {
  const rejectUpload = (rejection: string) =>
    account.documents.put(PHOTO_UPLOADS, { ...upload, rejection }, upload.id);

  const image = await services.photoFiles.getFormPart(account.user.id, upload.id);
  if (image === null) return rejectUpload(MISSING_FILE_MESSAGE);
  try {
    await replaceUploadedPhoto(account, upload.id, await postPhoto(account.client, upload, image));
  } catch (error) {
    if (isPayloadRefusal(error)) return rejectUpload(error.message);
    if (!hasErrorCode(error, 'photo_deleted')) throw error;
  }
  await discardUpload(services, account, upload.id);
}

async function replaceUploadedPhoto({ documents }: Account, photoId: string, photo: Photo | null) {
  const photos = (await documents.get(UPLOADED_PHOTOS)) ?? [];
  const otherPhotos = photos.filter(({ id }) => id !== photoId);
  await documents.put(UPLOADED_PHOTOS, photo ? [photo, ...otherPhotos] : otherPhotos);
}

async function discardUpload({ photoFiles }: PhotoServices, account: Account, photoId: string) {
  await account.documents.remove(PHOTO_UPLOADS, photoId);
  await photoFiles.remove(account.user.id, photoId);
}

import { Directory, File, Paths } from 'expo-file-system';

import { encodePhoto } from './expoPhotoEncoder';
import type { PhotoFiles } from './photoFiles';

// The documents directory, because the system can empty the cache before the upload.
const getDirectory = (userId: string) => new Directory(Paths.document, 'photo-uploads', userId);

const getFile = (userId: string, photoId: string) =>
  new File(getDirectory(userId), `${photoId}.jpg`);

function deleteIfPresent(entry: File | Directory) {
  if (entry.exists) entry.delete();
}

export const expoPhotoFiles: PhotoFiles = {
  async save(userId, photoId, sourceUri) {
    getDirectory(userId).create({ intermediates: true, idempotent: true });
    await new File(await encodePhoto(sourceUri)).move(getFile(userId, photoId));
  },
  async getUri(userId, photoId) {
    const file = getFile(userId, photoId);
    return file.exists ? file.uri : null;
  },
  async getFormPart(userId, photoId) {
    const file = getFile(userId, photoId);
    // React Native's FormData takes this description where the DOM's takes a Blob.
    const part = { uri: file.uri, name: file.name, type: 'image/jpeg' } as unknown as Blob;
    return file.exists ? part : null;
  },
  remove: async (userId, photoId) => deleteIfPresent(getFile(userId, photoId)),
  removeAll: async (userId) => deleteIfPresent(getDirectory(userId)),
  async removePickedFile(uri) {
    // A URI outside the cache is not the picker's copy, and could be the user's original.
    if (uri.startsWith(Paths.cache.uri)) deleteIfPresent(new File(uri));
  },
};

import type { PhotoFiles } from '../src/services/device/photoFiles';

/** Keeps files in memory. `files` maps "userId/photoId" to the URI that was saved. */
export function createTestPhotoFiles() {
  const files = new Map<string, string>();
  const photoFiles = {
    save: async (userId, photoId, sourceUri) => void files.set(`${userId}/${photoId}`, sourceUri),
    getUri: async (userId, photoId) => files.get(`${userId}/${photoId}`) ?? null,
    getFormPart: async (userId, photoId) =>
      files.has(`${userId}/${photoId}`) ? new Blob(['jpeg'], { type: 'image/jpeg' }) : null,
    remove: async (userId, photoId) => void files.delete(`${userId}/${photoId}`),
    async removeAll(userId) {
      for (const path of files.keys()) if (path.startsWith(`${userId}/`)) files.delete(path);
    },
    removePickedFile: jest.fn(async (_uri: string) => undefined),
  } satisfies PhotoFiles;
  return { ...photoFiles, files };
}

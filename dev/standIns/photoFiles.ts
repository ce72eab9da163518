import { encodePhoto } from '../../src/services/device/expoPhotoEncoder';
import type { PhotoFiles } from '../../src/services/device/photoFiles';

const STORE_NAME = 'photos';

function awaitRequest<Result>(request: IDBRequest<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(request.error);
  });
}

async function runRequest<Result>(createRequest: (store: IDBObjectStore) => IDBRequest<Result>) {
  const openRequest = indexedDB.open('fernwell.photoFiles');
  openRequest.onupgradeneeded = () => openRequest.result.createObjectStore(STORE_NAME);
  const database = await awaitRequest(openRequest);
  const store = database.transaction(STORE_NAME, 'readwrite').objectStore(STORE_NAME);
  return awaitRequest(createRequest(store)).finally(() => database.close());
}

async function readBlob(userId: string, photoId: string): Promise<Blob | null> {
  return (await runRequest<Blob | undefined>((store) => store.get([userId, photoId]))) ?? null;
}

/** Keeps the files in IndexedDB, so that they survive a reload as they survive a phone's restart. */
export function createPhotoFilesStandIn(): PhotoFiles {
  return {
    async save(userId, photoId, sourceUri) {
      const blob = await (await fetch(await encodePhoto(sourceUri))).blob();
      await runRequest((store) => store.put(blob, [userId, photoId]));
    },
    async getUri(userId, photoId) {
      const blob = await readBlob(userId, photoId);
      return blob && URL.createObjectURL(blob);
    },
    getFormPart: readBlob,
    remove: (userId, photoId) => runRequest((store) => store.delete([userId, photoId])),
    // In IndexedDB's key order, an array sorts after every string.
    removeAll: (userId) =>
      runRequest((store) => store.delete(IDBKeyRange.bound([userId], [userId, []]))),
    removePickedFile: async (uri) => URL.revokeObjectURL(uri),
  };
}

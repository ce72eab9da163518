import { addPhotoRoutes } from '../../../dev/fakeServer/fakePhotos';
import { buildErrorReply } from '../../../dev/fakeServer/router';
import { buildPhoto, buildPhotoDetails } from '../../../test/photoBuilders';
import { createTestPhone } from '../../../test/testPhone';
import type { Photo } from '../../domain/models';
import { mergePhotos } from '../../domain/photos';
import { loadAppRuntime } from '../appRuntime';
import {
  countQueuedPhotos,
  PHOTO_DELETIONS,
  PHOTO_UPLOADS,
  queuePhotoDeletion,
  queuePhotoUpload,
  refreshUploadedPhotos,
  UPLOADED_PHOTOS,
  uploadQueuedPhotos,
} from './photoQueue';

async function setUpQueue(initialPhotos: Photo[] = []) {
  const phone = createTestPhone();
  const photoRoutes = addPhotoRoutes(phone.server, initialPhotos);
  const { services } = phone;
  let account = await phone.signIn();
  await refreshUploadedPhotos(account);
  return {
    ...phone,
    ...photoRoutes,
    addPhoto: (id: string) =>
      queuePhotoUpload(services, account, buildPhotoDetails({ id }), 'file:///picked.jpg'),
    deletePhoto: (id: string) => queuePhotoDeletion(services, account, id),
    sendQueue: () => uploadQueuedPhotos(services, account),
    refreshList: () => refreshUploadedPhotos(account),
    countQueued: () => countQueuedPhotos(account),
    listServerIds: () => [...photoRoutes.photos.keys()],
    async reopenAccount() {
      await account.close();
      account = await phone.signIn();
    },
    /** The status of each photo that the gallery shows, by id. */
    async readGallery() {
      const photos = mergePhotos(
        (await account.documents.get(UPLOADED_PHOTOS)) ?? [],
        await account.documents.list(PHOTO_UPLOADS),
        await account.documents.list(PHOTO_DELETIONS),
      );
      return Object.fromEntries(photos.map(({ id, status }) => [id, status]));
    },
  };
}

test('an upload stores the photo on the server and removes its file', async () => {
  const queue = await setUpQueue();
  await queue.addPhoto('a');
  await queue.sendQueue();
  expect(queue.photos.get('a')).toMatchObject({ date: '2026-06-12', pose: 'front' });
  expect(await queue.readGallery()).toEqual({ a: 'uploaded' });
  expect(queue.services.photoFiles.files.size).toBe(0);
});

test('a photo added offline is uploaded after a restart', async () => {
  const queue = await setUpQueue();
  queue.isOffline.set(true);
  await queue.addPhoto('a');
  await expect(queue.sendQueue()).rejects.toMatchObject({ code: 'unreachable' });
  queue.isOffline.set(false);
  await queue.reopenAccount();
  await queue.sendQueue();
  expect(queue.listServerIds()).toEqual(['a']);
});

test('a lost reply does not duplicate the photo', async () => {
  const queue = await setUpQueue();
  await queue.addPhoto('a');
  queue.server.addRoute('POST /photos', async (request) => {
    await queue.handleUpload(request);
    queue.server.addRoute('POST /photos', queue.handleUpload);
    return 'unreachable' as const;
  });
  await expect(queue.sendQueue()).rejects.toMatchObject({ code: 'unreachable' });
  await queue.refreshList();
  await queue.sendQueue();
  expect(queue.listServerIds()).toEqual(['a']);
  expect(await queue.readGallery()).toEqual({ a: 'uploaded' });
});

test('simultaneous runs send a photo once', async () => {
  const queue = await setUpQueue();
  await queue.addPhoto('a');
  await Promise.all([queue.sendQueue(), queue.sendQueue()]);
  const uploads = queue.server.requests.filter(({ body }) => body instanceof FormData);
  expect(uploads).toHaveLength(1);
});

test.each([429, 503])('status %d leaves the photo queued', async (status) => {
  const queue = await setUpQueue();
  await queue.addPhoto('a');
  queue.server.addRoute('POST /photos', () => buildErrorReply(status, 'unavailable'));
  await expect(queue.sendQueue()).rejects.toMatchObject({ status });
  expect(await queue.readGallery()).toEqual({ a: 'queued' });
});

test.each([400, 413])('a photo refused with status %d blocks no other', async (status) => {
  const queue = await setUpQueue();
  await queue.addPhoto('a');
  await queue.addPhoto('b');
  queue.server.addRoute('POST /photos', () => {
    queue.server.addRoute('POST /photos', queue.handleUpload);
    return buildErrorReply(status, 'refused');
  });
  await queue.sendQueue();
  expect(await queue.readGallery()).toEqual({ a: 'rejected', b: 'uploaded' });
});

test('a photo that always gets a 500 blocks no other', async () => {
  const queue = await setUpQueue();
  await queue.addPhoto('a');
  await queue.addPhoto('b');
  queue.server.addRoute('POST /photos', (request) =>
    (request.body as FormData).get('id') === 'a'
      ? buildErrorReply(500, 'server_error')
      : queue.handleUpload(request),
  );
  await expect(queue.sendQueue()).rejects.toMatchObject({ status: 500 });
  await expect(queue.sendQueue()).rejects.toMatchObject({ status: 500 });
  expect(await queue.readGallery()).toEqual({ a: 'queued', b: 'uploaded' });
});

test('a deletion that always gets a 500 blocks no upload', async () => {
  const queue = await setUpQueue([buildPhoto({ id: 'a' })]);
  await queue.deletePhoto('a');
  await queue.addPhoto('b');
  queue.server.addRoute('DELETE /photos/:id', () => buildErrorReply(500, 'server_error'));
  await expect(queue.sendQueue()).rejects.toMatchObject({ status: 500 });
  await expect(queue.sendQueue()).rejects.toMatchObject({ status: 500 });
  expect(await queue.readGallery()).toEqual({ b: 'uploaded' });
});

test('a photo whose file is missing blocks no other', async () => {
  const queue = await setUpQueue();
  await queue.addPhoto('a');
  queue.services.photoFiles.files.clear();
  await queue.addPhoto('b');
  await queue.sendQueue();
  expect(await queue.readGallery()).toEqual({ a: 'rejected', b: 'uploaded' });
});

test('a photo deleted on another phone leaves the queue', async () => {
  const queue = await setUpQueue();
  await queue.addPhoto('a');
  queue.deletedIds.add('a');
  await queue.sendQueue();
  expect(await queue.readGallery()).toEqual({});
});

test('a photo deleted before its upload is never sent', async () => {
  const queue = await setUpQueue();
  await queue.addPhoto('a');
  await queue.deletePhoto('a');
  await queue.sendQueue();
  expect(queue.server.requests.filter(({ body }) => body instanceof FormData)).toEqual([]);
  expect(queue.services.photoFiles.files.size).toBe(0);
});

test.each(['accepted', 'refused'])(
  'a photo deleted during an upload that is then %s stays deleted',
  async (outcome) => {
    const queue = await setUpQueue();
    await queue.addPhoto('a');
    queue.server.addRoute('POST /photos', async (request) => {
      await queue.deletePhoto('a');
      return outcome === 'accepted' ? queue.handleUpload(request) : buildErrorReply(400, 'refused');
    });
    await queue.sendQueue();
    expect(queue.listServerIds()).toEqual([]);
    expect(await queue.readGallery()).toEqual({});
    expect(await queue.countQueued()).toBe(0);
  },
);

test('a refreshed list does not restore a photo whose deletion is queued', async () => {
  const queue = await setUpQueue([buildPhoto({ id: 'a' })]);
  await queue.deletePhoto('a');
  await queue.reopenAccount();
  await queue.refreshList();
  expect(await queue.readGallery()).toEqual({});
});

test('a list requested before a deletion does not restore the photo', async () => {
  const queue = await setUpQueue([buildPhoto({ id: 'a' })]);
  let sending: Promise<void> | undefined;
  queue.server.addRoute('GET /photos', async () => {
    const body = [...queue.photos.values()];
    await queue.deletePhoto('a');
    sending = queue.sendQueue();
    await new Promise(setImmediate);
    return { body };
  });
  await queue.refreshList();
  await sending;
  expect(await queue.readGallery()).toEqual({});
});

test('the queued count includes uploads and deletions', async () => {
  const queue = await setUpQueue([buildPhoto({ id: 'a' })]);
  await queue.addPhoto('b');
  await queue.deletePhoto('a');
  expect(await queue.countQueued()).toBe(2);
});

test('signing out erases the queued files', async () => {
  const queue = await setUpQueue();
  await queue.addPhoto('a');
  await (await loadAppRuntime(queue.services)).auth.signOut();
  expect(queue.services.photoFiles.files.size).toBe(0);
});

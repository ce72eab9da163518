import type { Photo, Pose } from '../../src/domain/models';
import type { PhotoDetails } from '../../src/domain/photos';
import { buildErrorReply, type FakeHandler, type Router } from './router';

export function buildUploadedPhoto(details: PhotoDetails): Photo {
  const imageUrl = `/photos/${details.id}/image`;
  return { ...details, imageUrl, listImageUrl: `${imageUrl}?size=list`, width: 1536, height: 2048 };
}

/** Adds the photo routes, with the real server's rules for repeated and deleted ids. */
export function addPhotoRoutes(
  { addRoute }: Pick<Router, 'addRoute'>,
  initialPhotos: Photo[] = [],
) {
  const photos = new Map(initialPhotos.map((photo) => [photo.id, photo]));
  const deletedIds = new Set<string>();

  const handleUpload: FakeHandler = ({ body }) => {
    const getField = (name: string) => String((body as FormData).get(name));
    const id = getField('id');
    if (deletedIds.has(id)) return buildErrorReply(410, 'photo_deleted');
    if (photos.has(id)) return { body: photos.get(id) };
    const photo = buildUploadedPhoto({
      id,
      date: getField('date'),
      pose: getField('pose') as Pose,
      createdAt: new Date().toISOString(),
    });
    photos.set(id, photo);
    return { status: 201, body: photo };
  };

  addRoute('GET /photos', () => ({ body: [...photos.values()] }));
  addRoute('POST /photos', handleUpload);
  addRoute('DELETE /photos/:id', ({ params: { id = '' } }) => {
    deletedIds.add(id);
    return photos.delete(id) ? { status: 204 } : buildErrorReply(404, 'not_found');
  });

  return { photos, deletedIds, handleUpload };
}

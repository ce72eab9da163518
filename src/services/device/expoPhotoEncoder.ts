import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';

import { getReducedSize } from '../../domain/photos';

const JPEG_QUALITY = 0.85;

/** Writes an upright JPEG of at most 2048 px, without metadata, and returns its temporary URI. */
export async function encodePhoto(sourceUri: string): Promise<string> {
  const context = ImageManipulator.manipulate(sourceUri);
  let image: ImageRef | undefined;
  try {
    // The rendered size is the upright one; the picker's can ignore the EXIF orientation.
    image = await context.renderAsync();
    const reducedSize = getReducedSize(image);
    if (reducedSize) {
      image.release();
      image = await context.resize(reducedSize).renderAsync();
    }
    return (await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })).uri;
  } finally {
    // A decoded 12-megapixel bitmap holds about 48 MB of native memory.
    image?.release();
    context.release();
  }
}

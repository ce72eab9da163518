/**
 * The private files of photos that wait for their upload. They are addressed by id, because the
 * absolute path of the documents directory changes when iOS updates the app.
 */
export interface PhotoFiles {
  /** Stores the image at `sourceUri` as an upright JPEG of at most 2048 px, without metadata. */
  save(userId: string, photoId: string, sourceUri: string): Promise<void>;
  /** A URI that an image view can load, or null when the file is missing. */
  getUri(userId: string, photoId: string): Promise<string | null>;
  /** The file as a FormData value, or null when it is missing. */
  getFormPart(userId: string, photoId: string): Promise<Blob | null>;
  /** Does nothing when the file is missing. */
  remove(userId: string, photoId: string): Promise<void>;
  removeAll(userId: string): Promise<void>;
  /** Removes the temporary copy that the picker made. */
  removePickedFile(uri: string): Promise<void>;
}

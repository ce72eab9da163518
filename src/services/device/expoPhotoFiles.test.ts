import { encodePhoto } from './expoPhotoEncoder';
import { expoPhotoFiles } from './expoPhotoFiles';

const mockUris = new Set<string>();
const mockPaths = { document: { uri: '' }, cache: { uri: 'file:///cache' } };

jest.mock('./expoPhotoEncoder');
jest.mock('expo-file-system', () => {
  class Entry {
    uri: string;
    constructor(...parts: (string | { uri: string })[]) {
      this.uri = parts.map((part) => (typeof part === 'string' ? part : part.uri)).join('/');
    }
    get name() {
      return this.uri.split('/').at(-1);
    }
    get exists() {
      return mockUris.has(this.uri);
    }
    create() {
      mockUris.add(this.uri);
    }
    delete() {
      if (!this.exists) throw new Error(`${this.uri} does not exist`);
      for (const uri of mockUris) if (uri.startsWith(this.uri)) mockUris.delete(uri);
    }
    async move(destination: Entry) {
      const directoryUri = destination.uri.replace(/\/[^/]+$/, '');
      if (!mockUris.has(directoryUri)) throw new Error(`${directoryUri} does not exist`);
      this.delete();
      destination.create();
    }
  }
  return {
    File: Entry,
    Directory: Entry,
    get Paths() {
      return mockPaths;
    },
  };
});

beforeEach(() => {
  mockUris.clear();
  mockPaths.document.uri = 'file:///v1/documents';
  jest.mocked(encodePhoto).mockImplementation(async () => {
    mockUris.add('file:///cache/encoded.jpg');
    return 'file:///cache/encoded.jpg';
  });
});

const savePhoto = (userId: string) => expoPhotoFiles.save(userId, 'a', 'file:///cache/picked.heic');

test('saving moves the encoded file from the cache to the documents directory', async () => {
  await savePhoto('ana');
  expect([...mockUris]).toEqual([
    'file:///v1/documents/photo-uploads/ana',
    'file:///v1/documents/photo-uploads/ana/a.jpg',
  ]);
});

test('a file is found after an update has moved the documents directory', async () => {
  mockPaths.document.uri = 'file:///v2/documents';
  mockUris.add('file:///v2/documents/photo-uploads/ana/a.jpg');
  expect(await expoPhotoFiles.getUri('ana', 'a')).toBe(
    'file:///v2/documents/photo-uploads/ana/a.jpg',
  );
});

test('the form part describes a JPEG file', async () => {
  await savePhoto('ana');
  expect(await expoPhotoFiles.getFormPart('ana', 'a')).toEqual({
    uri: 'file:///v1/documents/photo-uploads/ana/a.jpg',
    name: 'a.jpg',
    type: 'image/jpeg',
  });
});

test('a missing file has no form part', async () => {
  expect(await expoPhotoFiles.getFormPart('ana', 'a')).toBeNull();
});

test('removing a file can be repeated', async () => {
  await savePhoto('ana');
  await expoPhotoFiles.remove('ana', 'a');
  await expoPhotoFiles.remove('ana', 'a');
  expect(await expoPhotoFiles.getUri('ana', 'a')).toBeNull();
});

test('removing one account’s files keeps another’s', async () => {
  await savePhoto('ana');
  await savePhoto('lea');
  await expoPhotoFiles.removeAll('ana');
  expect(await expoPhotoFiles.getUri('ana', 'a')).toBeNull();
  expect(await expoPhotoFiles.getUri('lea', 'a')).not.toBeNull();
});

test('a picked file is removed only from the cache', async () => {
  mockUris.add('file:///cache/picked.heic').add('file:///pictures/original.heic');
  await expoPhotoFiles.removePickedFile('file:///cache/picked.heic');
  await expoPhotoFiles.removePickedFile('file:///pictures/original.heic');
  expect([...mockUris]).toEqual(['file:///pictures/original.heic']);
});

import { ImageManipulator, type ImageManipulatorContext } from 'expo-image-manipulator';

import { encodePhoto } from './expoPhotoEncoder';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

/** Mocks a source that renders at the given upright size. A saved URI names its size and format. */
function mockSource(width: number, height: number) {
  let size = { width, height };
  const releaseImage = jest.fn();
  const context = {
    release: jest.fn(),
    resize(newSize: typeof size) {
      size = newSize;
      return context;
    },
    renderAsync: jest.fn(async () => ({
      ...size,
      release: releaseImage,
      saveAsync: async ({ format }: { format: string }) => ({
        uri: `${size.width}x${size.height}.${format}`,
      }),
    })),
  };
  jest
    .mocked(ImageManipulator.manipulate)
    .mockReturnValue(context as unknown as ImageManipulatorContext);
  return { context, releaseImage };
}

test('a 12-megapixel portrait HEIC becomes a JPEG of 1536 × 2048', async () => {
  mockSource(3024, 4032);
  expect(await encodePhoto('picked.heic')).toBe('1536x2048.jpeg');
});

test('a small picture is converted without being enlarged', async () => {
  mockSource(800, 600);
  expect(await encodePhoto('picked.png')).toBe('800x600.jpeg');
});

test('both rendered bitmaps are released', async () => {
  const { releaseImage } = mockSource(3024, 4032);
  await encodePhoto('picked.heic');
  expect(releaseImage).toHaveBeenCalledTimes(2);
});

test('an unreadable file rejects and releases the context', async () => {
  const { context } = mockSource(800, 600);
  context.renderAsync.mockRejectedValue(new Error('Cannot decode'));
  await expect(encodePhoto('notes.jpg')).rejects.toThrow('Cannot decode');
  expect(context.release).toHaveBeenCalledTimes(1);
});

import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type CameraPermissionResponse,
} from 'expo-image-picker';

import { expoPhotoPicker } from './expoPhotoPicker';

jest.mock('expo-image-picker', () => ({
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));

const ASSET = { uri: 'file:///cache/picked.heic', width: 4032, height: 3024 };

function mockCameraPermission(granted: boolean) {
  const response = { granted } as CameraPermissionResponse;
  jest.mocked(requestCameraPermissionsAsync).mockResolvedValue(response);
}

beforeEach(() => jest.resetAllMocks());

test('the camera returns its picture once it is allowed', async () => {
  mockCameraPermission(true);
  jest.mocked(launchCameraAsync).mockResolvedValue({ canceled: false, assets: [ASSET] });
  expect(await expoPhotoPicker.pickPhoto('camera')).toEqual({ uri: ASSET.uri, captureDate: null });
});

test('a denied camera is not opened', async () => {
  mockCameraPermission(false);
  expect(await expoPhotoPicker.pickPhoto('camera')).toBe('denied');
  expect(launchCameraAsync).not.toHaveBeenCalled();
});

test('a library picture carries its capture date', async () => {
  const asset = { ...ASSET, exif: { DateTimeOriginal: '2026:10:02 08:15:00' } };
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: false, assets: [asset] });
  expect(await expoPhotoPicker.pickPhoto('library')).toMatchObject({ captureDate: '2026-10-02' });
});

test('closing the picker is a cancellation', async () => {
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: true, assets: null });
  expect(await expoPhotoPicker.pickPhoto('library')).toBe('cancelled');
});

test('the library opens without a permission request', async () => {
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: false, assets: [ASSET] });
  await expoPhotoPicker.pickPhoto('library');
  expect(requestCameraPermissionsAsync).not.toHaveBeenCalled();
});

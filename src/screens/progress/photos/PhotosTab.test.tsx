import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';

import { addPhotoRoutes } from '../../../../dev/fakeServer/fakePhotos';
import { FAKE_TOKENS } from '../../../../dev/fakeServer/fixtures';
import { buildErrorReply } from '../../../../dev/fakeServer/router';
import { buildPhoto } from '../../../../test/photoBuilders';
import { PICKED_PHOTO_URI } from '../../../../test/photoPicker';
import { launchApp } from '../../../../test/renderApp';
import { createTestPhone } from '../../../../test/testPhone';
import { pressButton } from '../../../../test/userActions';
import type { PhotoDetails } from '../../../domain/photos';

const THREE_DATES = [{ date: '2026-01-05' }, { date: '2026-03-05' }, { date: '2026-06-05' }];

async function openPhotos(photos: Partial<PhotoDetails>[] = []) {
  const phone = createTestPhone();
  const photoRoutes = addPhotoRoutes(phone.server, photos.map(buildPhoto));
  await phone.signIn();
  launchApp(phone, 'progress?tab=photos');
  return { ...phone, ...photoRoutes };
}

const findButton = (name: string | RegExp) => screen.findByRole('button', { name });

async function pickFirstPhoto(source = 'Choose from library') {
  await pressButton('Add my first photo');
  await pressButton(source);
}

/** The props of the topmost screen's photo. */
const getImageProps = () =>
  screen.UNSAFE_getAllByType(Image).findLast(({ props }) => props.source?.headers)?.props;
const failImage = () => act(() => getImageProps()?.onError());

test('a picked photo is uploaded with its date and pose', async () => {
  const { photos } = await openPhotos();
  await pickFirstPhoto();
  fireEvent.press(await screen.findByRole('radio', { name: 'Side' }));
  fireEvent.changeText(screen.getByLabelText('Date'), '2026-06-12');
  await pressButton('Save photo');
  expect(await findButton('Side photo, 12 June 2026')).toBeOnTheScreen();
  expect([...photos.values()]).toMatchObject([{ date: '2026-06-12', pose: 'side' }]);
});

test('a photo added offline waits, then uploads on reconnection', async () => {
  const { isOffline, photos } = await openPhotos();
  await pickFirstPhoto();
  act(() => isOffline.set(true));
  await pressButton('Save photo');
  expect(await findButton(/^Front photo, .*, Waiting$/)).toBeOnTheScreen();
  act(() => isOffline.set(false));
  await waitFor(() => expect(photos.size).toBe(1));
});

test('a refused upload shows the reason', async () => {
  const { server } = await openPhotos();
  server.addRoute('POST /photos', () => buildErrorReply(413, 'photo_too_large', 'Too large.'));
  await pickFirstPhoto();
  await pressButton('Save photo');
  await pressButton(/, Failed$/);
  expect(await screen.findByText('Too large. Delete it and add it again.')).toBeOnTheScreen();
});

test('a failed save keeps the form open for another try', async () => {
  const { services, photos } = await openPhotos();
  jest.spyOn(services.photoFiles, 'save').mockRejectedValueOnce(new Error('Disk full'));
  await pickFirstPhoto();
  await pressButton('Save photo');
  expect(await screen.findByText(/^We couldn’t save this photo/)).toBeOnTheScreen();
  await pressButton('Save photo');
  await waitFor(() => expect(photos.size).toBe(1));
});

test('discarding the form removes the picker’s copy', async () => {
  const { services } = await openPhotos();
  await pickFirstPhoto();
  await pressButton('Back');
  await pressButton('Discard');
  await waitFor(() =>
    expect(services.photoFiles.removePickedFile).toHaveBeenCalledWith(PICKED_PHOTO_URI),
  );
});

test('a denied permission links to the settings', async () => {
  const { services } = await openPhotos();
  services.photoPicker.pickPhoto.mockResolvedValue('denied');
  await pickFirstPhoto('Take a photo');
  await pressButton('Open settings');
  await waitFor(() => expect(services.openSettings).toHaveBeenCalledTimes(1));
});

test('a list that fails to load can be retried', async () => {
  const phone = createTestPhone();
  phone.server.addRoute('GET /photos', () => buildErrorReply(500, 'server_error'));
  await phone.signIn();
  launchApp(phone, 'progress?tab=photos');
  await screen.findByText('We couldn’t load your photos');
  addPhotoRoutes(phone.server, [buildPhoto()]);
  await pressButton('Retry');
  expect(await findButton('Front photo, 12 June 2026')).toBeOnTheScreen();
});

test('a photo from another phone appears on a live event', async () => {
  const { server, photos } = await openPhotos();
  await screen.findByText('No photos yet');
  photos.set('a', buildPhoto({ id: 'a' }));
  act(() => server.publishEvent({ type: 'photosChanged' }));
  expect(await findButton('Front photo, 12 June 2026')).toBeOnTheScreen();
});

test('a photo can be deleted from its full view', async () => {
  const { photos } = await openPhotos([{}]);
  await pressButton('Front photo, 12 June 2026');
  await pressButton('Delete photo');
  await pressButton('Delete');
  expect(await screen.findByText('No photos yet')).toBeOnTheScreen();
  await waitFor(() => expect(photos.size).toBe(0));
});

test('the full view steps to the next photo', async () => {
  await openPhotos(THREE_DATES);
  await pressButton('Front photo, 5 June 2026');
  await pressButton('Next photo');
  expect(screen.getByLabelText('Front photo, 5 March 2026')).toBeOnTheScreen();
});

describe('a private image', () => {
  test('is requested with the token and cached only in memory', async () => {
    await openPhotos([{}]);
    await findButton('Front photo, 12 June 2026');
    expect(getImageProps()).toMatchObject({
      cachePolicy: 'memory',
      source: { headers: { Authorization: `Bearer ${FAKE_TOKENS.accessToken}` } },
    });
  });

  test('is requested again with a refreshed token after a failure', async () => {
    const { server } = await openPhotos([{}]);
    await findButton('Front photo, 12 June 2026');
    server.addRoute('POST /auth/refresh', () => ({ body: { ...FAKE_TOKENS, accessToken: 'new' } }));
    await failImage();
    expect(getImageProps()?.source.headers).toEqual({ Authorization: 'Bearer new' });
  });

  test('offers Retry after a second failure', async () => {
    await openPhotos([{}]);
    await pressButton('Front photo, 12 June 2026');
    await failImage();
    await failImage();
    await pressButton('Retry');
    expect(screen.getByLabelText('Front photo, 12 June 2026')).toBeOnTheScreen();
  });

  test('that failed offline loads on reconnection', async () => {
    const { isOffline, server } = await openPhotos([{}]);
    await pressButton('Front photo, 12 June 2026');
    act(() => isOffline.set(true));
    await failImage();
    expect(screen.getByText('Connect to see this photo.')).toBeOnTheScreen();
    act(() => isOffline.set(false));
    act(() => server.publishEvent({ type: 'ready' }));
    expect(await screen.findByLabelText('Front photo, 12 June 2026')).toBeOnTheScreen();
  });
});

describe('the comparison', () => {
  test('starts on the oldest and latest dates, and lets her choose another', async () => {
    await openPhotos(THREE_DATES);
    await pressButton('Compare');
    fireEvent.press(await screen.findByRole('radio', { name: /^After, 5 Jun/ }));
    fireEvent.press(screen.getByRole('radio', { name: 'Front photo, 5 March 2026' }));
    expect(screen.getByRole('radio', { name: /^Before, 5 Jan/ })).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: /^After, 5 Mar/ })).toBeOnTheScreen();
  });

  test('has a slider that a screen reader can move', async () => {
    await openPhotos(THREE_DATES);
    await pressButton('Compare');
    fireEvent.press(await screen.findByRole('radio', { name: 'Slider' }));
    const nativeEvent = { actionName: 'increment' };
    fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', { nativeEvent });
    expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({ now: 60 });
  });
});

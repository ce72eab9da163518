import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { impactAsync } from 'expo-haptics';

import { buildSession } from '../../../test/builders';
import { renderApp } from '../../../test/renderApp';

const CREATED_AT = '2027-01-01T09:00:00.000Z';
const session = buildSession({ id: 'core', title: 'Core pilates' });
const records = {
  favourites: [{ id: 'core', createdAt: CREATED_AT, updatedAt: CREATED_AT, deletedAt: null }],
};

async function removeFavourite() {
  const phone = await renderApp({ path: 'favourites', sessions: [session], records });
  fireEvent.press(
    await screen.findByRole('button', { name: 'Remove Core pilates from favourites' }),
  );
  await screen.findByText('No favourites yet');
  return phone;
}

it('invites the user to tap a heart when there is no favourite', async () => {
  await renderApp({ path: 'favourites', sessions: [session] });
  expect(await screen.findByText('Tap the heart on a session to keep it here.')).toBeOnTheScreen();
});

it('syncs a removal', async () => {
  const phone = await removeFavourite();
  await waitFor(() => expect(phone.server.records.list('favourites')).toEqual([]));
});

it('gives haptic feedback on the heart', async () => {
  jest.mocked(impactAsync).mockClear();
  await removeFavourite();
  expect(impactAsync).toHaveBeenCalledTimes(1);
});

it('restores a removed favourite on Undo', async () => {
  await removeFavourite();
  fireEvent.press(await screen.findByRole('button', { name: 'Undo' }));
  expect(await screen.findByText('Core pilates')).toBeOnTheScreen();
});

it('keeps a withdrawn session in the list', async () => {
  await renderApp({ path: 'favourites', sessions: [{ ...session, published: false }], records });
  expect(
    await screen.findByRole('button', { name: /^Core pilates, .*No longer available$/ }),
  ).toBeOnTheScreen();
});

it('invites a visitor to create an account', async () => {
  await renderApp({ path: 'favourites', isSignedIn: false });
  expect(await screen.findByText('Keep the sessions you love')).toBeOnTheScreen();
});

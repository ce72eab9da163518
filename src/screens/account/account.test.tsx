import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildErrorReply } from '../../../dev/fakeServer/router';
import { buildSession } from '../../../test/builders';
import { buildPhotoDetails } from '../../../test/photoBuilders';
import { PICKED_PHOTO_URI } from '../../../test/photoPicker';
import { launchApp, renderApp } from '../../../test/renderApp';
import { createTestPhone, type TestPhone } from '../../../test/testPhone';
import { fillField, pressButton } from '../../../test/userActions';
import { createProgress, moveProgress } from '../../domain/playback';
import { createApiBilling } from '../../services/billing/apiBilling';
import { queuePhotoUpload } from '../../services/photos/photoQueue';
import { RESUME_STATES } from '../../services/playback/resumeStates';

const findWelcome = () => screen.findByRole('button', { name: 'Browse the sessions' });

async function signOut() {
  await pressButton('Sign out');
  await screen.findByText('Sign out?');
  await pressButton('Sign out');
}

/** Signs in and stores a session that was left after 300 s. */
async function storeUnfinishedSession(phone: TestPhone) {
  const account = await phone.signIn();
  const progress = createProgress(buildSession(), null, 'log', new Date());
  await account.documents.put(RESUME_STATES, moveProgress(progress, 300, 300), progress.session.id);
  return account;
}

async function renderWithQueuedNote() {
  const phone = createTestPhone();
  const account = await phone.signIn();
  await account.records.save('sessionNotes', [{ id: 'session', text: '6 kg' }]);
  phone.server.addRoute('POST /sync', () => 'unreachable');
  phone.server.addRoute('GET /me', () => ({ body: phone.server.state.user }));
  launchApp(phone, 'profile');
  return phone;
}

test('"Hide weight and calories" is saved to the profile', async () => {
  const { server } = await renderApp({ path: 'profile' });

  fireEvent.press(await screen.findByRole('switch', { name: 'Hide weight and calories' }));

  await waitFor(() =>
    expect(server.records.list('profiles')).toMatchObject([{ hideBodyMetrics: true }]),
  );
});

test('a profile that cannot be read offers Retry', async () => {
  const phone = createTestPhone();
  await phone.signIn();
  const connection = await phone.services.sqlDriver.open('account-user.db');
  await connection.execute("UPDATE records SET body = 'not JSON' WHERE type = 'profiles'");
  phone.isOffline.set(true);

  launchApp(phone, 'profile');

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});

test('signing out returns to Welcome', async () => {
  await renderApp({ path: 'profile' });

  await signOut();

  expect(await findWelcome()).toBeOnTheScreen();
});

test('signing out saves an unfinished session as a log', async () => {
  const phone = createTestPhone();
  await storeUnfinishedSession(phone);
  launchApp(phone, 'profile');

  await signOut();

  await findWelcome();
  expect(phone.server.records.list('workoutLogs')).toMatchObject([{ activeSec: 300 }]);
});

test('signing out warns about a change that could not be sent', async () => {
  await renderWithQueuedNote();

  await signOut();

  expect(await screen.findByText(/1 change not yet saved/)).toBeOnTheScreen();
});

test('staying signed in after the warning keeps an unfinished session resumable', async () => {
  const phone = createTestPhone();
  const account = await storeUnfinishedSession(phone);
  phone.isOffline.set(true);
  launchApp(phone, 'profile');
  await signOut();

  await pressButton('Stay signed in');

  expect(await account.documents.list(RESUME_STATES)).toHaveLength(1);
});

test('a forced sign-out closes an open dialog', async () => {
  const { server } = await renderApp({ path: 'profile' });
  await pressButton('Sign out');
  await screen.findByText('Sign out?');

  server.addRoute('POST /sync', () => buildErrorReply(401, 'token_invalid'));
  server.publishEvent({ type: 'ready' });

  await waitFor(() => expect(screen.queryAllByText('Sign out?')).toHaveLength(0));
});

test('the export is downloaded with the access token and shared', async () => {
  const { server, services } = await renderApp({ path: 'profile' });
  server.addRoute('GET /me', () => ({ body: server.state.user }));

  await pressButton('Export my data');

  await waitFor(() =>
    expect(services.fileSharing.shareArchive).toHaveBeenCalledWith({
      url: 'https://api.fernwell.example/me/export',
      headers: { Authorization: 'Bearer fake-access-token' },
      fileName: expect.stringMatching(/^fernwell-\d{4}-\d\d-\d\d\.zip$/),
    }),
  );
});

test('a sync that keeps failing does not block the export', async () => {
  const { services } = await renderWithQueuedNote();

  await pressButton('Export my data');
  await screen.findByText(/reached your account yet: 1 note\./);
  await pressButton('Export the rest');

  await waitFor(() => expect(services.fileSharing.shareArchive).toHaveBeenCalledTimes(1));
});

test('the export names a photo whose upload keeps failing', async () => {
  const phone = createTestPhone();
  const account = await phone.signIn();
  await queuePhotoUpload(phone.services, account, buildPhotoDetails(), PICKED_PHOTO_URI);
  phone.server.addRoute('POST /photos', () => ({ status: 500 }));
  phone.server.addRoute('GET /me', () => ({ body: phone.server.state.user }));
  launchApp(phone, 'profile');

  await pressButton('Export my data');

  expect(await screen.findByText(/reached your account yet: 1 photo\./)).toBeOnTheScreen();
});

test('an export without a connection reports the connection', async () => {
  const { server } = await renderWithQueuedNote();
  server.addRoute('GET /me', () => 'unreachable');

  await pressButton('Export my data');

  expect(await screen.findByText(/Check your connection and try again/)).toBeOnTheScreen();
});

describe('account deletion', () => {
  async function submitDeletion() {
    await fillField('Password', 'her password');
    await pressButton('Delete my account');
    await pressButton('Delete for good');
  }

  test("the account's database is erased", async () => {
    const { server, services } = await renderApp({ path: 'delete-account' });
    server.addRoute('DELETE /me', () => ({ status: 204 }));

    await submitDeletion();

    await findWelcome();
    expect(services.sqlDriver.listDatabaseNames()).toEqual(['device.db']);
  });

  test('a failure to open the store is reported', async () => {
    await renderApp({
      path: 'delete-account',
      createBilling: (dependencies) => ({
        ...createApiBilling(dependencies),
        openManagement: () => Promise.reject(new Error('No store app')),
      }),
    });

    await pressButton('Cancel your subscription');

    expect(await screen.findByText(/Something went wrong/)).toBeOnTheScreen();
  });

  test('a wrong password is reported on its field', async () => {
    const { server } = await renderApp({ path: 'delete-account' });
    const body = {
      code: 'validation_error',
      message: '',
      fieldErrors: { password: ['Wrong password.'] },
    };
    server.addRoute('DELETE /me', () => ({ status: 400, body }));

    await submitDeletion();

    expect(await screen.findByText('Wrong password.')).toBeOnTheScreen();
  });
});

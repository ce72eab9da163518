import { waitFor } from '@testing-library/react-native';

import { buildErrorReply, type FakeReply } from '../../../dev/fakeServer/router';
import { createSqlJsDriver } from '../../../test/sqlJsDriver';
import { createTestPhone } from '../../../test/testPhone';
import { loadAppRuntime } from '../appRuntime';

const NEW_TOKENS = { accessToken: 'new-access-token', refreshToken: 'new-refresh-token' };

/** A signed-in phone with one queued note, whose access token `GET /me` refuses. */
async function setUpPhone(refreshReply: FakeReply = { body: NEW_TOKENS }) {
  const phone = createTestPhone();
  await phone.signIn();
  const { auth } = await loadAppRuntime(phone.services);
  const account = auth.getState().account!;
  await account.records.save('sessionNotes', [{ id: 'session', text: '6 kg' }]);
  phone.server.addRoute('POST /auth/refresh', () => refreshReply);
  phone.server.addRoute('GET /me', ({ accessToken }) =>
    accessToken === NEW_TOKENS.accessToken ? {} : buildErrorReply(401, 'token_invalid'),
  );
  const countRequests = (path: string) =>
    phone.server.requests.filter((request) => request.path === path).length;
  const waitForSignOut = () => waitFor(() => expect(auth.getState().account).toBeNull());
  return { ...phone, auth, account, countRequests, waitForSignOut };
}

test('five simultaneous 401s cause one refresh and five retries', async () => {
  const { account, countRequests } = await setUpPhone();

  await Promise.all(Array.from({ length: 5 }, () => account.client.get('/me')));

  expect([countRequests('/auth/refresh'), countRequests('/me')]).toEqual([1, 10]);
});

test('refreshed tokens are stored', async () => {
  const { account, services } = await setUpPhone();

  await account.client.get('/me');

  expect(await services.tokenStorage.load()).toMatchObject(NEW_TOKENS);
});

test.each<[string, FakeReply]>([
  ['a lost reply', 'unreachable'],
  ['a 503', buildErrorReply(503, 'unavailable')],
])('%s from the refresh keeps the user signed in', async (_name, refreshReply) => {
  const { account, services } = await setUpPhone(refreshReply);

  await expect(account.client.get('/me')).rejects.toMatchObject({ isTransient: true });

  expect((await loadAppRuntime(services)).auth.getState().account).not.toBeNull();
});

test('a second 401 signs the user out', async () => {
  const { account, auth, server, waitForSignOut } = await setUpPhone();
  server.addRoute('GET /me', () => buildErrorReply(401, 'token_invalid'));

  await expect(account.client.get('/me')).rejects.toMatchObject({ status: 401 });

  await waitForSignOut();
  expect(auth.getState().cause).toBe('session_expired');
});

test('a forced sign-out keeps queued writes for the next sign-in', async () => {
  const { account, server, signIn, waitForSignOut } = await setUpPhone(
    buildErrorReply(401, 'token_invalid'),
  );
  await account.client.get('/me').catch(() => undefined);
  await waitForSignOut();

  await signIn();

  expect(server.records.list('sessionNotes')).toMatchObject([{ text: '6 kg' }]);
});

test("another account neither sees nor uploads the previous account's writes", async () => {
  const { account, server, signIn, waitForSignOut } = await setUpPhone(
    buildErrorReply(401, 'token_invalid'),
  );
  await account.client.get('/me').catch(() => undefined);
  await waitForSignOut();
  server.state.user = { ...server.state.user, id: 'other-user' };

  const otherAccount = await signIn();

  expect(await otherAccount.records.list('sessionNotes')).toEqual([]);
  expect(server.records.list('sessionNotes')).toEqual([]);
});

test("account_deleted erases the account's database", async () => {
  const { account, services, waitForSignOut } = await setUpPhone(
    buildErrorReply(401, 'account_deleted'),
  );

  await account.client.get('/me').catch(() => undefined);

  await waitForSignOut();
  expect(services.sqlDriver.listDatabaseNames()).toEqual(['device.db']);
});

test("a chosen sign-out erases the account's database and tokens", async () => {
  const { auth, services } = await setUpPhone();

  await auth.signOut();

  expect(services.sqlDriver.listDatabaseNames()).toEqual(['device.db']);
  expect(await services.tokenStorage.load()).toBeNull();
});

test('a chosen sign-out revokes the refresh token', async () => {
  const { auth, countRequests } = await setUpPhone();

  await auth.signOut();

  await waitFor(() => expect(countRequests('/auth/signout')).toBe(1));
});

test('an interrupted erasure ends at the next start', async () => {
  const { auth, services } = await setUpPhone();
  jest.spyOn(services.sqlDriver, 'delete').mockRejectedValueOnce(new Error('interrupted'));
  await auth.signOut().catch(() => undefined);

  await loadAppRuntime(services);

  expect(services.sqlDriver.listDatabaseNames()).toEqual(['device.db']);
});

describe('while an erasure keeps failing', () => {
  async function signOutWithoutErasure() {
    const phone = await setUpPhone();
    jest.spyOn(phone.services.sqlDriver, 'delete').mockRejectedValue(new Error('locked'));
    await expect(phone.auth.signOut()).rejects.toThrow('locked');
    return phone;
  }

  test('the refresh token is revoked', async () => {
    const { countRequests } = await signOutWithoutErasure();

    await waitFor(() => expect(countRequests('/auth/signout')).toBe(1));
  });

  test('the app opens and another account can sign in', async () => {
    const { server, signIn } = await signOutWithoutErasure();
    server.state.user = { ...server.state.user, id: 'other-user' };

    expect((await signIn()).user.id).toBe('other-user');
  });
});

test('a token that survived a reinstall is discarded', async () => {
  const { services } = await setUpPhone();

  const { auth } = await loadAppRuntime({ ...services, sqlDriver: createSqlJsDriver() });

  expect(auth.getState().account).toBeNull();
  expect(await services.tokenStorage.load()).toBeNull();
});

test('the account is restored without any request', async () => {
  const { services, server } = await setUpPhone();
  server.requests.length = 0;

  const { auth } = await loadAppRuntime(services);

  expect(auth.getState().account?.user.email).toBe('ana@example.com');
  expect(server.requests).toEqual([]);
});

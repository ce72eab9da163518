import { screen, waitFor } from '@testing-library/react-native';

import { buildErrorReply } from '../../dev/fakeServer/router';
import { CATALOGUE, SESSIONS } from '../../test/programFixtures';
import { launchApp, renderApp } from '../../test/renderApp';
import { createTestPhone } from '../../test/testPhone';
import { pressButton } from '../../test/userActions';
import { createProgress, moveProgress } from '../domain/playback';
import { RESUME_STATES } from '../services/playback/resumeStates';

test('staying signed in after the warning keeps an unfinished session resumable', async () => {
  const phone = createTestPhone(CATALOGUE);
  const account = await phone.signIn();
  const progress = moveProgress(createProgress(SESSIONS.second, null, 'log', new Date()), 90, 90);
  await account.documents.put(RESUME_STATES, progress, 'second');
  phone.isOffline.set(true);
  launchApp(phone, 'profile');
  await pressButton('Sign out');
  await screen.findByText('Sign out?');
  await pressButton('Sign out');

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

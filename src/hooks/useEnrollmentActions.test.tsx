import { screen } from '@testing-library/react-native';

import { buildProgramRecords, CATALOGUE } from '../../test/programFixtures';
import { launchApp } from '../../test/renderApp';
import { createTestPhone } from '../../test/testPhone';
import { pressButton } from '../../test/userActions';
import type { SyncRequest } from '../domain/models';
import { loadAppRuntime } from '../services/appRuntime';

/** Launches a phone whose first sync fails, for an account that is halfway through a program. */
async function launchBeforeFirstSync() {
  const phone = createTestPhone({ ...CATALOGUE, records: buildProgramRecords('steps', ['first']) });
  const { auth } = await loadAppRuntime(phone.services);
  await auth.startSession(phone.server.getAuthResponse());
  phone.server.addRoute('POST /sync', () => 'unreachable');
  launchApp(phone, 'programs/steps');
  await screen.findByRole('button', { name: 'Start program' });
  return phone;
}

test('Start before the first sync keeps the progress made on another phone', async () => {
  const { server } = await launchBeforeFirstSync();

  const press = pressButton('Start program');
  server.addRoute('POST /sync', ({ body }) => ({
    body: server.records.handleSync(body as SyncRequest),
  }));
  await press;

  expect(await screen.findByText('50%')).toBeOnTheScreen();
});

test('Start is refused while the first sync fails', async () => {
  await launchBeforeFirstSync();

  await pressButton('Start program');

  expect(await screen.findByText(/Check your connection and try again/)).toBeOnTheScreen();
});

import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildSession, buildWorkoutLog } from '../../../test/builders';
import { launchApp } from '../../../test/renderApp';
import { createTestPhone } from '../../../test/testPhone';
import { pressButton } from '../../../test/userActions';
import type { SyncRequest } from '../../domain/models';

const sessions = [buildSession({ id: 'session', title: 'Core pilates' })];

/** Launches a phone that holds one rejected log; the server accepts every later write. */
async function launchWithRejectedLog(path: string) {
  const phone = createTestPhone({ sessions });
  const account = await phone.signIn();
  const rejectedRecords = [
    { recordType: 'workoutLogs', id: 'log', fieldErrors: { loadsKg: ['Enter 500 or less.'] } },
  ];
  const { handleSync } = phone.server.records;
  phone.server.addRoute('POST /sync', () => ({
    body: { ...handleSync({ cursor: 0, changes: {} }), rejectedRecords },
  }));
  await account.records.save('workoutLogs', [buildWorkoutLog({ id: 'log', loadsKg: 900 })]);
  await account.sync.synchronize();
  phone.server.addRoute('POST /sync', ({ body }) => ({ body: handleSync(body as SyncRequest) }));
  launchApp(phone, path);
}

test('leads from the banner to what must be corrected', async () => {
  await launchWithRejectedLog('favourites');
  await pressButton('Review');
  expect(await screen.findByText('Loads: Enter 500 or less.')).toBeOnTheScreen();
});

test('clears a rejection once the record is corrected', async () => {
  await launchWithRejectedLog('sync-issues');
  await pressButton('Correct Core pilates');
  fireEvent.changeText(await screen.findByLabelText('Loads'), '9');
  await pressButton('Save changes');
  expect(await screen.findByText('All in order')).toBeOnTheScreen();
});

test('clears a rejection once the record is deleted', async () => {
  await launchWithRejectedLog('sync-issues');
  await pressButton('Delete Core pilates');
  await pressButton('Delete');
  expect(await screen.findByText('All in order')).toBeOnTheScreen();
});

test('hides the unreachable banner after a successful Retry', async () => {
  const phone = createTestPhone({ sessions });
  await phone.signIn();
  phone.server.addRoute('POST /sync', () => ({ status: 503 }));
  launchApp(phone, 'favourites');
  await screen.findByText('Can’t reach Fernwell');
  phone.server.addRoute('POST /sync', ({ body }) => ({
    body: phone.server.records.handleSync(body as SyncRequest),
  }));
  await pressButton('Retry sync');
  await waitFor(() => expect(screen.queryAllByText('Can’t reach Fernwell')).toHaveLength(0));
});

test('does not blame the connection when the server refuses the sync', async () => {
  const phone = createTestPhone({ sessions });
  await phone.signIn();
  phone.server.addRoute('POST /sync', () => ({ status: 400 }));
  launchApp(phone, 'favourites');
  expect(await screen.findByText('Can’t sync right now')).toBeOnTheScreen();
});

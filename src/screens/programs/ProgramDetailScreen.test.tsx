import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  buildProgramRecords,
  CATALOGUE,
  getDateFromToday,
  getInstantHoursAgo,
  WEEK_20,
} from '../../../test/programFixtures';
import { renderApp } from '../../../test/renderApp';
import { fillField, pressButton } from '../../../test/userActions';

const STEPS = { ...CATALOGUE, path: 'programs/steps' };
const PREGNANCY = { ...CATALOGUE, path: 'programs/pregnancy' };

function buildLeftProgramRecords() {
  const { enrollments, workoutLogs } = buildProgramRecords('steps', ['first']);
  const leaving = { status: 'left', updatedAt: getInstantHoursAgo(1) } as const;
  return { workoutLogs, enrollments: enrollments.map((record) => ({ ...record, ...leaving })) };
}

test('starts a program offline and syncs the enrollment later', async () => {
  const phone = await renderApp(STEPS);
  await screen.findByRole('button', { name: 'Start program' });
  act(() => phone.isOffline.set(true));

  await pressButton('Start program');
  await screen.findByRole('button', { name: 'Next session' });
  act(() => phone.isOffline.set(false));

  await waitFor(() =>
    expect(phone.server.records.list('enrollments')).toMatchObject([
      { id: 'steps', status: 'active' },
    ]),
  );
});

test('marks completed sessions and the next one', async () => {
  await renderApp({ ...STEPS, records: buildProgramRecords('steps', ['first']) });

  expect(
    await screen.findByRole('button', { name: /^First five minutes.*Completed/ }),
  ).toBeVisible();
  expect(await screen.findByRole('button', { name: /^Back for more.*Up next/ })).toBeVisible();
});

test('leaving keeps the progress', async () => {
  await renderApp({ ...STEPS, records: buildProgramRecords('steps', ['first']) });

  await pressButton('Program options');
  await pressButton('Leave program');
  await pressButton('Leave');

  await screen.findByRole('button', { name: 'Return to program' });
  expect(screen.getByText('50%')).toBeVisible();
});

test.each([
  ['Continue', '50%'],
  ['Start over', '0%'],
])('a returning user who chooses %s is at %s', async (choice, expected) => {
  await renderApp({ ...STEPS, records: buildLeftProgramRecords() });

  await pressButton('Return to program');
  await pressButton(choice);

  await screen.findByRole('button', { name: 'Next session' });
  expect(screen.getByText(expected)).toBeVisible();
});

test('completes the enrollment when every session is done', async () => {
  const records = buildProgramRecords('steps', ['first', 'second']);
  const phone = await renderApp({ ...STEPS, records });

  await waitFor(() =>
    expect(phone.server.records.list('enrollments')).toMatchObject([{ status: 'completed' }]),
  );
});

test('celebrates a finished program and suggests another', async () => {
  await renderApp({ ...STEPS, records: buildProgramRecords('steps', ['first', 'second']) });

  expect(await screen.findByText('You finished First Steps')).toBeOnTheScreen();
  expect(
    await screen.findByRole('button', { name: /^Daily Pilates, When you’re ready/ }),
  ).toBeOnTheScreen();
});

test('a finished program can be started over', async () => {
  await renderApp({ ...STEPS, records: buildProgramRecords('steps', ['first', 'second']) });

  await pressButton('Done');
  await pressButton('Start again');
  await pressButton('Start over');

  expect(await screen.findByText('0%')).toBeVisible();
});

test('opens on the current week, with later weeks coming soon', async () => {
  await renderApp({ ...PREGNANCY, stage: WEEK_20 });

  expect(await screen.findByRole('radio', { name: 'Week 20' })).toBeChecked();
  expect(
    await screen.findByRole('button', { name: /^Calm before sleep.*Coming soon/ }),
  ).toBeVisible();
});

test('shows an earlier week when it is chosen', async () => {
  await renderApp({ ...PREGNANCY, stage: WEEK_20 });

  fireEvent.press(await screen.findByRole('radio', { name: 'Week 19' }));

  expect(await screen.findByRole('button', { name: /^Steady legs/ })).toBeVisible();
});

test('asks for the due date before starting the pregnancy program from another stage', async () => {
  const phone = await renderApp(PREGNANCY);

  await pressButton('Start program');
  await fillField('Due date', getDateFromToday(140));
  await pressButton('Save and start');

  await screen.findByRole('button', { name: 'Next session' });
  await waitFor(() => expect(phone.server.records.list('stages')).toMatchObject([WEEK_20]));
});

test('opens the Paywall when a lapsed member plans her program', async () => {
  const entitlement = { status: 'expired', isTrialAvailable: false } as const;
  await renderApp({ ...STEPS, entitlement, records: buildProgramRecords('steps') });

  await pressButton('Plan my program');

  expect(await screen.findByRole('button', { name: 'Restore purchases' })).toBeOnTheScreen();
});

test('does not name mothers after a loss', async () => {
  await renderApp({ ...STEPS, stage: { pregnancyEndedDate: getDateFromToday(-7) } });

  expect(await screen.findByText(/^2 sessions · Beginner/)).toBeVisible();
});

test('says when a program no longer exists', async () => {
  await renderApp({ ...CATALOGUE, path: 'programs/removed' });

  expect(await screen.findByText('This program is no longer available')).toBeVisible();
});

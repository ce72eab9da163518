import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildPlannedSession } from '../../../test/builders';
import {
  buildProgramRecords,
  CATALOGUE,
  getDateFromToday,
  getInstantHoursAgo,
  SESSIONS,
  WEEK_20,
} from '../../../test/programFixtures';
import { launchApp, renderApp } from '../../../test/renderApp';
import { createTestPhone } from '../../../test/testPhone';
import { fillField, pressButton } from '../../../test/userActions';
import { createProgress, moveProgress } from '../../domain/playback';
import { RESUME_STATES } from '../../services/playback/resumeStates';

const path = 'profile/stage';
const PREGNANT = { ...CATALOGUE, stage: WEEK_20, records: buildProgramRecords('pregnancy') };

describe('a birth', () => {
  async function recordBirth() {
    await pressButton('My baby is here');
    await fillField('Birth date', getDateFromToday(-1));
    await pressButton('Save');
  }

  test('ends the pregnancy program and offers the postpartum one', async () => {
    const phone = await renderApp({ ...PREGNANT, path });

    await recordBirth();
    await pressButton('Start program');

    await waitFor(() =>
      expect(phone.server.records.list('enrollments')).toMatchObject([
        { id: 'pregnancy', status: 'left' },
        { id: 'postpartum', status: 'active' },
      ]),
    );
  });

  test('needs its date', async () => {
    await renderApp({ ...PREGNANT, path });

    await pressButton('My baby is here');
    await pressButton('Save');

    expect(await screen.findByText('Choose the day you gave birth.')).toBeOnTheScreen();
  });
});

describe('a loss recorded offline', () => {
  async function recordLossOffline() {
    const plan = buildPlannedSession({
      sessionId: 'week20',
      at: getInstantHoursAgo(-24),
      reminderMin: 15,
    });
    const phone = createTestPhone({
      ...PREGNANT,
      records: { ...PREGNANT.records, plannedSessions: [plan] },
    });
    const account = await phone.signIn();
    const progress = moveProgress(createProgress(SESSIONS.week20, null, 'log', new Date()), 90, 90);
    await account.documents.put(RESUME_STATES, progress, 'week20');
    await phone.services.reminders.requestPermission();
    launchApp(phone, path);
    await waitFor(() => expect(phone.services.reminders.scheduled.get()).toHaveLength(1));
    act(() => phone.isOffline.set(true));

    await pressButton('I’ve had a loss');
    await pressButton('Continue');
    await screen.findByText('Take all the time you need');
    return { phone, account };
  }

  test('sets the general stage and leaves the pregnancy program', async () => {
    const { account } = await recordLossOffline();

    expect(await account.records.list('stages')).toMatchObject([
      { stage: 'general', dueDate: null },
    ]);
    expect(await account.records.list('enrollments')).toMatchObject([{ status: 'left' }]);
  });

  test('removes the plans, reminders and resume card', async () => {
    const { phone, account } = await recordLossOffline();

    expect(await account.records.list('plannedSessions')).toEqual([]);
    expect(await account.documents.list(RESUME_STATES)).toEqual([]);
    await waitFor(() => expect(phone.services.reminders.scheduled.get()).toEqual([]));
  });

  test('leads to a Home with no pregnancy or baby content', async () => {
    await recordLossOffline();

    await pressButton('Back');

    await screen.findByText('Gentle suggestions are on');
    expect(screen.queryByText(/pregnan|postpartum|baby|Nine Months|First Year|Hips/i)).toBeNull();
  });
});

test('gentle mode can be turned off', async () => {
  await renderApp({ path, stage: { pregnancyEndedDate: getDateFromToday(-3) } });

  await pressButton('Turn off gentle suggestions');

  expect(await screen.findByText('General fitness')).toBeVisible();
});

test('the warning symptoms stay available in gentle mode', async () => {
  await renderApp({ path, stage: { pregnancyEndedDate: getDateFromToday(-3) } });

  await pressButton('When to stop and call');

  expect(await screen.findByText('Heavy bleeding')).toBeVisible();
});

test('a general member is not told when to call a midwife', async () => {
  await renderApp({ path });

  await screen.findByRole('button', { name: 'Change my stage' });

  expect(screen.queryByRole('button', { name: 'When to stop and call' })).toBeNull();
});

test('changing to postpartum in the stage picker offers the postpartum program', async () => {
  await renderApp({ ...CATALOGUE, path });

  await pressButton('Change my stage');
  fireEvent.press(await screen.findByRole('radio', { name: 'I gave birth' }));
  await fillField('Birth date', getDateFromToday(-10));
  await pressButton('Save');

  expect(await screen.findByText('Start First Year?')).toBeOnTheScreen();
});

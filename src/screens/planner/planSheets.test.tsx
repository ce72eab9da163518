import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildEnrollment, buildProgram, buildWorkoutLog } from '../../../test/builders';
import {
  buildPlan,
  listServerPlans,
  SESSION,
  startClockAt,
  toIso,
} from '../../../test/planFixtures';
import { renderApp } from '../../../test/renderApp';
import type { TestPhoneOptions } from '../../../test/testPhone';
import { fillField, pressButton } from '../../../test/userActions';
import type { PlannedSession } from '../../domain/models';

startClockAt('2027-01-13T10:00');

describe('the Plan Session sheet', () => {
  async function openSheet(options: TestPhoneOptions = {}) {
    const phone = await renderApp({ path: 'sessions/session', sessions: [SESSION], ...options });
    await screen.findByRole('heading', { name: SESSION.title });
    await pressButton('Plan');
    await screen.findByRole('heading', { name: 'Plan this session' });
    return phone;
  }

  test('saves the chosen date, time and reminder', async () => {
    const phone = await openSheet();

    await fillField('Date', '2027-01-20');
    await fillField('Time', '18:30');
    fireEvent.press(screen.getByRole('radio', { name: '1 hour before' }));
    await pressButton('Save plan');

    await waitFor(() =>
      expect(listServerPlans(phone)).toMatchObject([
        { sessionId: 'session', at: toIso('2027-01-20T18:30'), reminderMin: 60 },
      ]),
    );
  });

  test('refuses a time that passed while it was open', async () => {
    await openSheet();
    jest.setSystemTime(new Date('2027-01-14T08:01'));

    await pressButton('Save plan');

    expect(await screen.findByText('That time has passed. Choose a later one.')).toBeOnTheScreen();
  });

  test('starts a week-locked session on its opening day', async () => {
    const phone = await openSheet({
      programs: [buildProgram({ schedule: 'pregnancy', weekIndex: { session: 22 } })],
      stage: { stage: 'pregnant', dueDate: '2027-06-02' },
    });

    await pressButton('Save plan');

    await waitFor(() =>
      expect(listServerPlans(phone)).toMatchObject([{ at: toIso('2027-01-27T08:00') }]),
    );
  });

  test("says that today's log already completes a plan for later today", async () => {
    const workoutLogs = [buildWorkoutLog({ startedAt: toIso('2027-01-13T07:00') })];
    await openSheet({ records: { workoutLogs } });

    await fillField('Time', '18:30');
    await fillField('Date', '2027-01-13');

    expect(await screen.findByText(/already done this session today/)).toBeOnTheScreen();
  });

  test('links to the settings when notifications are denied', async () => {
    const { services } = await openSheet();
    services.reminders.isDenied.set(true);

    await pressButton('Save plan');
    await screen.findByText(/The reminder was skipped because notifications are off/);
    await pressButton('Settings');

    expect(services.openSettings).toHaveBeenCalledTimes(1);
  });
});

describe('a program', () => {
  const renderProgram = (plannedSessions: PlannedSession[] = []) =>
    renderApp({
      path: 'programs/program',
      sessions: [SESSION],
      programs: [buildProgram({ id: 'program', sessionIds: [SESSION.id] })],
      records: { enrollments: [buildEnrollment()], plannedSessions },
    });

  test('is planned on the chosen weekdays', async () => {
    const phone = await renderProgram();

    await pressButton('Plan my program');
    fireEvent.press(await screen.findByRole('checkbox', { name: 'Thursday' }));
    await pressButton('Plan 1 session');

    await waitFor(() =>
      expect(listServerPlans(phone)).toMatchObject([
        { programId: 'program', at: toIso('2027-01-14T08:00') },
      ]),
    );
  });

  test('that she leaves offers to remove its plans', async () => {
    const phone = await renderProgram([buildPlan('2027-01-15T08:00', { programId: 'program' })]);

    await pressButton('Program options');
    await pressButton('Leave program');
    await pressButton('Leave');
    await pressButton('Remove plans');

    await waitFor(() => expect(listServerPlans(phone)).toEqual([]));
  });

  test('has its pending plans removed from the sheet', async () => {
    const phone = await renderProgram([buildPlan('2027-01-15T08:00', { programId: 'program' })]);

    await pressButton('Plan my program');
    await pressButton('Remove 1 planned session');
    // The dialog hides the sheet's React ancestors, which a phone's Modal does not inherit.
    fireEvent.press(await screen.findByLabelText('Remove plans', { includeHiddenElements: true }));

    await waitFor(() => expect(listServerPlans(phone)).toEqual([]));
  });
});

import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildProgram, buildWorkoutLog } from '../../../test/builders';
import {
  buildPlan,
  listServerPlans,
  SESSION,
  startClockAt,
  toIso,
} from '../../../test/planFixtures';
import { launchApp, renderApp } from '../../../test/renderApp';
import { createTestPhone, type TestPhoneOptions } from '../../../test/testPhone';
import { fillField, pressButton } from '../../../test/userActions';
import type { PlannedSession } from '../../domain/models';
// Routes load lazily; importing them here keeps their compilation out of the first test's timeout.
import '../home/HomeScreen';
import './ChooseSessionScreen';
import './PlannerScreen';

// Jest would load the library's compiled build, whose gesture callbacks are not all worklets.
jest.mock('react-native-gesture-handler/ReanimatedSwipeable', () =>
  jest.requireActual('react-native-gesture-handler/src/components/ReanimatedSwipeable'),
);

startClockAt('2027-01-13T10:00');

/** `detail` is the card's second line, such as "08:00 · Missed". */
const findPlanCard = (detail: string) =>
  screen.findByRole('button', { name: `${SESSION.title}, ${detail}` });

function renderPlanner(plans: PlannedSession[], options: TestPhoneOptions = {}) {
  const records = { plannedSessions: plans, ...options.records };
  return renderApp({ path: 'planner', sessions: [SESSION], ...options, records });
}

test('the week shows missed, done and planned sessions', async () => {
  const workoutLogs = [buildWorkoutLog({ startedAt: toIso('2027-01-12T12:40') })];
  const plans = ['2027-01-11T08:00', '2027-01-12T12:30', '2027-01-15T18:30'].map((time) =>
    buildPlan(time),
  );
  await renderPlanner(plans, { records: { workoutLogs } });

  expect(await findPlanCard('08:00 · Missed')).toBeOnTheScreen();
  expect(await findPlanCard('12:30 · Done')).toBeOnTheScreen();
  expect(await findPlanCard('18:30 · 10 min')).toBeOnTheScreen();
});

test("next week's plan appears after Next week", async () => {
  await renderPlanner([buildPlan('2027-01-18T08:00')]);
  await screen.findByText('Nothing planned this week');

  await pressButton('Next week');

  expect(await findPlanCard('08:00 · 10 min')).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: '18 – 24 January' })).toBeOnTheScreen();
});

test('an empty week links to the next plan', async () => {
  await renderPlanner([buildPlan('2027-02-03T08:00')]);

  await pressButton('Next plan: 3 Feb 08:00');

  expect(await findPlanCard('08:00 · 10 min')).toBeOnTheScreen();
});

test('a link with an invalid date opens the current week', async () => {
  await renderApp({ path: 'planner?date=2027-02-31' });

  expect(await screen.findByRole('heading', { name: '11 – 17 January' })).toBeOnTheScreen();
});

test('a plan is marked as done from its menu', async () => {
  const phone = await renderPlanner([buildPlan('2027-01-15T08:00')]);

  await pressButton('Options for Core pilates');
  await pressButton('Mark as done');

  await waitFor(() => expect(listServerPlans(phone)).toMatchObject([{ status: 'done' }]));
});

test("Undo restores a plan deleted through the screen reader's action", async () => {
  await renderPlanner([buildPlan('2027-01-15T08:00')]);
  fireEvent(await findPlanCard('08:00 · 10 min'), 'accessibilityAction', {
    nativeEvent: { actionName: 'Delete' },
  });
  await screen.findByText('Nothing planned yet');

  await pressButton('Undo');

  expect(await findPlanCard('08:00 · 10 min')).toBeOnTheScreen();
});

test('"Move it" moves a missed plan to the next occurrence of its time', async () => {
  const phone = await renderPlanner([buildPlan('2027-01-11T08:00', { id: 'plan' })]);

  await pressButton('Move it: Core pilates');
  await pressButton('Save plan');

  await waitFor(() =>
    expect(listServerPlans(phone)).toMatchObject([{ id: 'plan', at: toIso('2027-01-14T08:00') }]),
  );
});

test('a plan that now lies before its week opens says so', async () => {
  await renderPlanner([buildPlan('2027-01-15T08:00')], {
    programs: [buildProgram({ schedule: 'pregnancy', weekIndex: { [SESSION.id]: 21 } })],
    stage: { stage: 'pregnant', dueDate: '2027-06-02' },
  });

  expect(await findPlanCard('08:00 · Opens 20 Jan')).toBeOnTheScreen();
});

test('a session found by text is planned on the selected day', async () => {
  const phone = await renderPlanner([]);
  fireEvent.press(await screen.findByRole('tab', { name: 'Saturday, 16 Jan, 0 sessions' }));

  await pressButton('Add a plan');
  await fillField('Find a session', ' PILATÈS ');
  await screen.findByRole('heading', { name: '1 session' });
  await pressButton(/^Core pilates/);
  await pressButton('Save plan');

  expect(await findPlanCard('08:00 · 10 min')).toBeOnTheScreen();
  await waitFor(() =>
    expect(listServerPlans(phone)).toMatchObject([{ at: toIso('2027-01-16T08:00') }]),
  );
});

test('"Turn on" schedules the reminders of plans made on another phone', async () => {
  const { services } = await renderPlanner([buildPlan('2027-01-15T08:00', { reminderMin: 60 })]);

  await pressButton('Turn on');

  await waitFor(() =>
    expect(services.reminders.scheduled.get()).toMatchObject([{ at: toIso('2027-01-15T07:00') }]),
  );
});

test('a lapsed member is told that her reminders are paused', async () => {
  await renderPlanner([buildPlan('2027-01-15T08:00', { reminderMin: 15 })], {
    entitlement: { status: 'expired' },
  });

  expect(await screen.findByText('Reminders are paused until you subscribe.')).toBeOnTheScreen();
});

test('Retry loads the week after the catalogue failed', async () => {
  const phone = createTestPhone({ sessions: [SESSION] });
  await phone.signIn();
  phone.server.addRoute('GET /catalogue', () => ({ status: 404 }));
  launchApp(phone, 'planner');
  await screen.findByText('We couldn’t load this');

  phone.server.addRoute('GET /catalogue', () => ({ body: phone.server.state.catalogue }));
  await pressButton('Retry');

  expect(await screen.findByText('Nothing planned yet')).toBeOnTheScreen();
});

test('a visitor is invited to create an account', async () => {
  await renderApp({ path: 'planner', isSignedIn: false });

  expect(await screen.findByRole('button', { name: 'Create my account' })).toBeOnTheScreen();
});

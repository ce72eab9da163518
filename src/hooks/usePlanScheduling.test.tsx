import { focusManager } from '@tanstack/react-query';
import { act, screen, waitFor } from '@testing-library/react-native';

import { buildPlan, SESSION, startClockAt } from '../../test/planFixtures';
import { launchApp } from '../../test/renderApp';
import { createTestPhone, type TestPhone, type TestPhoneOptions } from '../../test/testPhone';
import { pressButton } from '../../test/userActions';
import { setCalendarLinks } from '../services/planning/calendarEvents';

startClockAt('2027-01-13T10:00');

const PLAN = buildPlan('2027-01-14T08:00', { reminderMin: 15 });

async function createPhoneWithPlan(options: TestPhoneOptions = {}) {
  const records = { plannedSessions: [PLAN] };
  const phone = createTestPhone({ sessions: [SESSION], records, ...options });
  const account = await phone.signIn();
  await phone.services.reminders.requestPermission();
  await phone.services.calendar.requestPermission();
  await setCalendarLinks(account.documents, [PLAN.id], true);
  return phone;
}

function waitForCounts({ services }: TestPhone, expected: { reminders: number; events: number }) {
  return waitFor(() =>
    expect({
      reminders: services.reminders.scheduled.get().length,
      events: services.calendar.events.get().length,
    }).toEqual(expected),
  );
}

async function launchWithPlan(path: string, options?: TestPhoneOptions) {
  const phone = await createPhoneWithPlan(options);
  launchApp(phone, path);
  await waitForCounts(phone, { reminders: 1, events: 1 });
  return phone;
}

test('a reminder opens its session from a cold start', async () => {
  const phone = await createPhoneWithPlan();
  phone.services.reminders.openedTarget.set({ sessionId: SESSION.id });

  launchApp(phone);

  expect(await screen.findByText(SESSION.description)).toBeOnTheScreen();
});

test('a reminder opens its session while the app is running', async () => {
  const { services } = await launchWithPlan('home');

  act(() => services.reminders.openedTarget.set({ sessionId: SESSION.id }));

  expect(await screen.findByText(SESSION.description)).toBeOnTheScreen();
});

test('Home shows the next planned session', async () => {
  await launchWithPlan('home');

  expect(
    await screen.findByRole('button', { name: 'Planned · Tomorrow 08:00, Core pilates' }),
  ).toBeOnTheScreen();
});

test('reminders pause when access expires', async () => {
  const phone = await launchWithPlan('home');

  phone.server.state.entitlement = { ...phone.server.state.entitlement, status: 'expired' };
  phone.server.publishEvent({ type: 'entitlementChanged' });

  await waitForCounts(phone, { reminders: 0, events: 1 });
});

test('a permission granted in the settings takes effect on foreground', async () => {
  const phone = await createPhoneWithPlan();
  phone.services.calendar.isDenied.set(true);
  launchApp(phone, 'home');
  await waitForCounts(phone, { reminders: 1, events: 0 });

  await act(async () => focusManager.setFocused(false));
  phone.services.calendar.isDenied.set(false);
  await act(async () => focusManager.setFocused(true));

  await waitForCounts(phone, { reminders: 1, events: 1 });
});

test('signing out clears reminders and calendar events', async () => {
  const phone = await launchWithPlan('profile');

  await pressButton('Sign out');
  await screen.findByText('Sign out?');
  await pressButton('Sign out');

  await waitForCounts(phone, { reminders: 0, events: 0 });
});

test("a loss recorded offline clears the pregnancy's reminders and calendar events", async () => {
  const phone = await launchWithPlan('profile/stage', {
    sessions: [{ ...SESSION, level: 'pregnancy' }],
    stage: { stage: 'pregnant', dueDate: '2027-06-02' },
  });
  act(() => phone.isOffline.set(true));

  await pressButton('I’ve had a loss');
  await pressButton('Continue');

  await waitForCounts(phone, { reminders: 0, events: 0 });
});

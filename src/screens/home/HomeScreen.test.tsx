import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { FAKE_EMAIL, FAKE_PASSWORD } from '../../../dev/fakeServer/fixtures';
import {
  buildProgramRecords,
  CATALOGUE,
  getDateFromToday,
  WEEK_20,
} from '../../../test/programFixtures';
import { launchApp, renderApp } from '../../../test/renderApp';
import { createTestPhone } from '../../../test/testPhone';
import { fillField, pressButton } from '../../../test/userActions';
import { formatShortDate } from '../../domain/dateFormats';

const POSTPARTUM_WEEK_7 = { stage: 'postpartum', birthDate: getDateFromToday(-43) } as const;

test('offers a new pregnant member the pregnancy program at her week', async () => {
  await renderApp({ ...CATALOGUE, stage: WEEK_20 });

  expect(
    await screen.findByRole('button', {
      name: /^Nine Months, Your program to start, Week 20 of 40/,
    }),
  ).toBeOnTheScreen();
});

test('leads with a fathers’ program for a father', async () => {
  await renderApp({ ...CATALOGUE, profile: { preferredAudience: 'fathers' } });

  expect(
    await screen.findByRole('button', { name: /^Strong Dad, Your program to start/ }),
  ).toBeOnTheScreen();
});

test('leads with the next session of the current week', async () => {
  await renderApp({ ...CATALOGUE, stage: WEEK_20, records: buildProgramRecords('pregnancy') });

  expect(await screen.findByRole('button', { name: 'Play Hips and back' })).toBeOnTheScreen();
});

test('says when the next week opens once this week is done', async () => {
  const records = buildProgramRecords('pregnancy', ['week20']);
  await renderApp({ ...CATALOGUE, stage: WEEK_20, records });

  const openingDay = formatShortDate(getDateFromToday(7));
  expect(await screen.findByText(`Next week opens on ${openingDay}`)).toBeOnTheScreen();
});

test('counts the completed sessions', async () => {
  await renderApp({ ...CATALOGUE, records: buildProgramRecords('steps', ['first', 'first']) });

  expect(await screen.findByRole('button', { name: '2 sessions completed' })).toBeOnTheScreen();
});

test('suggests only sessions that fit the chosen time', async () => {
  await renderApp(CATALOGUE);
  await screen.findByRole('button', { name: /^Back for more/ });

  fireEvent.press(screen.getByRole('radio', { name: '5 min' }));

  expect(screen.queryByRole('button', { name: /^Back for more/ })).toBeNull();
  expect(screen.getByRole('button', { name: /^First five minutes/ })).toBeOnTheScreen();
});

test('recording the postnatal check widens the suggestions', async () => {
  await renderApp({ ...CATALOGUE, stage: POSTPARTUM_WEEK_7 });
  await screen.findByRole('button', { name: /^First breaths/ });
  expect(screen.queryByRole('button', { name: /^Little bridges/ })).toBeNull();

  await pressButton('Yes, I’ve had it');

  expect(await screen.findByRole('button', { name: /^Little bridges/ })).toBeOnTheScreen();
});

test('asks whether anything has changed past the due date, until she says not yet', async () => {
  await renderApp({ ...CATALOGUE, stage: { stage: 'pregnant', dueDate: getDateFromToday(-1) } });
  await screen.findByText('Has anything changed?');

  await pressButton('Not yet');

  await waitFor(() => expect(screen.queryByText('Has anything changed?')).not.toBeOnTheScreen());
});

test('shows a visitor locked programs and a way to sign up', async () => {
  await renderApp({ ...CATALOGUE, isSignedIn: false, path: 'home' });

  expect(await screen.findByRole('button', { name: /^First Steps.*Locked$/ })).toBeOnTheScreen();
  expect(await screen.findByRole('button', { name: 'Sign up' })).toBeOnTheScreen();
});

test('recovers with Retry when the catalogue could not be loaded', async () => {
  const phone = createTestPhone(CATALOGUE);
  await phone.signIn();
  let response: { status: number; body?: unknown } = { status: 500 };
  phone.server.addRoute('GET /catalogue', () => response);
  launchApp(phone);
  await screen.findByRole('button', { name: 'Retry' });

  response = { status: 200, body: CATALOGUE };
  await pressButton('Retry');

  expect(await screen.findByText('How long have you got?')).toBeOnTheScreen();
});

test('shows no session count before her history has reached the phone', async () => {
  const phone = createTestPhone(CATALOGUE);
  phone.server.addRoute('POST /sync', () => 'unreachable');
  launchApp(phone, 'sign-in');

  await fillField('Email', FAKE_EMAIL);
  await fillField('Password', FAKE_PASSWORD);
  await pressButton('Sign in');

  await screen.findByText('Can’t reach Fernwell');
  expect(screen.queryByLabelText('0 sessions completed')).toBeNull();
});

import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildProgram, buildSession } from '../../../test/builders';
import { launchApp, renderApp } from '../../../test/renderApp';
import { createTestPhone } from '../../../test/testPhone';
import { addCalendarDays, toCalendarDate } from '../../domain/calendarDates';

const sessions = [
  buildSession({ id: 'core', title: 'Core pilates' }),
  buildSession({ id: 'jumps', title: 'Jump around', activity: 'cardio', isLowImpact: false }),
  buildSession({ id: 'bump', title: 'Bump yoga', activity: 'yoga', level: 'pregnancy' }),
];
const pregnantStage = {
  stage: 'pregnant',
  dueDate: addCalendarDays(toCalendarDate(new Date()), 140),
} as const;

const listTitles = () =>
  screen
    .queryAllByRole('button', { name: /, 10 min, / })
    .map((row) => row.props.accessibilityLabel.split(',')[0]);

async function renderSearch(options = {}) {
  const phone = await renderApp({ path: 'search', sessions, ...options });
  await screen.findByText('Core pilates');
  return phone;
}

it('narrows the list while the user types', async () => {
  await renderSearch();
  fireEvent.changeText(screen.getByLabelText('Search sessions'), 'JUMP');
  expect(listTitles()).toEqual(['Jump around']);
});

it('filters by the activities ticked in the sheet', async () => {
  await renderSearch();
  fireEvent.press(screen.getByRole('button', { name: 'Activity filter' }));
  fireEvent.press(await screen.findByRole('checkbox', { name: 'Yoga' }));
  fireEvent.press(screen.getByRole('checkbox', { name: 'Cardio' }));
  fireEvent.press(screen.getByRole('button', { name: 'Show 2 sessions' }));
  await waitFor(() => expect(listTitles()).toEqual(['Jump around', 'Bump yoga']));
});

it('hides sessions with jumping when Quiet is on', async () => {
  await renderSearch();
  fireEvent.press(screen.getByRole('checkbox', { name: 'Quiet, no jumping' }));
  expect(listTitles()).toEqual(['Core pilates', 'Bump yoga']);
});

it('restores the full list from the empty state', async () => {
  await renderSearch();
  fireEvent.changeText(screen.getByLabelText('Search sessions'), 'trampoline');
  expect(screen.getByText('No session matches')).toBeOnTheScreen();
  fireEvent.press(screen.getByRole('button', { name: 'Clear filters' }));
  expect(listTitles()).toHaveLength(3);
});

it('lists pregnancy sessions first for a pregnant member', async () => {
  await renderSearch({ stage: pregnantStage });
  expect(listTitles()).toEqual(['Bump yoga', 'Core pilates', 'Jump around']);
});

it('shows when a week-locked session opens', async () => {
  const program = buildProgram({ schedule: 'pregnancy', weekIndex: { bump: 30 } });
  await renderSearch({ stage: pregnantStage, programs: [program] });
  expect(
    screen.getByRole('button', { name: /^Bump yoga, .*Coming soon · opens \d+ \w+$/ }),
  ).toBeOnTheScreen();
});

it('shows a lapsed member locked sessions and a way to subscribe', async () => {
  await renderSearch({ entitlement: { status: 'expired', isTrialAvailable: false } });
  expect(await screen.findByRole('button', { name: 'Subscribe' })).toBeOnTheScreen();
  expect(screen.getAllByRole('button', { name: /, Locked$/ })).toHaveLength(3);
});

it('invites a visitor to sign up when she taps a heart', async () => {
  await renderSearch({ isSignedIn: false });
  fireEvent.press(screen.getByRole('button', { name: 'Add Core pilates to favourites' }));
  expect(screen.getByText('Create an account to keep your favourites.')).toBeOnTheScreen();
});

it('loads the catalogue on Retry after a failure', async () => {
  const phone = createTestPhone();
  phone.server.addRoute('GET /catalogue', () => ({ status: 500 }));
  launchApp(phone, 'search');
  const retryButton = await screen.findByRole('button', { name: 'Retry' });
  phone.server.addRoute('GET /catalogue', () => ({ body: { sessions, programs: [] } }));
  fireEvent.press(retryButton);
  expect(await screen.findByText('3 sessions')).toBeOnTheScreen();
});

it('counts a favourite made offline as waiting', async () => {
  const phone = await renderSearch();
  act(() => phone.isOffline.set(true));
  fireEvent.press(screen.getByRole('button', { name: 'Add Core pilates to favourites' }));
  expect(await screen.findByText('You’re offline · 1 change waiting')).toBeOnTheScreen();
});

import { fireEvent, screen } from '@testing-library/react-native';
import { subWeeks } from 'date-fns/subWeeks';

import { buildSession, buildWorkoutLog } from '../../../../test/builders';
import { renderApp } from '../../../../test/renderApp';
import type { Profile, WorkoutLog } from '../../../domain/models';

const SESSION = buildSession({ id: 'session', title: 'Core pilates', activity: 'pilates' });

const buildLog = (weeksAgo: number, overrides: Partial<WorkoutLog> = {}) =>
  buildWorkoutLog({ startedAt: subWeeks(new Date(), weeksAgo).toISOString(), ...overrides });

const openStats = (workoutLogs: WorkoutLog[], profile?: Partial<Profile>) =>
  renderApp({ path: 'progress', sessions: [SESSION], records: { workoutLogs }, profile });

test('a visitor is invited to create an account', async () => {
  await renderApp({ path: 'progress', isSignedIn: false });
  expect(await screen.findByText('See how far you’ve come')).toBeOnTheScreen();
});

test('without logs, the empty state leads to Search', async () => {
  await openStats([]);
  fireEvent.press(await screen.findByRole('button', { name: 'Find a session' }));
  expect(await screen.findByRole('tab', { name: 'Search', selected: true })).toBeOnTheScreen();
});

test('the cards and the breakdown add up the logs', async () => {
  await openStats([buildLog(0, { activeSec: 1200, calories: 140 }), buildLog(1, { calories: 28 })]);
  expect(await screen.findByText('2 sessions · 30 min')).toBeOnTheScreen();
  for (const label of ['Sessions: 2', 'Minutes: 30', 'Calories: 168', 'Active weeks: 2']) {
    expect(screen.getByLabelText(label)).toBeOnTheScreen();
  }
});

test('calories without a weight are labelled as an estimate', async () => {
  await openStats([buildLog(0, { isCaloriesEstimated: true })]);
  expect(await screen.findByText('kcal estimate')).toBeOnTheScreen();
  expect(screen.getByText('Today · 10 min · 28 kcal (estimate)')).toBeOnTheScreen();
});

test('"Hide weight and calories" removes every calorie figure', async () => {
  await openStats([buildLog(0)], { hideBodyMetrics: true });
  expect(await screen.findByText('Today · 10 min')).toBeOnTheScreen();
  expect(screen.queryByText(/calories|kcal/i)).toBeNull();
});

test('tapping a bar shows its value', async () => {
  await openStats([buildLog(2, { activeSec: 1500 })]);
  fireEvent.press(await screen.findByRole('button', { name: /^Week of .*: 25 minutes/ }));
  expect(screen.getByText('25 minutes, 1 session')).toBeOnTheScreen();
});

test('the chart pages back as far as the oldest log', async () => {
  await openStats([buildLog(9, { activeSec: 1500 })]);
  fireEvent.press(await screen.findByRole('button', { name: 'Earlier weeks' }));
  expect(screen.getByRole('button', { name: /: 25 minutes/ })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Earlier weeks' })).toBeDisabled();
});

test('a history row opens its log', async () => {
  await openStats([buildLog(0, { note: 'Felt steady' })]);
  fireEvent.press(await screen.findByRole('button', { name: /^Core pilates, Today/ }));
  expect(await screen.findByDisplayValue('Felt steady')).toBeOnTheScreen();
});

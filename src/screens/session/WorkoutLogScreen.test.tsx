import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildSession, buildWorkoutLog } from '../../../test/builders';
import { renderApp } from '../../../test/renderApp';
import { pressButton } from '../../../test/userActions';

const log = buildWorkoutLog({ id: 'log', loadsKg: 6, calories: 28, isCaloriesEstimated: true });

async function renderLog(options = {}) {
  const phone = await renderApp({
    path: 'logs/log',
    sessions: [buildSession({ id: 'session' })],
    records: { workoutLogs: [log] },
    ...options,
  });
  await screen.findByRole('button', { name: /^Core pilates, / });
  return phone;
}

it('saves an edit and leaves the calories alone', async () => {
  const phone = await renderLog({ profile: { weightKg: 90 } });
  fireEvent.press(screen.getByRole('radio', { name: 'Great' }));
  fireEvent.changeText(screen.getByLabelText('Loads'), '7,5');
  await pressButton('Save changes');
  await waitFor(() =>
    expect(phone.server.records.list('workoutLogs')).toMatchObject([
      { feeling: 5, loadsKg: 7.5, calories: 28 },
    ]),
  );
});

it('shows a message on malformed loads', async () => {
  await renderLog();
  fireEvent.changeText(screen.getByLabelText('Loads'), 'abc');
  await pressButton('Save changes');
  expect(await screen.findByText(/^Enter a number in kg/)).toBeOnTheScreen();
});

it('deletes the log after confirmation', async () => {
  const phone = await renderLog();
  await pressButton('Delete this entry');
  await pressButton('Delete');
  await waitFor(() => expect(phone.server.records.list('workoutLogs')).toEqual([]));
});

it('asks before discarding typed text', async () => {
  await renderLog();
  fireEvent.changeText(screen.getByLabelText('Note'), 'Slower');
  await pressButton('Back');
  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

it('labels estimated calories', async () => {
  await renderLog();
  expect(screen.getByText('kcal (estimate)')).toBeOnTheScreen();
});

it('hides calories when the profile asks for it', async () => {
  await renderLog({ profile: { hideBodyMetrics: true } });
  expect(screen.queryByText(/kcal/)).toBeNull();
});

it('explains a link to a deleted log', async () => {
  await renderApp({ path: 'logs/deleted' });
  expect(await screen.findByText('This entry is gone')).toBeOnTheScreen();
});

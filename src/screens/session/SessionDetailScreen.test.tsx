import { screen, waitFor } from '@testing-library/react-native';

import { buildSession, buildWorkoutLog } from '../../../test/builders';
import { launchApp, renderApp } from '../../../test/renderApp';
import { createTestPhone } from '../../../test/testPhone';
import { fillField, pressButton } from '../../../test/userActions';
import { createProgress, moveProgress } from '../../domain/playback';
import { RESUME_STATES } from '../../services/playback/resumeStates';

const session = buildSession({ id: 'session', title: 'Core pilates' });
const storedNote = {
  id: 'session',
  text: 'Knees bent',
  updatedAt: '2027-01-01T09:00:00.000Z',
  deletedAt: null,
};

const renderDetail = (options = {}) =>
  renderApp({ path: 'sessions/session', sessions: [session], ...options });

async function typeNote(text: string) {
  await pressButton(/^(Add a|Edit my) note$/);
  await fillField('Personal note', text);
}

it("shows the coach's qualifications", async () => {
  await renderDetail();
  expect(
    await screen.findByText('with Clara Martin · Certified pilates instructor'),
  ).toBeOnTheScreen();
});

it('lists every exercise with its length after See all', async () => {
  const chapters = [0, 60, 120, 510].map((startSec, index) => ({
    startSec,
    exerciseName: `Move ${index + 1}`,
    cue: '',
  }));
  await renderDetail({ chaptersBySessionId: { session: chapters } });
  await pressButton('See all');
  expect(screen.getByText('Move 4')).toBeOnTheScreen();
  expect(screen.getByText('01:30')).toBeOnTheScreen();
});

it('shows what was recorded last time', async () => {
  const workoutLogs = [
    buildWorkoutLog({
      startedAt: '2027-01-03T09:00:00.000Z',
      loadsKg: 6,
      feeling: 4,
      rework: 'Lunge',
    }),
    buildWorkoutLog({ startedAt: '2027-01-02T09:00:00.000Z', loadsKg: 4 }),
  ];
  await renderDetail({ records: { workoutLogs } });
  expect(await screen.findByText('Last time: 6 kg, felt good')).toBeOnTheScreen();
  expect(screen.getByText('To rework: Lunge')).toBeOnTheScreen();
});

it('saves a trimmed personal note', async () => {
  const phone = await renderDetail();
  await typeNote(' Knees bent ');
  await pressButton('Save note');
  await waitFor(() =>
    expect(phone.server.records.list('sessionNotes')).toMatchObject([
      { id: 'session', text: 'Knees bent' },
    ]),
  );
});

it('deletes the personal note when it is saved empty', async () => {
  const phone = await renderDetail({ records: { sessionNotes: [storedNote] } });
  await typeNote(' ');
  await pressButton('Save note');
  await waitFor(() => expect(phone.server.records.list('sessionNotes')).toEqual([]));
});

it('names the limit for a note of 501 characters', async () => {
  await renderDetail();
  await typeNote('💪'.repeat(501));
  expect(await screen.findByText('Keep it to 500 characters or fewer.')).toBeOnTheScreen();
});

it('keeps a typed note when the user declines to discard it', async () => {
  await renderDetail();
  await typeNote('Knees bent');
  await pressButton('Dismiss');
  await pressButton('Keep editing');
  expect(await screen.findByLabelText('Personal note')).toHaveDisplayValue('Knees bent');
});

it('offers no Play for a withdrawn session', async () => {
  await renderDetail({ sessions: [{ ...session, published: false }] });
  await screen.findByText(/no longer available/);
  expect(screen.queryByRole('button', { name: 'Play' })).toBeNull();
});

it('explains a link to an unknown session', async () => {
  await renderDetail({ path: 'sessions/unknown' });
  expect(await screen.findByText('We can’t find this session')).toBeOnTheScreen();
});

it('opens the plan sheet', async () => {
  await renderDetail();
  await screen.findByText('Your notes');
  await pressButton('Plan');
  expect(await screen.findByText('Plan this session')).toBeOnTheScreen();
});

describe('an unfinished session', () => {
  async function renderUnfinishedSession() {
    const phone = createTestPhone({ sessions: [session] });
    const account = await phone.signIn();
    const progress = moveProgress(createProgress(session, null, 'log', new Date()), 200, 200);
    await account.documents.put(RESUME_STATES, progress, session.id);
    launchApp(phone, 'sessions/session');
    await screen.findByText('06:40 left');
  }

  it('offers Continue', async () => {
    await renderUnfinishedSession();
    expect(screen.getByRole('button', { name: 'Continue' })).toBeOnTheScreen();
  });

  it('offers Play again after Start over', async () => {
    await renderUnfinishedSession();
    await pressButton('Start over');
    expect(await screen.findByRole('button', { name: 'Play' })).toBeOnTheScreen();
  });
});

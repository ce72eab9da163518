import { buildSession } from '../../../test/builders';
import { createTestPhone } from '../../../test/testPhone';
import { EMPTY_LOG_DETAILS } from '../../domain/logForm';
import { createProgress, moveProgress, type PlaybackProgress } from '../../domain/playback';
import {
  closeAbandonedResumeStates,
  removeResumeStates,
  RESUME_STATES,
  saveLog,
} from './resumeStates';

const LAST_PLAYED = new Date('2027-01-10T09:00:00.000Z');
const SIX_DAYS_LATER = new Date('2027-01-16T09:00:00.000Z');
const SEVEN_DAYS_LATER = new Date('2027-01-17T09:00:00.000Z');

function buildProgress(playedSec: number, sessionId = 'legs') {
  const session = buildSession({ id: sessionId, durationSec: 1200 });
  return moveProgress(createProgress(session, null, 'log', LAST_PLAYED), playedSec, playedSec);
}

async function signInWith(...states: PlaybackProgress[]) {
  const account = await createTestPhone().signIn();
  for (const state of states) await account.documents.put(RESUME_STATES, state, state.session.id);
  return account;
}

describe('closeAbandonedResumeStates', () => {
  it('logs a run left for 7 days with the time it had', async () => {
    const account = await signInWith(buildProgress(300));

    await closeAbandonedResumeStates(account, SEVEN_DAYS_LATER);

    expect(await account.records.list('workoutLogs')).toMatchObject([
      { activeSec: 300, isCompleted: false, startedAt: '2027-01-10T09:00:00.000Z' },
    ]);
    expect(await account.documents.list(RESUME_STATES)).toEqual([]);
  });

  it('leaves the calories of a logged run alone after a weight change', async () => {
    const progress = { ...buildProgress(1100), isLogged: true };
    const account = await signInWith(progress);
    await saveLog(account, progress);
    await account.records.update('profiles', 'user', { weightKg: 90 });

    await closeAbandonedResumeStates(account, SEVEN_DAYS_LATER);

    expect(await account.records.list('workoutLogs')).toMatchObject([{ calories: 51 }]);
  });

  it('does not restore a log that another phone deleted', async () => {
    const phone = createTestPhone();
    const account = await phone.signIn();
    await saveLog(account, buildProgress(1100));
    await account.sync.synchronize();
    await account.documents.put(RESUME_STATES, { ...buildProgress(1150), isLogged: true }, 'legs');
    const deletedAt = new Date(Date.now() + 1000).toISOString();
    phone.server.records.storeChanges({
      workoutLogs: [{ id: 'log', updatedAt: deletedAt, deletedAt }],
    });

    await closeAbandonedResumeStates(account, SEVEN_DAYS_LATER);

    expect(await account.records.list('workoutLogs')).toEqual([]);
  });

  it('keeps a run left for 6 days', async () => {
    const account = await signInWith(buildProgress(300));

    await closeAbandonedResumeStates(account, SIX_DAYS_LATER);

    expect(await account.documents.list(RESUME_STATES)).toHaveLength(1);
  });

  it.each([
    ['is under 60 s', buildProgress(59)],
    ['had a log that the user deleted', { ...buildProgress(300), isLogged: true }],
  ])('writes no log for a run that %s', async (_condition, progress) => {
    const account = await signInWith(progress);

    await closeAbandonedResumeStates(account, SEVEN_DAYS_LATER);

    expect(await account.records.list('workoutLogs')).toEqual([]);
  });
});

it("keeps a stored log's details when its time is updated", async () => {
  const account = await signInWith();
  await saveLog(account, buildProgress(300), { ...EMPTY_LOG_DETAILS, note: 'Felt strong' });

  await saveLog(account, buildProgress(400));

  expect(await account.records.list('workoutLogs')).toMatchObject([
    { activeSec: 400, note: 'Felt strong' },
  ]);
});

it('removes the resume states of the given sessions only', async () => {
  const account = await signInWith(buildProgress(300, 'hips'), buildProgress(300, 'legs'));

  await removeResumeStates(account, ['hips']);

  expect(await account.documents.list(RESUME_STATES)).toMatchObject([{ session: { id: 'legs' } }]);
});

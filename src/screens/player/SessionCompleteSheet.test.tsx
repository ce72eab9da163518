import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { getVideoPlayer } from '../../../test/fakeVideo';
import { loadVideo, openPlayer, PLAYER_SESSION, playFor } from '../../../test/playerScreen';
import { fillField, pressButton } from '../../../test/userActions';
import { createProgress, moveProgress } from '../../domain/playback';
import { RESUME_STATES } from '../../services/playback/resumeStates';

const waitUntilClosed = () => waitFor(() => expect(getVideoPlayer()).toBeNull());

const buildResumeState = (playedSec: number) =>
  moveProgress(createProgress(PLAYER_SESSION, null, 'log', new Date()), playedSec, playedSec);

async function finishAfter(activeSec: number, options?: Parameters<typeof openPlayer>[0]) {
  const phone = await openPlayer(options);
  playFor(await loadVideo(), activeSec);
  await pressButton('Finish');
  return phone;
}

describe('Session Complete', () => {
  it('opens at 90% over the playing video, and shows 140 kcal at the end', async () => {
    await openPlayer({ profile: { weightKg: 70 } });
    const player = await loadVideo();

    playFor(player, 1080);
    expect(await screen.findByText('126')).toBeOnTheScreen();
    expect(player.playing).toBe(true);

    playFor(player, 120);
    act(() => player.emit('playToEnd'));
    expect(await screen.findByText('140')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Keep going' })).toBeNull();
  });

  it('saves the details in the log and returns to Session detail', async () => {
    const { listLogs } = await finishAfter(300);

    fireEvent.press(await screen.findByRole('radio', { name: 'Good' }));
    fireEvent.changeText(screen.getByLabelText(/^Loads/), '6,5');
    fireEvent.changeText(screen.getByLabelText('Exercise to rework'), ' Lunge ');
    await pressButton('Save my session');

    await waitUntilClosed();
    expect(await listLogs()).toMatchObject([
      { activeSec: 300, isCompleted: false, feeling: 4, loadsKg: 6.5, rework: 'Lunge' },
    ]);
    expect(await screen.findByRole('button', { name: 'Play' })).toBeOnTheScreen();
  });

  it('labels the calories an estimate when no weight is set', async () => {
    await finishAfter(300, { profile: { weightKg: null } });

    expect(await screen.findByText('kcal (estimate)')).toBeOnTheScreen();
  });

  it.each([
    ['weight and calories are hidden', { profile: { hideBodyMetrics: true } }],
    ['the session is for children', { session: { audience: 'children' as const } }],
  ])('shows no calories when %s', async (_condition, options) => {
    await finishAfter(300, options);

    await screen.findByText('Active time');
    expect(screen.queryByText(/kcal/)).toBeNull();
  });

  it('asks before leaving with a note that is not saved', async () => {
    await finishAfter(300);
    fireEvent.changeText(await screen.findByLabelText('Note'), 'Felt strong');
    await pressButton('Keep going');
    await waitFor(() => expect(screen.queryByLabelText('Note')).not.toBeOnTheScreen());

    await pressButton('Close player');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('asks before discarding a note when the resumed video has not loaded', async () => {
    await openPlayer({ resumeState: buildResumeState(90) });
    await waitFor(() => expect(getVideoPlayer()).not.toBeNull());
    await pressButton('Finish');
    await fillField('Note', 'Felt strong');
    await pressButton('Keep going');
    await waitFor(() => expect(screen.queryByLabelText('Note')).not.toBeOnTheScreen());

    await pressButton('Close player');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('says that a session under a minute is too short to record', async () => {
    const { listLogs } = await finishAfter(59);

    await screen.findByText('Too short to record');
    await pressButton('Leave');

    await waitUntilClosed();
    expect(await listLogs()).toEqual([]);
  });
});

describe('leaving early', () => {
  async function leaveAfter(activeSec: number) {
    const phone = await openPlayer();
    playFor(await loadVideo(), activeSec);
    await pressButton('Close player');
    return phone;
  }

  it('logs the time played on "Save"', async () => {
    const { listLogs } = await leaveAfter(90);

    await pressButton('Save');

    await waitUntilClosed();
    expect(await listLogs()).toMatchObject([{ activeSec: 90, isCompleted: false }]);
  });

  it('resumes 10 seconds earlier after "Continue later"', async () => {
    const { listLogs } = await leaveAfter(90);

    await pressButton('Continue later');
    await waitUntilClosed();
    await pressButton(/^(Play|Continue)/);

    expect((await loadVideo()).currentTime).toBe(80);
    expect(await listLogs()).toEqual([]);
  });

  it('keeps the stored position when the video had not loaded', async () => {
    const resumeState = buildResumeState(40);
    const { account } = await openPlayer({ resumeState });
    await waitFor(() => expect(getVideoPlayer()).not.toBeNull());

    await pressButton('Close player');

    await waitUntilClosed();
    expect(await account.documents.get(RESUME_STATES, 'legs')).toEqual(resumeState);
  });
});

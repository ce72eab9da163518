import { act, waitFor } from '@testing-library/react-native';

import type { Session } from '../src/domain/models';
import { RESUME_STATES } from '../src/services/playback/resumeStates';
import type { PlaybackProgress } from '../src/domain/playback';
import { buildSession } from './builders';
import { getVideoPlayer, type FakeVideoPlayer } from './fakeVideo';
import { launchApp } from './renderApp';
import { createTestPhone, type TestPhoneOptions } from './testPhone';
import { pressButton } from './userActions';

export const PLAYER_SESSION = buildSession({
  id: 'legs',
  title: 'Legs and glutes',
  durationSec: 1200,
  met: 6,
});

const CHAPTERS = [
  { startSec: 0, exerciseName: 'March', cue: 'Stand tall.' },
  { startSec: 100, exerciseName: 'Squat', cue: 'Weight in your heels.' },
  { startSec: 700, exerciseName: 'Lunge', cue: 'Knee over ankle.' },
];

/** Waits until the app has created a video player, and finishes its loading. */
export async function loadVideo(): Promise<FakeVideoPlayer> {
  const player = await waitFor(() => {
    const candidate = getVideoPlayer();
    if (candidate?.status !== 'loading') throw new Error('No video player is loading');
    return candidate;
  });
  act(() => player.update({ status: 'readyToPlay' }));
  return player;
}

/** Plays `durationSec` of video, in steps small enough to pass for playback. */
export function playFor(player: FakeVideoPlayer, durationSec: number): void {
  act(() => {
    for (let step = 0; step < durationSec; step++) {
      player.update({ currentTime: player.currentTime + 1 });
    }
  });
}

interface OpenPlayerOptions extends TestPhoneOptions {
  session?: Partial<Session>;
  resumeState?: PlaybackProgress;
}

/** Starts the app on Session detail of PLAYER_SESSION and presses Play. */
export async function openPlayer({ session, resumeState, ...options }: OpenPlayerOptions = {}) {
  const phone = createTestPhone({
    sessions: [{ ...PLAYER_SESSION, ...session }],
    chaptersBySessionId: { legs: CHAPTERS },
    ...options,
  });
  const account = await phone.signIn();
  if (resumeState) await account.documents.put(RESUME_STATES, resumeState, 'legs');
  launchApp(phone, 'sessions/legs');
  await pressButton(/^(Play|Continue)/);
  return { ...phone, account, listLogs: () => account.records.list('workoutLogs') };
}

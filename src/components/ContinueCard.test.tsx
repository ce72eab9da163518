import { screen, waitFor } from '@testing-library/react-native';
import { subDays } from 'date-fns/subDays';

import { loadVideo, PLAYER_SESSION } from '../../test/playerScreen';
import { launchApp } from '../../test/renderApp';
import { createTestPhone } from '../../test/testPhone';
import { pressButton } from '../../test/userActions';
import { createProgress, moveProgress } from '../domain/playback';
import { RESUME_STATES } from '../services/playback/resumeStates';

async function launchWithRun(lastPlayedAt: Date) {
  const phone = createTestPhone({ sessions: [PLAYER_SESSION] });
  const account = await phone.signIn();
  const progress = moveProgress(
    createProgress(PLAYER_SESSION, null, 'log', lastPlayedAt),
    300,
    300,
  );
  await account.documents.put(RESUME_STATES, progress, PLAYER_SESSION.id);
  launchApp(phone);
  return phone;
}

it('resumes an unfinished session from Home', async () => {
  await launchWithRun(new Date());

  await pressButton('Continue, Legs and glutes, 15:00 left');

  expect((await loadVideo()).currentTime).toBe(290);
});

it('is replaced by a log once the session has been left for 7 days', async () => {
  const { server } = await launchWithRun(subDays(new Date(), 7));

  await waitFor(() =>
    expect(server.records.list('workoutLogs')).toMatchObject([{ activeSec: 300 }]),
  );
  expect(screen.queryByRole('button', { name: /^Continue/ })).toBeNull();
});

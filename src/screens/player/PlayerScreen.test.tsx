import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { impactAsync } from 'expo-haptics';
import { Profiler, type FunctionComponent } from 'react';
import { Dimensions, Platform } from 'react-native';

import { buildErrorReply } from '../../../dev/fakeServer/router';
import { buildEntitlement } from '../../../test/builders';
import { getVideoPlayer } from '../../../test/fakeVideo';
import { loadVideo, openPlayer, playFor } from '../../../test/playerScreen';
import { pressButton } from '../../../test/userActions';

const initialWindow = Dimensions.get('window');
const findTimer = (name: string) => screen.findByRole('timer', { name });

afterEach(() => {
  act(() => Dimensions.set({ window: initialWindow }));
  jest.mocked(impactAsync).mockClear();
});

describe('guidance', () => {
  it('shows the timers, the exercise, its countdown and what comes next', async () => {
    await openPlayer();

    playFor(await loadVideo(), 130);

    expect(await findTimer('02:10 elapsed')).toBeOnTheScreen();
    expect(await findTimer('17:50 remaining')).toBeOnTheScreen();
    expect(await findTimer('9:30 left in this exercise')).toBeOnTheScreen();
    expect(screen.getByText('Next: Lunge')).toBeOnTheScreen();
    expect(screen.getByText('“Weight in your heels.”')).toBeOnTheScreen();
  });

  it('skips to the next exercise', async () => {
    await openPlayer();
    const player = await loadVideo();

    await pressButton('Next exercise');

    expect(player.currentTime).toBe(100);
  });

  it('skips by 15 seconds in a session without chapters', async () => {
    await openPlayer({ chaptersBySessionId: {} });
    const player = await loadVideo();

    await pressButton('Forward 15 seconds');

    expect(player.currentTime).toBe(15);
  });

  it('pauses and shows the warning symptoms to a pregnant user', async () => {
    await openPlayer({
      session: { level: 'pregnancy' },
      stage: { stage: 'pregnant', dueDate: '2099-01-01' },
    });
    await pressButton(/^Got it/);
    const player = await loadVideo();

    await pressButton('When to stop');

    expect(await screen.findByText('Regular, painful contractions')).toBeOnTheScreen();
    expect(player.playing).toBe(false);
  });
});

describe('a playback tick', () => {
  /** Every part of the Player. None is memoized, so a render of their parents also renders them. */
  const PART_MODULES: Record<string, FunctionComponent>[] = [
    require('./CueCaption'),
    require('./CurrentExercise'),
    require('./ExerciseFeedback'),
    require('./PlaybackNotice'),
    require('./PlayerButtons'),
    require('./PlayerSheets'),
    require('./SeekBar'),
    require('./SessionCompleteSheet'),
    require('./SessionTimer'),
    require('./VideoStage'),
  ];
  const renderedNames = new Set<string>();
  let spies: jest.SpyInstance[] = [];

  function profileComponent(
    partModule: Record<string, FunctionComponent>,
    name: string,
    Part: FunctionComponent,
  ) {
    return jest.spyOn(partModule, name).mockImplementation((props) => (
      <Profiler id={name} onRender={() => renderedNames.add(name)}>
        <Part {...props} />
      </Profiler>
    ));
  }

  beforeEach(() => {
    spies = PART_MODULES.flatMap((partModule) =>
      Object.entries(partModule).map(([name, Part]) => profileComponent(partModule, name, Part)),
    );
  });
  afterEach(() => spies.forEach((spy) => spy.mockRestore()));

  it.each([
    ['portrait', { width: 390, height: 844 }],
    ['landscape', { width: 844, height: 390 }],
  ])('renders only the exercise, the seek bar and the timers in %s', async (_name, size) => {
    Dimensions.set({ window: { ...initialWindow, ...size } });
    await openPlayer();
    const player = await loadVideo();
    await screen.findByText('Next: Squat');
    renderedNames.clear();

    playFor(player, 1);

    expect([...renderedNames].sort()).toEqual(['CurrentExercise', 'SeekBar', 'SessionTimer']);
  });
});

describe('muting', () => {
  it('replaces the voice with a haptic at each change of exercise', async () => {
    await openPlayer();
    const player = await loadVideo();
    await pressButton('Mute');
    await screen.findByRole('button', { name: 'Unmute' });

    playFor(player, 101);

    expect(player.muted).toBe(true);
    expect(impactAsync).toHaveBeenCalledTimes(1);
  });

  it('is remembered for the next session', async () => {
    await openPlayer();
    await loadVideo();
    await pressButton('Mute');
    await screen.findByRole('button', { name: 'Unmute' });
    await pressButton('Close player');
    await waitFor(() => expect(getVideoPlayer()).toBeNull());

    await pressButton('Play');

    expect((await loadVideo()).muted).toBe(true);
  });
});

describe('touch lock', () => {
  it('hides the controls until its button is held', async () => {
    await openPlayer();
    await loadVideo();

    await pressButton('Lock the screen');
    await pressButton('Hold to unlock');
    expect(screen.queryByRole('button', { name: 'Pause' })).toBeNull();

    fireEvent(screen.getByRole('button', { name: 'Hold to unlock' }), 'longPress');
    expect(screen.getByRole('button', { name: 'Pause' })).toBeOnTheScreen();
  });

  it("unlocks on VoiceOver's double tap", async () => {
    await openPlayer();
    await loadVideo();
    await pressButton('Lock the screen');

    fireEvent(screen.getByRole('button', { name: 'Hold to unlock' }), 'accessibilityTap');

    expect(screen.getByRole('button', { name: 'Pause' })).toBeOnTheScreen();
  });
});

describe('landscape', () => {
  it('keeps the video and the timers when the controls are hidden', async () => {
    await openPlayer();
    const player = await loadVideo();
    act(() => Dimensions.set({ window: { ...initialWindow, width: 844, height: 390 } }));

    await pressButton('Hide controls');

    expect(screen.queryByRole('button', { name: 'Pause' })).toBeNull();
    expect(await findTimer('20:00 remaining')).toBeOnTheScreen();
    expect(getVideoPlayer()).toBe(player);
  });

  it('locks the orientation for full screen, and restores portrait on leaving', async () => {
    const { services } = await openPlayer();
    await loadVideo();

    await pressButton('Full screen');
    expect(services.screenOrientation.lock.get()).toBe('landscape');

    await pressButton('Close player');
    await waitFor(() => expect(services.screenOrientation.lock.get()).toBe('portrait'));
  });
});

describe('problems', () => {
  it('recovers from a dropped connection at the same position', async () => {
    const { isOffline } = await openPlayer();
    const player = await loadVideo();
    playFor(player, 45);

    act(() => isOffline.set(true));
    act(() => player.update({ status: 'error' }));
    await screen.findByText('Connect to play this video');
    act(() => isOffline.set(false));

    expect(await loadVideo()).toMatchObject({ currentTime: 45, playing: true });
  });

  it('disables Play while the video waits for a connection', async () => {
    const { isOffline } = await openPlayer();
    const player = await loadVideo();

    act(() => isOffline.set(true));
    act(() => player.update({ status: 'error' }));

    expect(await screen.findByRole('button', { name: 'Play' })).toBeDisabled();
  });

  it('offers Retry for a broken video', async () => {
    await openPlayer();
    for (let attempt = 0; attempt < 2; attempt++) {
      const player = await loadVideo();
      act(() => player.update({ status: 'error' }));
    }
    await screen.findByText('This video won’t play');

    await pressButton('Retry');

    expect((await loadVideo()).playing).toBe(true);
  });

  it('offers the subscription when the server refuses access', async () => {
    const { server } = await openPlayer();
    await loadVideo();
    await pressButton('Close player');
    await waitFor(() => expect(getVideoPlayer()).toBeNull());
    server.state.entitlement = buildEntitlement({ status: 'expired' });

    await pressButton('Play');

    expect(await screen.findByRole('button', { name: 'See the offer' })).toBeOnTheScreen();
  });

  it('says so when the session has been withdrawn', async () => {
    const { server } = await openPlayer();
    const player = await loadVideo();
    server.addRoute('GET /sessions/:id/playback', () => buildErrorReply(404, 'not_found'));
    await pressButton('Close player');
    await waitFor(() => expect(getVideoPlayer()).not.toBe(player));

    await pressButton('Play');

    expect(await screen.findByText('This session is no longer available')).toBeOnTheScreen();
  });
});

describe('casting', () => {
  it('shows the cast button only once a receiver is found', async () => {
    const { services } = await openPlayer();
    await loadVideo();
    expect(screen.queryByRole('button', { name: 'Cast' })).toBeNull();

    act(() => services.cast.isReceiverFound.set(true));

    expect(screen.getByRole('button', { name: 'Cast' })).toBeOnTheScreen();
  });

  it('keeps the position in both directions', async () => {
    const { services } = await openPlayer();
    const { isReceiverFound, receiver } = services.cast;
    playFor(await loadVideo(), 45);
    await pressButton('Pause');
    act(() => isReceiverFound.set(true));

    await pressButton('Cast');
    expect(receiver.video.get()).toMatchObject({ positionSec: 45, isPaused: true });

    await pressButton('Next exercise');
    await pressButton('Stop casting');
    expect((await loadVideo()).currentTime).toBe(100);
  });

  it('offers AirPlay in the options on iOS only', async () => {
    await openPlayer();

    await pressButton('Player options');
    await screen.findByRole('switch', { name: 'Mute the coach' });

    const airPlayButtons = screen.queryAllByRole('button', { name: 'AirPlay' });
    expect(airPlayButtons).toHaveLength(Platform.OS === 'ios' ? 1 : 0);
  });
});

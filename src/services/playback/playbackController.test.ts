import { waitFor } from '@testing-library/react-native';

import { buildErrorReply } from '../../../dev/fakeServer/router';
import { buildSession } from '../../../test/builders';
import { createTestPhone } from '../../../test/testPhone';
import { createProgress, getRemainingSec } from '../../domain/playback';
import type { Account } from '../account/account';
import { createPlaybackController } from './playbackController';
import { RESUME_STATES } from './resumeStates';
import type { OutputStatus } from './videoOutput';

const session = buildSession({ id: 'legs', durationSec: 1200, met: 6 });
const PLAYBACK_ROUTE = 'GET /sessions/:id/playback';

let nowMs: number;
let phone: ReturnType<typeof createTestPhone>;
let account: Account;

beforeEach(async () => {
  nowMs = Date.now();
  phone = createTestPhone({ sessions: [session] });
  account = await phone.signIn();
  jest.spyOn(Date, 'now').mockImplementation(() => nowMs);
});

afterEach(() => jest.restoreAllMocks());

const listLogs = () => account.records.list('workoutLogs');

/** Starts a controller on an output whose position and clock the test advances. */
async function startPlayback({ logId = 'first-log', isExternal = false } = {}) {
  const progress = createProgress(session, null, logId, new Date(nowMs));
  const controller = createPlaybackController(account, progress, jest.fn());
  await controller.start();

  const video = { positionSec: 0, isPaused: false };
  let reportStatus: (status: OutputStatus) => void;
  controller.connectOutput((start, onStatus) => {
    Object.assign(video, start);
    reportStatus = onStatus;
    return {
      play: () => (video.isPaused = false),
      pause: () => (video.isPaused = true),
      seek: (positionSec) => (video.positionSec = positionSec),
      setMuted: jest.fn(),
      close: jest.fn(),
    };
  });

  function advancePlayback(durationSec: number, state?: 'buffering') {
    nowMs += durationSec * 1000;
    if (!video.isPaused && !state) video.positionSec += durationSec;
    const playState = video.isPaused ? 'paused' : 'playing';
    const { positionSec } = video;
    reportStatus({ state: state ?? playState, positionSec, playbackRate: 1, isExternal });
  }

  const report = (status: OutputStatus) => reportStatus(status);
  return { controller, video, advancePlayback, report };
}

describe('interruptions', () => {
  it('leaves 900 s remaining after 300 s of playing and 600 s in the background', async () => {
    const { controller, advancePlayback } = await startPlayback();
    advancePlayback(300);

    controller.setForeground(false);
    advancePlayback(600);
    controller.setForeground(true);

    const { progress } = controller.getState();
    expect([getRemainingSec(progress), progress.activeSec]).toEqual([900, 300]);
  });

  it('follows an output that a call has paused', async () => {
    const { controller, video, advancePlayback } = await startPlayback();
    advancePlayback(30);

    video.isPaused = true;
    advancePlayback(1);

    expect(controller.getState().isPaused).toBe(true);
  });

  it('ends a killed run and its continuation as one log', async () => {
    (await startPlayback()).advancePlayback(300);
    await waitFor(async () => expect(await account.documents.list(RESUME_STATES)).toHaveLength(1));

    const { controller, video, advancePlayback } = await startPlayback({ logId: 'second-log' });
    expect(video.positionSec).toBe(290);
    advancePlayback(100);
    await controller.close();

    expect(await listLogs()).toMatchObject([{ id: 'first-log', activeSec: 400 }]);
  });
});

describe('logs', () => {
  it('stores the log as soon as Session Complete opens', async () => {
    (await startPlayback()).advancePlayback(1080);

    await waitFor(async () =>
      expect(await listLogs()).toMatchObject([{ activeSec: 1080, isCompleted: true }]),
    );
  });

  it('gives two logs for a session played twice', async () => {
    for (const logId of ['first-log', 'second-log']) {
      const { controller, advancePlayback } = await startPlayback({ logId });
      advancePlayback(60);
      await controller.close();
    }

    expect(await listLogs()).toHaveLength(2);
  });

  it('keeps the resume state when the log cannot be saved', async () => {
    const { controller, advancePlayback } = await startPlayback();
    advancePlayback(300);
    jest.spyOn(account.records, 'save').mockRejectedValue(new Error('disk full'));

    await expect(controller.close()).rejects.toThrow('disk full');

    expect(await account.documents.list(RESUME_STATES)).toMatchObject([{ activeSec: 300 }]);
  });
});

describe('a television', () => {
  it('goes on counting while the phone is locked', async () => {
    const { controller, advancePlayback } = await startPlayback({ isExternal: true });
    advancePlayback(300);

    controller.setForeground(false);
    advancePlayback(800);

    expect(controller.getState()).toMatchObject({
      prompt: 'summary',
      progress: { activeSec: 1100 },
    });
  });

  it('is loaded again by Play after it was stopped', async () => {
    const { controller, advancePlayback, report } = await startPlayback({ isExternal: true });
    advancePlayback(300);
    report({ state: 'stopped' });

    controller.play();

    await waitFor(() => expect(controller.getState().source?.loadIndex).toBe(2));
  });
});

describe('failures', () => {
  const refusePlayback = () =>
    phone.server.addRoute(PLAYBACK_ROUTE, () => buildErrorReply(403, 'entitlement_required'));

  it('requests a new URL when the video fails', async () => {
    const { controller, report } = await startPlayback();
    phone.server.addRoute(PLAYBACK_ROUTE, () => ({ body: { videoUrl: 'renewed' } }));

    report({ state: 'failed' });

    await waitFor(() => expect(controller.getState().source?.url).toBe('renewed'));
  });

  it('reloads a video that has buffered for more than 30 s', async () => {
    const { controller, advancePlayback } = await startPlayback();

    advancePlayback(31, 'buffering');

    expect(controller.getState().status).toBe('reconnecting');
  });

  it('goes on with the unexpired URL when the entitlement has expired', async () => {
    const { controller, report } = await startPlayback();
    const url = controller.getState().source?.url;
    refusePlayback();

    report({ state: 'failed' });

    await waitFor(() => expect(controller.getState().source).toEqual({ url, loadIndex: 2 }));
  });

  it('is denied when both the URL and the entitlement have expired', async () => {
    const body = { videoUrl: 'expired', expiresAt: '2020-01-01T00:00:00.000Z' };
    phone.server.addRoute(PLAYBACK_ROUTE, () => ({ body }));
    const { controller, report } = await startPlayback();
    refusePlayback();

    report({ state: 'failed' });

    await waitFor(() => expect(controller.getState().status).toBe('denied'));
  });
});

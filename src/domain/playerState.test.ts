import * as fc from 'fast-check';

import { buildSession } from '../../test/builders';
import { createProgress } from './playback';
import {
  applyEnd,
  applyFinish,
  applySample,
  applySeek,
  applyTelevisionStop,
  createPlayerState,
  type PlayerState,
} from './playerState';

const DURATION_SEC = 1200;

interface Step {
  action: 'play' | 'wait' | 'seek' | 'remoteSeek';
  durationMs: number;
  playbackRate: number;
  targetSec: number;
}

function createState(): PlayerState {
  const session = buildSession({ durationSec: DURATION_SEC });
  const state = createPlayerState(createProgress(session, null, 'log', new Date(0)), 0);
  return { ...state, status: 'ready' };
}

function playFor(state: PlayerState, durationSec: number): PlayerState {
  const { positionSec, timeMs } = state.baseline;
  return applySample(state, {
    positionSec: positionSec + durationSec,
    timeMs: timeMs + durationSec * 1000,
    playbackRate: 1,
  });
}

describe('Session Complete', () => {
  it('opens at 90% without pausing', () => {
    expect(playFor(createState(), 1080)).toMatchObject({ prompt: 'summary', isPaused: false });
  });

  it('stays closed after "Keep going" until the end', () => {
    const state = playFor({ ...playFor(createState(), 1080), prompt: null }, 100);

    expect([state.prompt, applyEnd(state).prompt]).toEqual([null, 'summary']);
  });

  it('waits for 60 active seconds after a seek past 90%', () => {
    const state = applySeek(createState(), 1100, 0);

    expect([playFor(state, 59).prompt, playFor(state, 60).prompt]).toEqual([null, 'summary']);
  });

  it('is replaced by the too-short prompt under 60 active seconds', () => {
    expect(applyFinish(playFor(createState(), 59)).prompt).toBe('tooShort');
  });
});

describe('applyTelevisionStop', () => {
  it('counts the rest of the session when the television had the time to finish', () => {
    expect(applyTelevisionStop(playFor(createState(), 200), 5_000_000)).toMatchObject({
      status: 'ended',
      progress: { activeSec: 1200, isCompleted: true },
    });
  });

  it('pauses at the last position when it had not', () => {
    expect(applyTelevisionStop(playFor(createState(), 200), 500_000)).toMatchObject({
      isPaused: true,
      progress: { positionSec: 200, activeSec: 200 },
    });
  });

  it('adds nothing when the television was paused', () => {
    const state = { ...playFor(createState(), 200), isPaused: true };

    expect(applyTelevisionStop(state, 5_000_000).progress.activeSec).toBe(200);
  });
});

describe('any sequence of playing, waiting and seeking', () => {
  const stepArbitrary = fc.record<Step>({
    action: fc.constantFrom('play', 'play', 'wait', 'seek', 'remoteSeek'),
    durationMs: fc.integer({ min: 1, max: 20_000 }),
    playbackRate: fc.constantFrom(0.5, 1, 2, 16),
    targetSec: fc.integer({ min: 0, max: DURATION_SEC }),
  });
  const stepsArbitrary = fc.array(stepArbitrary, { maxLength: 60, size: 'max' });
  const runOptions = { seed: 5, numRuns: 500 };

  /** Runs `steps` on an ideal player and on the state, which sees only the player's samples. */
  function simulatePlayback(steps: Step[]) {
    const player = { positionSec: 0, timeMs: 0, playbackRate: 1 };
    let state = applySample(createState(), { ...player });
    let playedSec = 0;
    let summaryCount = 0;

    for (const { action, durationMs, playbackRate, targetSec } of steps) {
      if (action === 'seek') {
        state = applySeek(state, targetSec, player.timeMs);
        player.positionSec = targetSec;
      } else if (action === 'remoteSeek') {
        // A remote control's jump is told from playback only when it exceeds the jitter allowance.
        if (Math.abs(targetSec - player.positionSec) > 30) player.positionSec = targetSec;
      } else {
        const advanceSec = action === 'play' ? (durationMs / 1000) * playbackRate : 0;
        const positionSec = Math.min(player.positionSec + advanceSec, DURATION_SEC);
        playedSec += positionSec - player.positionSec;
        Object.assign(player, { positionSec, playbackRate, timeMs: player.timeMs + durationMs });
      }
      state = applySample(state, { ...player });
      if (state.prompt === 'summary') summaryCount++;
      state = { ...state, prompt: null };
    }
    return { state, playedSec, summaryCount };
  }

  it('has an active time equal to the video time played', () => {
    const property = fc.property(stepsArbitrary, (steps) => {
      const { state, playedSec } = simulatePlayback(steps);
      expect(state.progress.activeSec).toBeCloseTo(playedSec, 6);
    });
    fc.assert(property, runOptions);
  });

  it('opens Session Complete exactly once when the run is completed and long enough', () => {
    const property = fc.property(stepsArbitrary, (steps) => {
      const { state, summaryCount } = simulatePlayback(steps);
      const { isCompleted, activeSec } = state.progress;
      expect(summaryCount).toBe(isCompleted && activeSec >= 60 ? 1 : 0);
    });
    fc.assert(property, runOptions);
  });
});

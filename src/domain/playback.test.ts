import { buildSession } from '../../test/builders';
import type { Session } from './models';
import {
  buildLog,
  createProgress,
  isAbandoned,
  isLoggable,
  moveProgress,
  resumeProgress,
} from './playback';

const START = new Date('2027-01-10T09:00:00.000Z');

function buildProgress(playedSec: number, session: Partial<Session> = {}) {
  const fields = { durationSec: 1200, met: 6, ...session };
  const progress = createProgress(buildSession(fields), null, 'log', START);
  return moveProgress(progress, playedSec, playedSec);
}

it.each([
  [1079.9, false],
  [1080, true],
])('at %d s of 1,200, isCompleted is %s', (positionSec, expected) => {
  expect(buildProgress(positionSec).isCompleted).toBe(expected);
});

it('stays completed after a seek backwards', () => {
  expect(moveProgress(buildProgress(1080), 0).isCompleted).toBe(true);
});

it.each([
  [59.9, false],
  [60, true],
])('with %d active seconds, isLoggable is %s', (activeSec, expected) => {
  expect(isLoggable(buildProgress(activeSec))).toBe(expected);
});

it.each([
  [300, 290],
  [4, 0],
])('resumes a run stopped at %i s from %i s, with its active time', (stoppedSec, positionSec) => {
  expect(resumeProgress(buildProgress(stoppedSec))).toMatchObject({
    positionSec,
    activeSec: stoppedSec,
  });
});

it.each([
  ['2027-01-17T08:59:59.000Z', false],
  ['2027-01-17T09:00:00.000Z', true],
])('at %s, isAbandoned is %s', (now, expected) => {
  expect(isAbandoned(buildProgress(300), new Date(now))).toBe(expected);
});

describe('buildLog', () => {
  it('gives 140 kcal for 20 minutes at MET 6 and 70 kg', () => {
    expect(buildLog(buildProgress(1199.98), 70)).toMatchObject({ activeSec: 1200, calories: 140 });
  });

  it('gives an estimate of 13 kcal for 300 s at MET 2.5 with no weight', () => {
    expect(buildLog(buildProgress(300, { met: 2.5 }), null)).toMatchObject({
      calories: 13,
      isCaloriesEstimated: true,
    });
  });

  it("gives no calories for a children's session", () => {
    expect(buildLog(buildProgress(300, { audience: 'children' }), 70).calories).toBe(0);
  });
});

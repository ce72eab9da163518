import { createSeekTarget, hasTimeToFinish, measurePlayedTime } from './activeTime';

const buildSample = (positionSec: number, timeSec: number, playbackRate = 1) => ({
  positionSec,
  timeMs: timeSec * 1000,
  playbackRate,
});

describe('measurePlayedTime', () => {
  it.each([
    ['normal playback', buildSample(101, 1), 1],
    ['a pause or buffering', buildSample(100, 30), 0],
    ['playback at rate 16', buildSample(116, 1, 16), 16],
    ['a sample delayed by 8 s', buildSample(108, 8), 8],
    ['a television that played while the phone was locked', buildSample(700, 600), 600],
    ['a television that was paused for half of that time', buildSample(400, 600), 300],
    ['a television that also skipped forwards in that time', buildSample(1000, 600), 600],
    ['a forward seek with a remote control', buildSample(110, 0.5), 0],
    ['a backward seek with a remote control', buildSample(90, 0.5), 0],
  ])('measures %s', (_case, sample, expectedSec) => {
    expect(measurePlayedTime(buildSample(100, 0), sample).playedSec).toBe(expectedSec);
  });

  it('does not count backward jitter twice', () => {
    const { baseline } = measurePlayedTime(buildSample(100, 0), buildSample(99.5, 0.5));

    expect(measurePlayedTime(baseline, buildSample(101, 1)).playedSec).toBe(1);
  });

  it('ignores the old position that a player reports just after a seek', () => {
    const target = createSeekTarget(500, 0);

    expect(measurePlayedTime(target, buildSample(100, 0.25))).toEqual({
      playedSec: 0,
      baseline: target,
    });
  });

  it("adopts the player's position when a seek is never confirmed", () => {
    const sample = buildSample(100, 3);

    expect(measurePlayedTime(createSeekTarget(500, 0), sample)).toEqual({
      playedSec: 0,
      baseline: sample,
    });
  });

  it('counts playback when the clock is set back', () => {
    expect(measurePlayedTime(buildSample(100, 3600), buildSample(100.25, 0)).playedSec).toBe(0.25);
  });
});

describe('hasTimeToFinish', () => {
  it.each([
    [199, false],
    [200, true],
  ])('with 200 s left, after %i s is %s', (elapsedSec, expected) => {
    expect(hasTimeToFinish(buildSample(100, 0), 300, elapsedSec * 1000)).toBe(expected);
  });
});

import {
  findExerciseIndex,
  getNextPositionSec,
  getPreviousPositionSec,
  listExercises,
} from './exercises';

const exercises = listExercises(
  [5, 60, 200].map((startSec) => ({ startSec, exerciseName: 'Squat', cue: '' })),
  300,
);

it('covers the whole session with exercises', () => {
  expect(exercises).toMatchObject([
    { startSec: 0, endSec: 60 },
    { startSec: 60, endSec: 200 },
    { startSec: 200, endSec: 300 },
  ]);
});

it.each([
  [0, 0],
  [59.9, 0],
  [60, 1],
  [300, 2],
])('finds at %d s the exercise with index %i', (positionSec, expectedIndex) => {
  expect(findExerciseIndex(exercises, positionSec)).toBe(expectedIndex);
});

it.each([
  [100, 60],
  [62, 0],
  [1, 0],
])('goes back from %i s to %i s', (positionSec, expectedSec) => {
  expect(getPreviousPositionSec(exercises, positionSec)).toBe(expectedSec);
});

it('has no next position during the last exercise', () => {
  expect(getNextPositionSec(exercises, 250)).toBeNull();
});

it('skips by 15 s without chapters', () => {
  expect([getPreviousPositionSec([], 100), getNextPositionSec([], 100)]).toEqual([85, 115]);
});

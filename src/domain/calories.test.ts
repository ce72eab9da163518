import { buildSession } from '../../test/builders';
import { calculateCalories } from './calories';

test.each([
  [6, 70, 1200, 140],
  [2.5, 60, 300, 13],
  [2.3, 50, 1800, 58],
])('MET %d at %d kg for %d s gives %d kcal', (met, weightKg, activeSec, calories) => {
  expect(calculateCalories(buildSession({ met }), weightKg, activeSec)).toEqual({
    calories,
    isCaloriesEstimated: false,
  });
});

test('estimates with 60 kg when no weight is set', () => {
  expect(calculateCalories(buildSession({ met: 6 }), null, 1200)).toEqual({
    calories: 120,
    isCaloriesEstimated: true,
  });
});

test('a children’s session adds no calories', () => {
  expect(calculateCalories(buildSession({ audience: 'children' }), 70, 1200).calories).toBe(0);
});

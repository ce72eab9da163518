import * as fc from 'fast-check';

import { fitValueAxis, getFraction, listGridValues, listTickDays } from './chartAxes';

test.each([
  [0, 96, [0, 50, 100]],
  [0, 10, [0, 5, 10]],
  [72, 76, [72, 74, 76]],
  [66.2, 66.4, [66, 67, 68]],
])('values from %d to %d get the gridlines %j', (low, high, expected) => {
  expect(listGridValues(fitValueAxis(low, high))).toEqual(expected);
});

test('equal values lie in the middle of their axis', () => {
  expect(getFraction(72, fitValueAxis(72, 72))).toBe(0.5);
});

test('a single day lies in the middle of the time axis', () => {
  expect(getFraction(0, { min: 0, max: 0 })).toBe(0.5);
});

test('an axis holds its values between whole-numbered gridlines', () => {
  const value = fc.double({ min: 0, max: 20_000, noNaN: true });
  fc.assert(
    fc.property(value, value, (first, second) => {
      const axis = fitValueAxis(Math.min(first, second), Math.max(first, second));
      expect(axis.min).toBeLessThanOrEqual(Math.min(first, second));
      expect(axis.max).toBeGreaterThanOrEqual(Math.max(first, second));
      expect(axis.max).toBeGreaterThan(axis.min);
      expect(listGridValues(axis).every(Number.isInteger)).toBe(true);
    }),
    { seed: 7 },
  );
});

test.each([
  [0, [0]],
  [1, [0, 1]],
  [90, [0, 30, 60, 90]],
])('a span of %d days has ticks on days %j', (spanDays, expected) => {
  expect(listTickDays(spanDays, 4)).toEqual(expected);
});

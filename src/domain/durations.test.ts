import { formatMinutes, formatTimer } from './durations';

test.each([
  [629, '10 min'],
  [630, '11 min'],
])('shows %d seconds as %s', (durationSec, expected) => {
  expect(formatMinutes(durationSec)).toBe(expected);
});

test.each([
  [0, '00:00'],
  [59.9, '00:59'],
  [900, '15:00'],
  [-3, '00:00'],
])('shows %d seconds on the timer as %s', (totalSec, expected) => {
  expect(formatTimer(totalSec)).toBe(expected);
});

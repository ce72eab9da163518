import { describeUnsentCounts, sumUnsentCounts } from './unsentChanges';

test('the description names each type that has a change', () => {
  expect(describeUnsentCounts({ photos: 3, sessionNotes: 1, favourites: 0 })).toBe(
    '1 note, 3 photos',
  );
});

test('the sum covers records and photos', () => {
  expect(sumUnsentCounts({ photos: 3, workoutLogs: 2 })).toBe(5);
});

import {
  describeSkippedParts,
  formatWeekRange,
  getReminderHint,
  type SaveOutcome,
} from './planMessages';

test.each([
  ['2027-01-11', '11 – 17 January'],
  ['2027-06-28', '28 Jun – 4 Jul'],
  ['2027-12-27', '27 Dec – 2 Jan 2028'],
  ['2026-03-02', '2 – 8 March 2026'],
])('the week of %s reads "%s" in 2027', (weekStart, expectedText) => {
  expect(formatWeekRange(weekStart, new Date(2027, 0, 13))).toBe(expectedText);
});

test.each<[SaveOutcome, string]>([
  [{ calendar: 'ok', reminder: 'ok' }, ''],
  [
    { calendar: 'denied', reminder: 'denied' },
    'The calendar and the reminder were skipped because their permissions are off.',
  ],
  [
    { calendar: 'failed', reminder: 'denied' },
    'Your calendar couldn’t be updated. The reminder was skipped because notifications are off.',
  ],
])('the outcome %j reads "%s"', (outcome, expectedText) => {
  expect(describeSkippedParts(outcome)).toBe(expectedText);
});

test.each([
  [0, undefined],
  [15, undefined],
  [60, 'It starts too soon for this reminder.'],
] as const)('30 minutes ahead, reminderMin %i gets the hint %s', (reminderMin, expectedHint) => {
  const values = { date: '2027-01-13', time: '10:30', reminderMin, isInCalendar: false };
  expect(getReminderHint(values, 'session', [], new Date(2027, 0, 13, 10))).toBe(expectedHint);
});

/** @jest-environment ./test/timeZoneEnvironment.js */
import * as fc from 'fast-check';

import { buildSession, buildWorkoutLog } from '../../test/builders';
import { describeInTimeZones } from '../../test/timeZones';
import { getWeekStart, type WeekStartDay } from './calendarDates';
import { calculateStatistics, listActivityTotals, listWeeks, sortLogs } from './statistics';

const MONDAY = 1;
const SUNDAY = 0;

const buildLocalLog = (localTime: string, activeSec = 600) =>
  buildWorkoutLog({ startedAt: new Date(localTime).toISOString(), activeSec });

function listWeekStarts(localTimes: string[], weekStartsOn: WeekStartDay) {
  const logs = sortLogs(localTimes.map((localTime) => buildLocalLog(localTime)));
  return calculateStatistics(logs, weekStartsOn).activeWeeks.map(({ weekStart }) => weekStart);
}

describeInTimeZones(() => {
  test('a log at 23:30 on Sunday belongs to the week that began on Monday', () => {
    expect(listWeekStarts(['2027-01-10T23:30'], MONDAY)).toEqual(['2027-01-04']);
  });

  test('the same log starts a week when Sunday is the first weekday', () => {
    expect(listWeekStarts(['2027-01-10T23:30'], SUNDAY)).toEqual(['2027-01-10']);
  });

  test('midnight on Monday starts a new week', () => {
    expect(listWeekStarts(['2027-01-10T23:59', '2027-01-11T00:00'], MONDAY)).toEqual([
      '2027-01-11',
      '2027-01-04',
    ]);
  });

  test('consecutive weeks include empty ones, across daylight-saving changes', () => {
    const { activeWeeks } = calculateStatistics([buildLocalLog('2027-03-30T10:00', 300)], MONDAY);
    expect(listWeeks(activeWeeks, '2027-04-05', 5)).toEqual([
      { weekStart: '2027-03-08', sessionCount: 0, activeSec: 0 },
      { weekStart: '2027-03-15', sessionCount: 0, activeSec: 0 },
      { weekStart: '2027-03-22', sessionCount: 0, activeSec: 0 },
      { weekStart: '2027-03-29', sessionCount: 1, activeSec: 300 },
      { weekStart: '2027-04-05', sessionCount: 0, activeSec: 0 },
    ]);
  });

  test('every log is counted once, in its own week', () => {
    const instant = fc.date({
      min: new Date('2027-02-20'),
      max: new Date('2027-04-20'),
      noInvalidDate: true,
    });
    fc.assert(
      fc.property(fc.array(instant), fc.constantFrom<WeekStartDay>(0, 1, 6), (dates, firstDay) => {
        const logs = dates.map((date) => buildWorkoutLog({ startedAt: date.toISOString() }));
        const { activeWeeks } = calculateStatistics(sortLogs(logs), firstDay);
        const countedWeekStarts = activeWeeks.flatMap(({ weekStart, sessionCount }) =>
          Array<string>(sessionCount).fill(weekStart),
        );
        const expected = dates.map((date) => getWeekStart(date, firstDay)).sort();
        expect(countedWeekStarts).toEqual(expected.reverse());
      }),
      { seed: 7 },
    );
  });
});

test('totals include sessions that were left early', () => {
  const logs = [
    buildWorkoutLog({ activeSec: 1200, calories: 140 }),
    buildWorkoutLog({ activeSec: 90, calories: 4, isCompleted: false }),
  ];
  expect(calculateStatistics(logs, MONDAY)).toMatchObject({
    sessionCount: 2,
    activeSec: 1290,
    calories: 144,
    isCaloriesEstimated: false,
  });
});

test('one estimated log makes the calorie total an estimate', () => {
  const logs = [buildWorkoutLog({ isCaloriesEstimated: true }), buildWorkoutLog()];
  expect(calculateStatistics(logs, MONDAY).isCaloriesEstimated).toBe(true);
});

test('activities are ordered by time, with unknown sessions in their own group', () => {
  const sessionsById = new Map([
    ['flow', buildSession({ activity: 'yoga' })],
    ['core', buildSession({ activity: 'pilates' })],
  ]);
  const logs = [
    buildWorkoutLog({ sessionId: 'flow', activeSec: 300 }),
    buildWorkoutLog({ sessionId: 'flow', activeSec: 300 }),
    buildWorkoutLog({ sessionId: 'core', activeSec: 900 }),
    buildWorkoutLog({ sessionId: 'unknown', activeSec: 60 }),
  ];
  expect(listActivityTotals(logs, sessionsById)).toEqual([
    { activity: 'pilates', sessionCount: 1, activeSec: 900 },
    { activity: 'yoga', sessionCount: 2, activeSec: 600 },
    { activity: null, sessionCount: 1, activeSec: 60 },
  ]);
});

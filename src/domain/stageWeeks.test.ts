/** @jest-environment ./test/timeZoneEnvironment.js */
import { assert, boolean, integer, property } from 'fast-check';

import { buildStage } from '../../test/builders';
import { describeInTimeZones } from '../../test/timeZones';
import { addCalendarDays, toLocalDate } from './calendarDates';
import {
  getPostpartumWeek,
  getPregnancyWeek,
  getStageWeek,
  getTrimester,
  getWeekOpeningDate,
} from './stageWeeks';

describeInTimeZones(() => {
  test.each([
    ['2027-10-01T00:00', 20],
    ['2027-10-01T23:59', 20],
    ['2027-09-30T23:59', 19],
    ['2027-04-30T12:00', 1],
    ['2028-02-17T23:59', 39],
    ['2028-02-18T00:00', 40],
    ['2028-03-10T12:00', 40],
  ])('at %s a due date of 2028-02-18 is week %d', (localTime, expected) => {
    expect(getPregnancyWeek('2028-02-18', new Date(localTime))).toBe(expected);
  });

  test.each([
    ['2027-03-10T00:00', 1],
    ['2027-03-16T23:59', 1],
    ['2027-03-17T00:00', 2],
    ['2027-04-06T23:59', 4],
    ['2027-04-07T00:00', 5],
    ['2029-01-01T12:00', 52],
  ])('at %s a birth on 2027-03-10 is week %d', (localTime, expected) => {
    expect(getPostpartumWeek('2027-03-10', new Date(localTime))).toBe(expected);
  });

  test('a week begins at midnight on its opening date', () => {
    const weekProperty = property(
      boolean(),
      integer({ min: 0, max: 365 }),
      integer({ min: 2, max: 40 }),
      (isPregnant, dayOffset, week) => {
        const date = addCalendarDays('2027-01-01', dayOffset);
        const stage = isPregnant
          ? buildStage({ stage: 'pregnant', dueDate: date })
          : buildStage({ stage: 'postpartum', birthDate: date });
        const midnight = toLocalDate(getWeekOpeningDate(stage, week)!);

        expect(getStageWeek(stage, midnight)).toBe(week);
        expect(getStageWeek(stage, new Date(midnight.getTime() - 1))).toBe(week - 1);
      },
    );
    assert(weekProperty, { seed: 1 });
  });
});

test('the general stage has no week', () => {
  expect(getStageWeek(buildStage({ birthDate: '2027-01-01' }), new Date(2027, 1, 1))).toBeNull();
});

test.each([
  [13, 1],
  [14, 2],
  [27, 2],
  [28, 3],
])('week %d is in trimester %d', (week, expected) => {
  expect(getTrimester(week)).toBe(expected);
});

/** @jest-environment ./test/timeZoneEnvironment.js */
import { describeInTimeZones, setTimeZone } from '../../test/timeZones';
import {
  addCalendarDays,
  countDaysBetween,
  getWeekStart,
  isCalendarDate,
  listWeekDays,
  toCalendarDate,
  toLocalDate,
} from './calendarDates';

test.each([
  ['America/Los_Angeles', '2027-06-11'],
  ['Pacific/Auckland', '2027-06-12'],
])('an instant falls on the local day in %s', (timeZone, expected) => {
  setTimeZone(timeZone);
  expect(toCalendarDate('2027-06-12T01:00:00Z')).toBe(expected);
});

test.each(['2027-02-30', '2027-6-1', '', '2027-06-01T00:00'])('"%s" is not a date', (value) => {
  expect(isCalendarDate(value)).toBe(false);
});

describeInTimeZones(() => {
  test('a calendar date is read as local midnight', () => {
    expect(toLocalDate('2027-06-12')).toEqual(new Date(2027, 5, 12));
  });

  test('counts whole days across daylight-saving changes', () => {
    expect(countDaysBetween('2027-03-01', '2027-04-10')).toBe(40);
  });

  test('adds whole days across daylight-saving changes', () => {
    expect(addCalendarDays('2027-09-20', 50)).toBe('2027-11-09');
  });

  test('23:30 on Sunday is in the week of the previous Monday', () => {
    expect(getWeekStart(new Date(2027, 0, 10, 23, 30), 1)).toBe('2027-01-04');
  });

  test('Sunday starts the week when it is the first weekday', () => {
    expect(getWeekStart(new Date(2027, 0, 10, 23, 30), 0)).toBe('2027-01-10');
  });

  test('a week ends six days after its start', () => {
    expect(listWeekDays('2027-03-25').at(-1)).toBe('2027-03-31');
  });
});

/** @jest-environment ./test/timeZoneEnvironment.js */
import { describeInTimeZones } from '../../test/timeZones';
import {
  formatClockTime,
  formatDayAndDate,
  formatLongDate,
  formatRelativeDay,
} from './dateFormats';

describeInTimeZones(() => {
  const getNow = () => new Date(2027, 0, 13, 23, 30);

  test('a calendar date shows the same day', () => {
    expect(formatLongDate('2027-06-12')).toBe('12 June 2027');
  });

  test.each([
    ['2027-01-12', 'Yesterday'],
    ['2027-01-13', 'Today'],
    ['2027-01-14', 'Tomorrow'],
    ['2027-01-19', 'Tuesday'],
    ['2027-01-20', '20 Jan'],
    ['2026-12-31', '31 Dec 2026'],
  ])('shows %s as %s', (date, expected) => {
    expect(formatRelativeDay(date, getNow())).toBe(expected);
  });

  test.each([
    ['2027-01-14', 'Tomorrow, 14 Jan'],
    ['2027-01-22', 'Friday, 22 Jan'],
  ])('shows %s with its day as %s', (date, expected) => {
    expect(formatDayAndDate(date, getNow())).toBe(expected);
  });

  test.each([
    [true, '23:30'],
    [false, '11:30 pm'],
  ])('with uses24HourClock %s the time is %s', (uses24HourClock, expected) => {
    expect(formatClockTime(getNow(), uses24HourClock)).toBe(expected);
  });
});

/** @jest-environment ./test/timeZoneEnvironment.js */
import * as fc from 'fast-check';

import { describeInTimeZones, setTimeZone } from '../../test/timeZones';
import { addCalendarDays } from './calendarDates';
import {
  createPlanSchema,
  formatTimeOfDay,
  getInitialSlot,
  programPlanSchema,
  toInstant,
  toSlot,
} from './planForm';

const getNow = () => new Date('2027-01-13T10:20');

test.each([
  ['Europe/Paris', '2027-03-27', '2027-03-27T07:00:00.000Z'],
  ['Europe/Paris', '2027-03-28', '2027-03-28T06:00:00.000Z'],
  ['America/Los_Angeles', '2027-11-06', '2027-11-06T15:00:00.000Z'],
  ['America/Los_Angeles', '2027-11-07', '2027-11-07T16:00:00.000Z'],
  ['Pacific/Auckland', '2027-04-03', '2027-04-02T19:00:00.000Z'],
  ['Pacific/Auckland', '2027-04-04', '2027-04-03T20:00:00.000Z'],
])('08:00 in %s on %s is %s', (timeZone, date, expectedInstant) => {
  setTimeZone(timeZone);
  expect(toInstant({ date, time: '08:00' }).toISOString()).toBe(expectedInstant);
});

test('a time that the clock skips moves to the next hour', () => {
  setTimeZone('Europe/Paris');
  expect(toSlot(toInstant({ date: '2027-03-28', time: '02:30' })).time).toBe('03:30');
});

describeInTimeZones(() => {
  test('08:00 stays 08:00 on every day of a year', () => {
    for (let dayOffset = 0; dayOffset < 365; dayOffset += 1) {
      const slot = { date: addCalendarDays('2027-01-01', dayOffset), time: '08:00' };
      expect(toSlot(toInstant(slot).toISOString())).toEqual(slot);
    }
  });

  test.each([
    [{ time: '18:30' }, undefined, { date: '2027-01-13', time: '18:30' }],
    [{ time: '08:00' }, undefined, { date: '2027-01-14', time: '08:00' }],
    [{ date: '2027-01-13', time: '08:00' }, undefined, { date: '2027-01-13', time: '11:00' }],
    [{ date: '2027-01-11', time: '08:00' }, undefined, { date: '2027-01-14', time: '08:00' }],
    [{ date: '2027-01-15', time: '08:00' }, '2027-01-20', { date: '2027-01-20', time: '08:00' }],
  ])('preferring %j with opening date %s starts at %j', (preferred, opensOn, expectedSlot) => {
    expect(getInitialSlot(preferred, opensOn, getNow())).toEqual(expectedSlot);
  });

  test('the initial slot is always valid, also on the days when the clock changes', () => {
    const changeDates = ['03-14', '03-28', '04-04', '09-26', '10-31', '11-07'];
    fc.assert(
      fc.property(
        fc.constantFrom(...changeDates),
        fc.integer({ min: -60, max: 240 }),
        fc.constantFrom('00:00', '01:30', '02:30', '08:00', '23:59'),
        fc.boolean(),
        (changeDate, minuteOffset, time, isTodayPreferred) => {
          const now = new Date(Date.parse(`2027-${changeDate}T00:00`) + minuteOffset * 60_000);
          const date = isTodayPreferred ? toSlot(now).date : undefined;
          const slot = getInitialSlot({ date, time }, undefined, now);
          expect(createPlanSchema(undefined, () => now).isValidSync(slot)).toBe(true);
        },
      ),
      { seed: 6, numRuns: 500 },
    );
  });

  test.each([
    [{ date: '2027-01-13', time: '10:20' }, 'That time has passed. Choose a later one.'],
    [{ date: '2027-01-12', time: '18:00' }, 'That day has passed. Choose today or a later day.'],
  ])('%j is refused as past', (slot, expectedMessage) => {
    const field = slot.date === '2027-01-13' ? 'time' : 'date';
    expect(() => createPlanSchema(undefined, getNow).validateSyncAt(field, slot)).toThrow(
      expectedMessage,
    );
  });

  test('a locked session cannot be planned the day before it opens', () => {
    const schema = createPlanSchema('2027-01-20', getNow);
    expect(() => schema.validateSync({ date: '2027-01-19', time: '23:59' })).toThrow(
      'This session opens on 20 Jan. Choose that day or a later one.',
    );
  });

  test('a locked session can be planned on the day it opens', () => {
    const schema = createPlanSchema('2027-01-20', getNow);
    expect(schema.isValidSync({ date: '2027-01-20', time: '00:00' })).toBe(true);
  });
});

test('a program plan needs a weekday', () => {
  expect(() => programPlanSchema.validateSync({ weekdays: [] })).toThrow(
    'Choose at least one day.',
  );
});

test('a time of day follows the clock format', () => {
  expect(formatTimeOfDay('18:30', false)).toBe('6:30 pm');
});

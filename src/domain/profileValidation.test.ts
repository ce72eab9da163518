/** @jest-environment ./test/timeZoneEnvironment.js */
import { describeInTimeZones } from '../../test/timeZones';
import {
  createBirthDateSchema,
  createDueDateSchema,
  displayNameSchema,
  optionalDisplayNameSchema,
} from './profileValidation';

test.each([
  ['Al', true],
  [' A ', false],
  ['💪', false],
  ['💪'.repeat(30), true],
  ['a'.repeat(31), false],
  ['  ', false],
])('the display name "%s" has validity %s', (name, expected) => {
  expect(displayNameSchema.isValidSync(name)).toBe(expected);
});

test('an optional display name may be blank', () => {
  expect(optionalDisplayNameSchema.isValidSync('  ')).toBe(true);
});

describeInTimeZones(() => {
  const getNow = () => new Date(2027, 0, 15, 23, 30);

  test.each([
    ['2026-12-31', false],
    ['2027-01-01', true],
    ['2027-11-05', true],
    ['2027-11-06', false],
  ])('on 15 January the due date %s has validity %s', (date, expected) => {
    expect(createDueDateSchema(getNow()).isValidSync(date)).toBe(expected);
  });

  test('a stored due date that has passed stays valid', () => {
    expect(createDueDateSchema(getNow(), '2026-10-01').isValidSync('2026-10-01')).toBe(true);
  });

  test.each([
    ['2027-01-15', true],
    ['2027-01-16', false],
  ])('on 15 January the birth date %s has validity %s', (date, expected) => {
    expect(createBirthDateSchema(getNow()).isValidSync(date)).toBe(expected);
  });
});

/** @jest-environment ./test/timeZoneEnvironment.js */
import { buildSession, buildStage } from '../../test/builders';
import { describeInTimeZones } from '../../test/timeZones';
import {
  getSafetyPeriod,
  getWarningSymptomsKind,
  isPastDueDate,
  isPostnatalCheckDue,
  needsSafetyNotice,
  sortSuitableFirst,
} from './safety';

const POSTPARTUM = buildStage({ stage: 'postpartum', birthDate: '2027-02-01' });
const AFTER_CHECK = { ...POSTPARTUM, medicalClearanceDate: '2027-03-16' };
const AFTER_LOSS = buildStage({ pregnancyEndedDate: '2027-09-01' });

describeInTimeZones(() => {
  test.each([
    ['2027-04-25T23:59', 'recovery', POSTPARTUM],
    ['2027-04-25T23:59', 'earlyPostpartum', AFTER_CHECK],
    ['2027-04-26T00:00', null, POSTPARTUM],
    ['2027-11-23T23:59', 'gentle', AFTER_LOSS],
    ['2027-11-24T00:00', null, AFTER_LOSS],
  ])('at %s the safety period is %s', (localTime, expected, stage) => {
    expect(getSafetyPeriod(stage, new Date(localTime))).toBe(expected);
  });

  test.each([
    ['2027-03-14T23:59', null, false],
    ['2027-03-15T00:00', null, true],
    ['2027-03-28T23:59', 'caesarean', false],
    ['2027-03-29T00:00', 'caesarean', true],
  ] as const)('at %s with birth type %s, check due is %s', (localTime, deliveryType, expected) => {
    expect(isPostnatalCheckDue({ ...POSTPARTUM, deliveryType }, new Date(localTime))).toBe(
      expected,
    );
  });

  test.each([
    ['2027-03-28T23:59', false],
    ['2027-03-29T00:00', true],
  ])('at %s, past a due date of 28 March is %s', (localTime, expected) => {
    const stage = buildStage({ stage: 'pregnant', dueDate: '2027-03-28' });

    expect(isPastDueDate(stage, new Date(localTime))).toBe(expected);
  });
});

test('a birth is never inferred from the due date', () => {
  const stage = buildStage({ stage: 'pregnant', dueDate: '2026-01-01' });

  expect(getSafetyPeriod(stage, new Date(2027, 0, 1))).toBe('pregnancy');
});

test('a recorded postnatal check is not due again', () => {
  expect(isPostnatalCheckDue(AFTER_CHECK, new Date(2027, 2, 20))).toBe(false);
});

test.each([
  ['pregnancy', { level: 'pregnancy' }, false],
  ['pregnancy', { level: 'beginner' }, true],
  ['pregnancy', { level: 'beginner', audience: 'children' }, false],
  ['recovery', { level: 'postpartum', isRecovery: true }, false],
  ['recovery', { level: 'postpartum', isRecovery: false }, true],
  ['earlyPostpartum', { level: 'postpartum', isRecovery: false }, false],
  ['earlyPostpartum', { level: 'postpartum', isLowImpact: false }, true],
  ['earlyPostpartum', { level: 'beginner' }, true],
  [null, { level: 'advanced', isLowImpact: false }, false],
] as const)('in period %s, %j needs a notice: %s', (period, overrides, expected) => {
  expect(needsSafetyNotice(buildSession(overrides), period)).toBe(expected);
});

test('sorts suitable sessions first, and unlocked ones first among them', () => {
  const sessions = [
    buildSession({ id: 'unsuitable' }),
    buildSession({ id: 'locked', level: 'pregnancy' }),
    buildSession({ id: 'suitable', level: 'pregnancy' }),
  ];

  const sorted = sortSuitableFirst(sessions, 'pregnancy', new Set(['locked']));

  expect(sorted.map(({ id }) => id)).toEqual(['suitable', 'locked', 'unsuitable']);
});

test('warning symptoms stay available after a loss', () => {
  expect(getWarningSymptomsKind(AFTER_LOSS, new Date(2027, 8, 2))).toBe('loss');
});

import { buildProgram, buildStage } from '../../test/builders';
import { getSessionLocks } from './weekLocks';

const NOW = new Date(2027, 9, 1, 12);
const WEEK_20 = buildStage({ stage: 'pregnant', dueDate: '2028-02-18' });
const PROGRAMS = [
  buildProgram({ schedule: 'pregnancy', weekIndex: { week19: 19, week20: 20, week21: 21 } }),
  buildProgram({ schedule: 'postpartum', weekIndex: { first: 1, second: 2, last: 52 } }),
  buildProgram({ schedule: 'self_paced', weekIndex: { selfPaced: 30 } }),
];

test('locks the pregnancy weeks after the current one until their first day', () => {
  expect([...getSessionLocks(PROGRAMS, WEEK_20, NOW)]).toEqual([['week21', '2027-10-08']]);
});

test('locks the postpartum weeks from the birth date', () => {
  const stage = buildStage({ stage: 'postpartum', birthDate: '2027-09-25' });

  expect([...getSessionLocks(PROGRAMS, stage, NOW)]).toEqual([
    ['second', '2027-10-02'],
    ['last', '2028-09-16'],
  ]);
});

test('locks nothing after the first birthday', () => {
  const stage = buildStage({ stage: 'postpartum', birthDate: '2025-01-01' });

  expect(getSessionLocks(PROGRAMS, stage, NOW).size).toBe(0);
});

test.each([buildStage(), null])('locks nothing for a user without a dated stage', (stage) => {
  expect(getSessionLocks(PROGRAMS, stage, NOW).size).toBe(0);
});

test('a session in two dated programs opens with its earliest week', () => {
  const programs = [...PROGRAMS, buildProgram({ schedule: 'pregnancy', weekIndex: { week21: 5 } })];

  expect(getSessionLocks(programs, WEEK_20, NOW).size).toBe(0);
});

/** @jest-environment ./test/timeZoneEnvironment.js */
import type { Day } from 'date-fns';
import * as fc from 'fast-check';

import {
  buildEnrollment,
  buildPlannedSession,
  buildProgram,
  buildSession,
  buildStage,
  buildWorkoutLog,
} from '../../test/builders';
import { describeInTimeZones } from '../../test/timeZones';
import { addCalendarDays, countDaysBetween, toCalendarDate } from './calendarDates';
import { indexCatalogue } from './catalogue';
import type { PlannedSession, Program, Stage, WorkoutLog } from './models';
import { toSlot } from './planForm';
import { listPlanEntries } from './plans';
import { proposeProgramPlans, type ProposedPlan } from './programPlanning';
import { getSessionLocks } from './weekLocks';

/** Two sessions a week, with ids such as "pregnancy-20a" and "pregnancy-20b". */
function buildWeeklyProgram(schedule: Program['schedule'], weekCount: number): Program {
  const weeks = Array.from({ length: weekCount }, (_, index) => index + 1);
  const weekIndex = Object.fromEntries(
    weeks.flatMap((week) => ['a', 'b'].map((suffix) => [`${schedule}-${week}${suffix}`, week])),
  );
  return buildProgram({ id: schedule, schedule, weekIndex });
}

const pregnancy = buildWeeklyProgram('pregnancy', 40);
const postpartum = buildWeeklyProgram('postpartum', 52);
const daily = buildWeeklyProgram('self_paced', 20);
const short = buildProgram({ sessionIds: ['one', 'two', 'three'] });
const borrowing = buildProgram({ sessionIds: ['one', 'pregnancy-22a', 'two'] });
const programs = [pregnancy, postpartum, daily, short, borrowing];
const sessionIds = new Set(programs.flatMap((program) => program.sessionIds));
const catalogue = indexCatalogue({
  programs,
  sessions: [...sessionIds].map((id) => buildSession({ id })),
});

/** Week 20 opens on Wednesday 13 January 2027. */
const PREGNANT = buildStage({ stage: 'pregnant', dueDate: '2027-06-02' });

interface Options {
  weekdays?: Day[];
  now?: Date;
  stage?: Stage;
  plans?: PlannedSession[];
  logs?: WorkoutLog[];
}

function proposePlans(program: Program, options: Options = {}) {
  const { weekdays = [1, 5], stage = buildStage(), plans = [], logs = [] } = options;
  const now = options.now ?? new Date('2027-01-13T10:00');
  const entries = listPlanEntries(plans, logs, catalogue, now);
  const enrollment = buildEnrollment({ id: program.id });
  return proposeProgramPlans(
    { weekdays, time: '08:00' },
    { program, catalogue, enrollment, stage, logs, entries, now },
  );
}

const summarize = (proposals: ProposedPlan[]) =>
  proposals.map(({ session, at }) => `${toCalendarDate(at).slice(5)} ${session.id}`);

const buildPlan = (sessionId: string, localTime: string, fields: Partial<PlannedSession> = {}) =>
  buildPlannedSession({ sessionId, at: new Date(localTime).toISOString(), ...fields });

describeInTimeZones(() => {
  test('sessions are planned in order on the chosen weekdays', () => {
    expect(summarize(proposePlans(short))).toEqual(['01-15 one', '01-18 two', '01-22 three']);
  });

  test("today is left out once the time has passed, and so is the fifth week's day", () => {
    expect(summarize(proposePlans(short, { weekdays: [3] }))).toEqual([
      '01-20 one',
      '01-27 two',
      '02-03 three',
    ]);
  });

  test("a pregnancy day gets a session of that day's week", () => {
    expect(summarize(proposePlans(pregnancy, { stage: PREGNANT, weekdays: [5] }))).toEqual([
      '01-15 pregnancy-20a',
      '01-22 pregnancy-21a',
      '01-29 pregnancy-22a',
      '02-05 pregnancy-23a',
    ]);
  });

  test('a postpartum day stays free until the next week opens', () => {
    const stage = buildStage({ stage: 'postpartum', birthDate: '2027-01-13' });
    expect(summarize(proposePlans(postpartum, { stage, weekdays: [4, 5, 6] })).slice(0, 3)).toEqual(
      ['01-14 postpartum-1a', '01-15 postpartum-1b', '01-21 postpartum-2a'],
    );
  });

  test("a self-paced program waits for a session that another program's week locks", () => {
    expect(summarize(proposePlans(borrowing, { stage: PREGNANT }))).toEqual([
      '01-15 one',
      '01-29 pregnancy-22a',
      '02-01 two',
    ]);
  });

  describe('for any start, weekdays and stage', () => {
    const scenarios = fc
      .record({
        dayOffset: fc.integer({ min: 0, max: 364 }),
        stageDays: fc.integer({ min: 0, max: 270 }),
        program: fc.constantFrom(pregnancy, postpartum, daily),
        weekdays: fc.subarray<Day>([0, 1, 2, 3, 4, 5, 6], { minLength: 1 }),
      })
      .map(({ dayOffset, stageDays, program, weekdays }) => {
        const today = addCalendarDays('2027-01-01', dayOffset);
        const stage =
          program === pregnancy
            ? buildStage({ stage: 'pregnant', dueDate: addCalendarDays(today, stageDays) })
            : buildStage({ stage: 'postpartum', birthDate: addCalendarDays(today, -stageDays) });
        return { program, weekdays, stage, now: new Date(`${today}T07:00`) };
      });
    const parameters = { seed: 6, numRuns: 60 };

    test('every plan is at 08:00 on a chosen weekday of the next four weeks', () => {
      const property = fc.property(scenarios, ({ program, ...options }) => {
        const proposals = proposePlans(program, options);
        expect(proposals).not.toEqual([]);
        for (const { at } of proposals) {
          expect(toSlot(at).time).toBe('08:00');
          expect(options.weekdays).toContain(at.getDay());
          expect(countDaysBetween(options.now, at)).toBeLessThan(28);
        }
      });
      fc.assert(property, parameters);
    });

    test('no session is planned before it unlocks', () => {
      const property = fc.property(scenarios, ({ program, ...options }) => {
        const lockedProposals = proposePlans(program, options).filter(({ session, at }) =>
          getSessionLocks(programs, options.stage, at).has(session.id),
        );
        expect(lockedProposals).toEqual([]);
      });
      fc.assert(property, parameters);
    });

    test('planning again with the same schedule adds nothing', () => {
      const property = fc.property(scenarios, ({ program, ...options }) => {
        const plans = proposePlans(program, options).map(({ session, at }) =>
          buildPlannedSession({ sessionId: session.id, at: at.toISOString() }),
        );
        expect(proposePlans(program, { ...options, plans })).toEqual([]);
      });
      fc.assert(property, parameters);
    });
  });
});

test('a completed session is not planned', () => {
  const logs = [buildWorkoutLog({ sessionId: 'one' })];
  expect(summarize(proposePlans(short, { logs }))).toEqual(['01-15 two', '01-18 three']);
});

test('a session that is already planned is not planned twice', () => {
  const plans = [buildPlan('two', '2027-01-16T08:00')];
  expect(summarize(proposePlans(short, { plans }))).toEqual(['01-15 one', '01-18 three']);
});

test('no session is placed before an earlier one that is already planned', () => {
  const plans = [buildPlan('one', '2027-01-19T08:00')];
  expect(summarize(proposePlans(short, { plans }))).toEqual(['01-22 two', '01-25 three']);
});

test('a missed plan is moved instead of duplicated', () => {
  const plans = [buildPlan('one', '2027-01-04T08:00', { id: 'missed' })];
  expect(proposePlans(short, { plans })[0]).toMatchObject({
    session: { id: 'one' },
    missedPlanId: 'missed',
  });
});

test('a plan done before she started over does not hide its session', () => {
  const plans = [buildPlan('one', '2026-06-01T08:00', { status: 'done' })];
  expect(summarize(proposePlans(short, { plans }))[0]).toBe('01-15 one');
});
